import { callFunction } from './callFunction.js';

async function collectSpaceData(invokeCallable, spaceId) {
  const data = {};
  let cursor = null;
  do {
    const { documentsByCollection, nextCursor } = await invokeCallable('exportSpacePage', { spaceId, cursor });
    for (const [collection, documents] of Object.entries(documentsByCollection)) {
      (data[collection] ??= []).push(...documents);
    }
    cursor = nextCursor;
  } while (cursor);
  return data;
}

/** Joins the pages that `invokeCallable(functionName, args)` returns into `{ profile, spaces }`. */
export async function collectExport(invokeCallable) {
  const { profile, spaces } = await invokeCallable('exportProfile');
  const addSpaceData = async (space) => ({ ...space, data: await collectSpaceData(invokeCallable, space.id) });
  return { profile, spaces: await Promise.all(spaces.map(addSpaceData)) };
}

export function fetchExport(firebase) {
  return collectExport((functionName, args) => callFunction(firebase, functionName, args));
}

export function requestAccountDeletion(firebase) {
  return callFunction(firebase, 'requestAccountDeletion');
}

export function fetchAccountStatus(firebase, { userId, statusKey }) {
  return callFunction(firebase, 'getAccountStatus', { userId, statusKey });
}

export function deleteChildProfile({ firebase }, { spaceId, userId }) {
  return callFunction(firebase, 'deleteChildProfile', { spaceId, userId });
}

export function eraseRemovedChildMessages({ firebase }, spaceId) {
  return callFunction(firebase, 'eraseRemovedChildMessages', { spaceId });
}

export function requestSpaceDeletion({ firebase }, spaceId) {
  return callFunction(firebase, 'requestSpaceDeletion', { spaceId });
}

export function cancelSpaceDeletion({ firebase }, spaceId) {
  return callFunction(firebase, 'cancelSpaceDeletion', { spaceId });
}
