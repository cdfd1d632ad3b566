import { randomUUID } from 'node:crypto';
import { MODULE_IDS } from '@porchlight/common/modules';
import { initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore/lite';
import { getEmulators } from '../../support/emulators.js';
import { ACTORS } from './defineCase.js';

const MEMBER_ROLES = {
  guest: 'guest',
  mapGuest: 'guest',
  child: 'child',
  adult: 'adult',
  otherAdult: 'adult',
  revokedAdult: 'adult',
  owner: 'owner',
};
const STORED_EDIT_TIME = 1000;

export const pickFields = (source, fieldNames) =>
  Object.fromEntries(Object.entries(source).filter(([name]) => fieldNames.includes(name)));

function createSyncFields(spaceId, userId) {
  const storedAt = new Date(STORED_EDIT_TIME);
  return {
    spaceId,
    createdAt: storedAt,
    updatedAt: storedAt,
    updatedBy: userId,
    editedAt: STORED_EDIT_TIME,
    fieldEditedAt: {},
    deletedAt: null,
  };
}

/** Returns the space, its memberships and the actor's user document, by path. */
function createBaseDocuments(actor, { spaceId, userIds, now }) {
  const getTokensValidAfter = (name) => (name === 'revokedAdult' ? now + 60_000 : 0);
  const createMembership = (name, role, memberSpaceId) => [
    `spaces/${memberSpaceId}/memberships/${userIds[name]}`,
    {
      ...createSyncFields(memberSpaceId, userIds[name]),
      userId: userIds[name],
      role,
      displayName: name,
      color: 'blue',
      points: 1000,
      canViewMap: name === 'mapGuest',
      isChildProfile: false,
      joinedAt: 0,
      tokensValidAfter: getTokensValidAfter(name),
    },
  ];
  const space = {
    ...createSyncFields(spaceId, userIds.owner),
    ownerId: userIds.owner,
    name: 'Home',
    type: 'household',
    timeZone: 'UTC',
    enabledModules: MODULE_IDS,
    moduleDisabledRanges: [],
    purgeAt: null,
  };
  const user = { authId: userIds[actor], spaceIds: [spaceId], tokensValidAfter: getTokensValidAfter(actor) };
  return new Map([
    [`spaces/${spaceId}`, space],
    [`users/${userIds[actor]}`, user],
    ...Object.entries(MEMBER_ROLES).map(([name, role]) => createMembership(name, role, spaceId)),
    createMembership('outsider', 'owner', `other-${spaceId}`),
  ]);
}

function createStoredDocument(permissionCase, context, state) {
  const { ownerField, syncFieldNames, tombstoneFieldNames, ownReadField } = permissionCase;
  const ownerId =
    state === 'assigned' && ownReadField && ownReadField !== ownerField ? context.userIds.otherAdult : context.userId;
  const metadata = {
    ...pickFields(createSyncFields(context.spaceId, ownerId), syncFieldNames),
    ...(ownerField && { [ownerField]: ownerId }),
  };
  const fields = { ...permissionCase.getServerFields(context), ...permissionCase.getFields(context) };
  if (state !== 'deleted') return { ...metadata, ...fields };
  return {
    ...metadata,
    ...pickFields(fields, tombstoneFieldNames),
    deletedAt: STORED_EDIT_TIME,
    fieldEditedAt: { deletedAt: STORED_EDIT_TIME },
  };
}

function createRulesClient(projectId, token) {
  const firestore = getFirestore(initializeApp({ projectId }, randomUUID()));
  const { host, port } = getEmulators().firestore;
  connectFirestoreEmulator(firestore, host, port, token ? { mockUserToken: token } : {});
  return firestore;
}

/**
 * Stores a new space with one target document, which belongs to the actor if isOwn and to `otherAdult` otherwise.
 * `state` is 'missing', 'stored', 'deleted' or 'assigned' (only its ownReadField names the actor).
 */
export async function createFixture(backend, permissionCase, { actor, isOwn, state }) {
  const spaceId = randomUUID();
  const userIds = Object.fromEntries([...ACTORS, 'otherAdult'].map((name) => [name, `${name}-${spaceId}`]));
  const context = { spaceId, userIds, userId: userIds[isOwn ? actor : 'otherAdult'], now: backend.clock.now() };
  const collectionPath = permissionCase.getCollectionPath(context);
  const documentId = permissionCase.getDocumentId(context);
  const path = `${collectionPath}/${documentId}`;

  const documentsByPath = createBaseDocuments(actor, context);
  for (const [relativePath, fields] of Object.entries(permissionCase.getPrerequisites(context))) {
    documentsByPath.set(`spaces/${spaceId}/${relativePath}`, {
      ...createSyncFields(spaceId, userIds.owner),
      ...fields,
    });
  }
  if (state === 'missing') documentsByPath.delete(path);
  else if (!permissionCase.usesFixtureDocument) {
    documentsByPath.set(path, {
      ...documentsByPath.get(path),
      ...createStoredDocument(permissionCase, context, state),
    });
  }
  const batch = backend.firestore.batch();
  documentsByPath.forEach((document, documentPath) => batch.set(backend.firestore.doc(documentPath), document));
  await batch.commit();

  const callerId = actor === 'signedOut' ? null : userIds[actor];
  const token = callerId && { sub: callerId, auth_time: Math.ceil(context.now / 1000) };
  return {
    backend,
    permissionCase,
    context,
    collectionPath,
    documentId,
    path,
    callerId,
    actorId: userIds[actor],
    storedDocument: documentsByPath.get(path),
    client: createRulesClient(backend.firestore.projectId, token),
  };
}
