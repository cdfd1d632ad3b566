import { isPhoto } from './attachments.js';

export const GENERAL_THREAD_ID = 'general';

/** The length of a thread's recentMessages: one more than the largest count that a badge shows. */
export const RECENT_MESSAGE_COUNT = 100;

const PREVIEW_LENGTH = 120;

/** The entry of a thread in a user's mutedThreadKeys. */
export function getThreadKey({ spaceId, threadId }) {
  return `${spaceId}:${threadId}`;
}

/** Returns `text` on one line of at most maxLength UTF-16 code units, ending in an ellipsis if it was cut. */
export function getSingleLineExcerpt(text, maxLength) {
  const line = text.replace(/\s+/g, ' ').trim();
  return line.length <= maxLength ? line : `${line.slice(0, maxLength - 1).replace(/[\uD800-\uDBFF]$/, '')}…`;
}

/** Returns `{ text, photoCount }` for a thread row or a quotation. Without text, the first file's name is used. */
export function getMessagePreview({ text, attachments }) {
  const fileName = attachments.find((attachment) => !isPhoto(attachment))?.name ?? '';
  return {
    text: getSingleLineExcerpt(text || fileName, PREVIEW_LENGTH),
    photoCount: attachments.filter(isPhoto).length,
  };
}
