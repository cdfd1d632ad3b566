import { getDeviceValue, selectDeviceValue, setDeviceValue } from '../deviceValues.js';
import { getDraft, updateDraft } from './drafts.js';

// The outbox of a space holds the messages whose files are not uploaded yet, and the later messages of their threads.
// An entry is `{ id, spaceId, threadId, senderId, text, replyToId, sentAt, files }`.

export const getOutboxKey = (spaceId) => ({ spaceId, name: 'chatOutbox' });

export function getOutbox(session, spaceId) {
  return getDeviceValue(session, getOutboxKey(spaceId)) ?? [];
}

/** Counts across all spaces. deviceState is the state of the session's deviceStore. */
export function countOutboxEntries(deviceState) {
  const getEntries = (spaceId) => selectDeviceValue(deviceState, getOutboxKey(spaceId)) ?? [];
  return Object.keys(deviceState).flatMap(getEntries).length;
}

function updateOutbox(session, spaceId, transformEntries) {
  return setDeviceValue(session, getOutboxKey(spaceId), transformEntries(getOutbox(session, spaceId)));
}

/** Returns an entry in the shape of a pending message. `files` tells it apart from a queued one. */
export function convertToMessage(entry) {
  return { ...entry, attachments: entry.files, isPending: true };
}

export function appendOutboxEntry(session, entry) {
  return updateOutbox(session, entry.spaceId, (entries) => [...entries, entry]);
}

export function removeOutboxEntry(session, { spaceId, id }) {
  return updateOutbox(session, spaceId, (entries) => entries.filter((entry) => entry.id !== id));
}

export function replaceOutboxFile(session, { spaceId, id }, newFile) {
  const replaceFile = (file) => (file.id === newFile.id ? newFile : file);
  return updateOutbox(session, spaceId, (entries) =>
    entries.map((entry) => (entry.id === id ? { ...entry, files: entry.files.map(replaceFile) } : entry)),
  );
}

/** Stops sending a message and puts its content before whatever the thread's draft holds. */
export function returnToDraft(session, { spaceId, id }, failure = null) {
  const entry = getOutbox(session, spaceId).find((candidate) => candidate.id === id);
  if (!entry) return;
  const draft = getDraft(session, entry);
  updateDraft(session, entry, {
    text: [entry.text, draft.text].filter(Boolean).join('\n'),
    replyToId: draft.replyToId ?? entry.replyToId,
    files: [...entry.files.map((file) => ({ ...file, wasSubmitted: true })), ...draft.files],
    failure,
  });
  removeOutboxEntry(session, entry);
}
