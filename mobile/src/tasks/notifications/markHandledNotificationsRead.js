import { getReadUntil } from '@porchlight/common/chat';
import { choreDefinition, redemptionDefinition, threadDefinition } from '@porchlight/common/collections';
import { getReadMarksKey, ownReadReceiptDefinition } from '../../store/chat/readMarks.js';
import { getDeviceValue } from '../../store/deviceValues.js';
import { markNotificationsRead } from '../../store/notifications.js';
import { getView } from '../../store/views.js';

function findDocument(session, spaceId, definition, documentId) {
  return getView(session, { spaceId, definition }).documentsById.get(documentId);
}

/** A trigger creates the notification, so it can arrive after the user has read the message and left the thread. */
function isMessageRead(session, { spaceId, params: { threadId, messageId } }) {
  const thread = findDocument(session, spaceId, threadDefinition, threadId);
  const message = thread?.recentMessages.find(({ id }) => id === messageId);
  if (!message) return false;
  const receipt = findDocument(session, spaceId, ownReadReceiptDefinition, session.userId);
  const deviceMarks = getDeviceValue(session, getReadMarksKey(spaceId));
  return message.createdAt <= getReadUntil(threadId, { receipt, deviceMarks });
}

function isChoreClosed(session, { spaceId, params: { choreId } }) {
  return Boolean(findDocument(session, spaceId, choreDefinition, choreId)?.closedAt);
}

function isRedemptionDecided(session, { spaceId, params: { redemptionId } }) {
  return Boolean(findDocument(session, spaceId, redemptionDefinition, redemptionId)?.decidedAt);
}

function isPollClosed({ sync }, { params: { closesAt } }) {
  return closesAt <= sync.estimateServerTime();
}

const HANDLED_PREDICATES_BY_TYPE = {
  message: isMessageRead,
  choreAssigned: isChoreClosed,
  choreTurn: isChoreClosed,
  rewardRequested: isRedemptionDecided,
  pollCreated: isPollClosed,
};

/** Marks read the notifications whose subject needs no further action, as far as the loaded views show. */
export function markHandledNotificationsRead(session) {
  markNotificationsRead(session, (notification) =>
    HANDLED_PREDICATES_BY_TYPE[notification.type]?.(session, notification),
  );
}
