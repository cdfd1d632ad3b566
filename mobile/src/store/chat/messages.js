import { getMessagePageQuery } from '@porchlight/common/chat';
import { messageDefinition } from '@porchlight/common/collections';
import { LIMITS } from '@porchlight/common/limits';
import { AppError } from '../../api/AppError.js';
import { buildCreateEdit, buildDeleteEdit, enqueueEdits } from '../documents.js';
import { getView } from '../views.js';
import { EMPTY_DRAFT, getDraft, hasDraftContent, updateDraft } from './drafts.js';
import { appendOutboxEntry, getOutbox } from './outbox.js';

export const getMessageSource = (spaceId) => ({ spaceId, definition: messageDefinition });

/** A source for one quoted message. It keeps that message out of the thread's pages, which must have no gaps. */
export function createQuotedMessageDefinition(documentId) {
  return {
    ...messageDefinition,
    cacheName: `quotedMessage:${documentId}`,
    isEphemeral: true,
    getReadPlan: () => ({ mode: 'whole', documentId }),
  };
}

/** Later than every undelivered message of this device, even if its clock was set back. */
function getNextSentAt(session, spaceId) {
  const { documents } = getView(session, getMessageSource(spaceId));
  return [...documents, ...getOutbox(session, spaceId)]
    .filter(({ createdAt }) => createdAt === undefined)
    .reduce((nextSentAt, { sentAt }) => Math.max(nextSentAt, sentAt + 1), session.sync.estimateServerTime());
}

/** Resolves to whether the message is stored in the mutation queue. A repeated call for one id changes nothing. */
export function enqueueMessage(session, { id, spaceId, threadId, text, replyToId, sentAt }, attachments) {
  const edit = buildCreateEdit(messageDefinition, { spaceId, id }, { threadId, text, attachments, replyToId, sentAt });
  return enqueueEdits(session, [{ ...edit, expectedFields: { threadId: null } }]);
}

/** Returns the `{ errorCode, params }` of the limit that a draft exceeds, or null. */
export function getDraftProblem({ text, files }) {
  const { length } = text.trim();
  if (length > LIMITS.longTextLength)
    return { errorCode: 'message-too-long', params: { limit: LIMITS.longTextLength, length } };
  if (files.length > LIMITS.attachmentsPerMessage)
    return { errorCode: 'too-many-attachments', params: { limit: LIMITS.attachmentsPerMessage } };
  return null;
}

/** Sends the thread's draft and empties it. Throws an AppError, and keeps the draft, if it exceeds a limit. */
export function sendDraft(session, threadAddress) {
  const draft = getDraft(session, threadAddress);
  if (!hasDraftContent(draft)) return;
  const { text, replyToId, files } = draft;
  const problem = getDraftProblem(draft);
  if (problem) throw new AppError(problem.errorCode, problem);

  const { spaceId, threadId } = threadAddress;
  const id = session.services.createId();
  const sentAt = getNextSentAt(session, spaceId);
  const entry = { id, spaceId, threadId, senderId: session.userId, text: text.trim(), replyToId, sentAt, files };
  const followsUpload = getOutbox(session, spaceId).some((earlierEntry) => earlierEntry.threadId === threadId);
  if (files.length > 0 || followsUpload) appendOutboxEntry(session, entry);
  else enqueueMessage(session, entry, []);
  updateDraft(session, threadAddress, EMPTY_DRAFT);
}

export function deleteMessage(session, message) {
  enqueueEdits(session, [buildDeleteEdit(messageDefinition, message)]);
}

/** Loads the page before `boundary`. Resolves to its messages, newest first, or to null if the cache was replaced. */
export function fetchMessagePage({ sync }, { spaceId, threadId, boundary }) {
  return sync.fetchPage(getMessageSource(spaceId), getMessagePageQuery(threadId, boundary));
}
