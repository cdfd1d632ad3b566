import { isTombstone, userDefinition } from '@porchlight/common/collections';
import { getExportFields, getSubjectField } from '@porchlight/common/privacy';
import { idSchema } from '@porchlight/common/schemas';
import * as v from 'valibot';
import { getAvatarRef } from '../accounts/avatars.js';
import { serializeDocument } from '../firestore/documents.js';
import { PAGE_SIZE } from '../firestore/readPages.js';
import { createRejection } from '../functions/createRejection.js';
import { defineCallable } from '../functions/defineCallable.js';
import { getMembershipRef } from '../spaces/membershipKeys.js';
import { getAllSpaceIds } from './accountDeletions.js';
import { getExportQuery } from './definitionQueries.js';
import { createCursor, getRemainingDefinitions } from './scanCursors.js';

/** Not idSchema: an id that the server derives from another can exceed its length. */
const documentIdSchema = v.pipe(v.string(), v.regex(/^[A-Za-z0-9][^/]{0,499}$/));

const pageArgumentSchema = v.strictObject({
  spaceId: idSchema,
  cursor: v.nullable(v.strictObject({ collection: idSchema, documentId: documentIdSchema })),
});

/** A number in a field whose name ends in `At` is an instant, and becomes an ISO 8601 string. */
function formatFields(document, fieldNames) {
  const fields = serializeDocument(document);
  const formatValue = (name, value) =>
    name.endsWith('At') && typeof value === 'number' ? new Date(value).toJSON() : value;
  return Object.fromEntries(
    [...fieldNames, 'createdAt']
      .filter((name) => name in fields)
      .map((name) => [name, formatValue(name, fields[name])]),
  );
}

/** The server's fields of a shared document are omitted: they derive from other members, as a thread's preview does. */
function formatDocument(definition, snapshot) {
  const { editableFields, serverOnlyFields, ownerField } = definition;
  const fieldNames = [...editableFields, ...(getSubjectField(definition) ? serverOnlyFields : [ownerField])];
  return { id: snapshot.id, ...formatFields(snapshot.data(), fieldNames) };
}

function canReadEveryDocument({ readerRoles, getReadPlan }, reader) {
  const readPlan = readerRoles.includes(reader.membership?.role) && getReadPlan(reader);
  return Boolean(readPlan) && !readPlan.filters?.length;
}

/** A user who has lost access to a shared document must not learn of another member's later edit. */
function isExportable(definition, document, reader) {
  if (isTombstone(document)) return false;
  if (getSubjectField(definition) || document.updatedBy === reader.userId) return true;
  return canReadEveryDocument(definition, reader);
}

/** Returns `{ profile, spaces }`. A space that the caller has left has name=null, since it may have been renamed. */
export const exportProfile = defineCallable(
  { argumentSchema: v.strictObject({}) },
  async (_args, { firestore, auth, caller: { userId, user } }) => {
    async function describeSpace(id) {
      const isMember = user.spaceIds.includes(id);
      return { id, name: isMember ? (await firestore.doc(`spaces/${id}`).get()).get('name') : null, isMember };
    }
    const [{ email = null }, avatarSnapshot, spaces] = await Promise.all([
      auth.getUser(userId),
      getAvatarRef(firestore, userId).get(),
      Promise.all(getAllSpaceIds(user).map(describeSpace)),
    ]);
    const photoJpegBase64 = avatarSnapshot.get('jpeg')?.toString('base64') ?? null;
    const profile = { id: userId, email, ...formatFields(user, userDefinition.editableFields), photoJpegBase64 };
    return { profile, spaces };
  },
);

/** Returns `{ documentsByCollection, nextCursor }` with at most PAGE_SIZE documents. nextCursor is null at the end. */
export const exportSpacePage = defineCallable(
  { argumentSchema: pageArgumentSchema, memory: '512MiB' },
  async ({ spaceId, cursor }, { firestore, clock, caller: { userId, user } }) => {
    if (!getAllSpaceIds(user).includes(spaceId)) {
      throw createRejection('permission-denied', 'not-a-member', `userId=${userId} never joined spaceId=${spaceId}`);
    }
    const spaceRef = firestore.doc(`spaces/${spaceId}`);
    const membership = (await getMembershipRef(firestore, { spaceId, userId }).get()).data();
    const reader = { userId, spaceId, membership, now: clock.now() };
    const documentsByCollection = {};
    let remainingCount = PAGE_SIZE;
    for (const definition of getRemainingDefinitions(cursor)) {
      if (getExportFields(definition).length === 0) continue;
      const { docs } = await getExportQuery(spaceRef, definition, { userId, cursor }).limit(remainingCount).get();
      const documents = docs
        .filter((snapshot) => isExportable(definition, snapshot.data(), reader))
        .map((snapshot) => formatDocument(definition, snapshot));
      if (documents.length > 0) documentsByCollection[definition.collection] = documents;
      remainingCount -= docs.length;
      if (remainingCount === 0) return { documentsByCollection, nextCursor: createCursor(docs.at(-1)) };
    }
    return { documentsByCollection, nextCursor: null };
  },
);
