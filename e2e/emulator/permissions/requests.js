import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  where,
} from 'firebase/firestore/lite';
import { pickFields } from './createFixture.js';

// Each function makes one request as the fixture's actor, and resolves to whether it was allowed. Direct writes are
// built here rather than by applyMutation, so that a fault in the merge cannot hide one in the rules.

async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code === 'permission-denied') return false;
    throw error;
  }
}

export const tryGet = ({ client, path }) => isAllowed(getDoc(doc(client, path)));
export const tryList = ({ client, collectionPath }) => isAllowed(getDocs(collection(client, collectionPath)));
export const tryHardDelete = ({ client, path }) => isAllowed(deleteDoc(doc(client, path)));

export function tryListOwn({ client, collectionPath, permissionCase, actorId }) {
  return isAllowed(
    getDocs(query(collection(client, collectionPath), where(permissionCase.ownReadField, '==', actorId))),
  );
}

/** Tries the collection group without a filter, and with each filter that a rule could accept. */
export async function tryListGroup({ client, permissionCase, actorId, context }) {
  const { ownerField, ownReadField } = permissionCase;
  const ownFilters = [ownerField, ownReadField].filter(Boolean).map((name) => [where(name, '==', actorId)]);
  const results = await Promise.all(
    [[], [where('spaceId', '==', context.spaceId)], ...ownFilters].map((filters) =>
      isAllowed(getDocs(query(collectionGroup(client, permissionCase.collection), ...filters))),
    ),
  );
  return results.includes(true);
}

function buildContent({ permissionCase, context, storedDocument = {} }, { operation, fields }) {
  const { ownerField, tombstoneFieldNames } = permissionCase;
  const owner = ownerField && { [ownerField]: context.userId };
  if (operation === 'delete') return { ...owner, ...pickFields(storedDocument, tombstoneFieldNames), ...fields };
  return { ...owner, ...permissionCase.getServerFields(context), ...fields };
}

/** `edit` is `{ operation, fields, overrides? }`. `overrides` are written without an entry in fieldEditedAt. */
export function tryDirectWrite(fixture, edit) {
  const { client, path, permissionCase, context, storedDocument, actorId } = fixture;
  const editedNames = edit.operation === 'update' ? Object.keys(edit.fields) : ['deletedAt'];
  const syncFields = {
    spaceId: context.spaceId,
    createdAt: storedDocument?.createdAt ?? serverTimestamp(),
    updatedAt: serverTimestamp(),
    updatedBy: actorId,
    editedAt: context.now,
    fieldEditedAt: Object.fromEntries(editedNames.map((name) => [name, context.now])),
    deletedAt: edit.operation === 'delete' ? context.now : null,
  };
  const document = {
    ...(edit.operation === 'update' && storedDocument),
    ...pickFields(syncFields, permissionCase.syncFieldNames),
    ...buildContent(fixture, edit),
    ...edit.overrides,
  };
  return isAllowed(setDoc(doc(client, path), document));
}

/** `edit.target` overrides the mutation's spaceId or documentId. */
export async function tryMutation(fixture, { operation, fields, overrides, target }) {
  const { backend, permissionCase, context, callerId, documentId, path } = fixture;
  const mutation = {
    spaceId: path.startsWith('spaces/') ? context.spaceId : null,
    collection: permissionCase.collection,
    documentId,
    operation,
    fields: { ...fields, ...overrides },
    ...target,
  };
  try {
    const [{ status }] = await backend.commitAs(callerId, [mutation]);
    return status !== 'rejected';
  } catch (error) {
    if (error.code === 'unauthenticated') return false;
    throw error;
  }
}
