import { getDeviceValue, selectDeviceValue, setDeviceValue } from '../deviceValues.js';

// A thread is addressed by `{ spaceId, threadId }`. Each of a draft's files is `{ id, name, mime, sizeBytes,
// aspectRatio }`, plus `url` and `uploadedAt` once the server has it, and `wasSubmitted` if the server may have it.
// `failure` is the `{ errorCode, params }` of the last attempt to send the draft.

export const EMPTY_DRAFT = Object.freeze({ text: '', replyToId: null, files: [], failure: null });

const getDraftsKey = (spaceId) => ({ spaceId, name: 'chatDrafts' });

export function selectDraft(deviceState, { spaceId, threadId }) {
  return selectDeviceValue(deviceState, getDraftsKey(spaceId))?.[threadId] ?? EMPTY_DRAFT;
}

export function getDraft({ deviceStore }, threadAddress) {
  return selectDraft(deviceStore.getState(), threadAddress);
}

export function hasDraftContent({ text, files }) {
  return text.trim().length > 0 || files.length > 0;
}

export function updateDraft(session, { spaceId, threadId }, changedFields) {
  const draft = { ...getDraft(session, { spaceId, threadId }), failure: null, ...changedFields };
  const { [threadId]: _previousDraft, ...otherDrafts } = getDeviceValue(session, getDraftsKey(spaceId)) ?? {};
  const isEmpty = draft.text === '' && draft.files.length === 0 && draft.replyToId === null;
  setDeviceValue(session, getDraftsKey(spaceId), isEmpty ? otherDrafts : { ...otherDrafts, [threadId]: draft });
}
