import { getReadUntil } from '@porchlight/common/chat';
import { readReceiptDefinition } from '@porchlight/common/collections';
import { writeReadMark } from '../../api/chat.js';
import { getDeviceValue, setDeviceValue } from '../deviceValues.js';
import { getView } from '../views.js';

export const ownReadReceiptDefinition = {
  ...readReceiptDefinition,
  cacheName: 'ownReadReceipt',
  getReadPlan: ({ userId }) => ({ mode: 'whole', documentId: userId }),
};

/** The value maps a threadId to `{ readUntil, isSent }`, so a mark that is set offline survives a restart. */
export const getReadMarksKey = (spaceId) => ({ spaceId, name: 'chatReadMarks' });

function getDeviceMarks(session, spaceId) {
  return getDeviceValue(session, getReadMarksKey(spaceId)) ?? {};
}

function setDeviceMark(session, { spaceId, threadId, readUntil }, isSent) {
  const deviceMarks = { ...getDeviceMarks(session, spaceId), [threadId]: { readUntil, isSent } };
  setDeviceValue(session, getReadMarksKey(spaceId), deviceMarks);
}

/** `mark` is `{ spaceId, threadId, readUntil }`. A mark never moves back. */
export function markThreadRead(session, mark) {
  const { spaceId, threadId, readUntil } = mark;
  const [receipt] = getView(session, { spaceId, definition: ownReadReceiptDefinition }).documents;
  const deviceMarks = getDeviceMarks(session, spaceId);
  if (readUntil > getReadUntil(threadId, { receipt, deviceMarks })) setDeviceMark(session, mark, false);
}

export function getUnsentReadMarks(session, spaceId) {
  return Object.entries(getDeviceMarks(session, spaceId))
    .filter(([, { isSent }]) => !isSent)
    .map(([threadId, { readUntil }]) => ({ spaceId, threadId, readUntil }));
}

export async function sendReadMark(session, mark) {
  await writeReadMark(session.firebase, { ...mark, userId: session.userId });
  const isCurrent = getDeviceMarks(session, mark.spaceId)[mark.threadId]?.readUntil === mark.readUntil;
  if (isCurrent) setDeviceMark(session, mark, true);
}
