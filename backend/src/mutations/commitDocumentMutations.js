import { getCollectionDefinition, getDocumentPath } from '@porchlight/common/collections';
import { applyMutation, getPermissionErrorCode } from '@porchlight/common/mutations';
import { FieldValue } from 'firebase-admin/firestore';
import { addSyncFields, addUpdatedAt } from '../firestore/documents.js';

async function getGuardErrorCode(
  definition,
  { mutation, membership, document, previousDocument },
  { readDocument, clock },
) {
  const { spaceId, documentId } = mutation;
  const relatedKey = definition.getRelatedDocumentKey(document);
  const relatedDocument =
    relatedKey && (await readDocument(`spaces/${spaceId}/${relatedKey.collection}/${relatedKey.documentId}`));
  return definition.getWriteErrorCode({
    documentId,
    document,
    previousDocument,
    relatedDocument,
    membership,
    now: clock.now(),
  });
}

async function evaluateMutation({ mutation, membership }, currentDocument, context) {
  const definition = getCollectionDefinition(mutation.collection);
  const { userId } = context.caller;
  const permissionErrorCode = getPermissionErrorCode(definition, {
    mutation,
    currentDocument,
    userId,
    role: membership?.role,
  });
  if (permissionErrorCode) return { status: 'rejected', errorCode: permissionErrorCode };

  const result = applyMutation(definition, currentDocument, mutation, { userId });
  if (result.status !== 'applied') return result;
  const write = { mutation, membership, document: result.document, previousDocument: currentDocument };
  const guardErrorCode = await getGuardErrorCode(definition, write, context);
  return guardErrorCode ? { status: 'rejected', errorCode: guardErrorCode } : result;
}

function addConditionalWrite(batch, snapshot, document) {
  if (!snapshot.exists) return batch.create(snapshot.ref, addSyncFields(document));
  const removedNames = Object.keys(snapshot.data()).filter((name) => !(name in document));
  const removals = Object.fromEntries(removedNames.map((name) => [name, FieldValue.delete()]));
  return batch.update(snapshot.ref, addUpdatedAt({ ...removals, ...document }), {
    lastUpdateTime: snapshot.updateTime,
  });
}

/**
 * Applies `requests` (`{ mutation, membership }`, no commands) in order, with one read and one atomic write, and
 * returns a result for each. Throws FAILED_PRECONDITION or ALREADY_EXISTS if a document changed after the read.
 * Preconditions take no locks, so they make progress under contention where transactions time out.
 */
export async function commitDocumentMutations(requests, context) {
  const { firestore, caller } = context;
  const paths = requests.map(({ mutation }) =>
    getDocumentPath(getCollectionDefinition(mutation.collection), { ...mutation, userId: caller.userId }),
  );
  const snapshots = await firestore.getAll(...[...new Set(paths)].map((path) => firestore.doc(path)));
  const documentsByPath = new Map(snapshots.map((snapshot) => [snapshot.ref.path, snapshot.data() ?? null]));
  async function readDocument(path) {
    if (!documentsByPath.has(path)) documentsByPath.set(path, (await firestore.doc(path).get()).data() ?? null);
    return documentsByPath.get(path);
  }

  const changedPaths = new Set();
  const results = [];
  for (const [index, path] of paths.entries()) {
    const result = await evaluateMutation(requests[index], documentsByPath.get(path), { ...context, readDocument });
    results.push(result);
    if (result.status !== 'applied') continue;
    documentsByPath.set(path, result.document);
    changedPaths.add(path);
  }

  if (changedPaths.size === 0) return results;
  const batch = firestore.batch();
  for (const snapshot of snapshots.filter(({ ref }) => changedPaths.has(ref.path))) {
    addConditionalWrite(batch, snapshot, documentsByPath.get(snapshot.ref.path));
  }
  await batch.commit();
  return results;
}
