import { GENERAL_THREAD_ID } from '@porchlight/common/chat';
import { MEGABYTE_BYTES } from '@porchlight/common/limits';
import { i18n } from '../../i18n/index.js';

const KILOBYTE_BYTES = 1024;

export function getThreadName({ id, name }) {
  return id === GENERAL_THREAD_ID ? i18n.t('chat.general') : name;
}

/** `sender` is a membership, or undefined for a former member. */
export function getSenderName(sender, currentUserId) {
  if (!sender) return i18n.t('member.former');
  return sender.userId === currentUserId ? i18n.t('member.you') : sender.displayName;
}

/** Formats the result of getMessagePreview. */
export function describePreview({ text, photoCount }) {
  return text || i18n.t('attachment.photoCount', { count: photoCount });
}

export function formatFileSize(sizeBytes) {
  const formatNumber = (value) => value.toLocaleString(i18n.language, { maximumFractionDigits: 1 });
  return sizeBytes < MEGABYTE_BYTES
    ? i18n.t('attachment.kilobytes', { size: formatNumber(Math.ceil(sizeBytes / KILOBYTE_BYTES)) })
    : i18n.t('attachment.megabytes', { size: formatNumber(sizeBytes / MEGABYTE_BYTES) });
}
