// A read mark is the createdAt of the newest message that a member has seen in a thread.

/** Returns the later of the server's and this device's mark. Messages from before joinedAt are never unread. */
export function getReadUntil(threadId, { receipt, deviceMarks, joinedAt = 0 }) {
  return Math.max(joinedAt, receipt?.readUntil[threadId] ?? 0, deviceMarks?.[threadId]?.readUntil ?? 0);
}

export function isUnreadMessage({ senderId, createdAt }, { userId, readUntil }) {
  return senderId !== userId && createdAt > readUntil;
}

/** `readState` is `{ userId, receipt, deviceMarks, joinedAt }`. The result is at most RECENT_MESSAGE_COUNT. */
export function countUnreadMessages(thread, readState) {
  const reader = { userId: readState.userId, readUntil: getReadUntil(thread.id, readState) };
  return thread.recentMessages.filter((message) => isUnreadMessage(message, reader)).length;
}

/** Returns the ids of the members other than the sender who have read `message`. */
export function getReaderIds({ threadId, senderId, createdAt }, receipts) {
  return receipts
    .filter(({ userId, readUntil }) => userId !== senderId && readUntil[threadId] >= createdAt)
    .map(({ userId }) => userId);
}

/** Returns the latest read mark in threadId of any member except userId. */
export function getOthersReadUntil(receipts, { threadId, userId }) {
  const otherReceipts = receipts.filter((receipt) => receipt.userId !== userId);
  return Math.max(0, ...otherReceipts.map(({ readUntil }) => readUntil[threadId] ?? 0));
}

/** Returns 'sending', 'sent' or 'read'. */
export function getDeliveryStatus({ isPending, createdAt }, othersReadUntil) {
  if (createdAt === undefined) return isPending ? 'sending' : 'sent';
  return createdAt <= othersReadUntil ? 'read' : 'sent';
}
