export { discardAttachments } from './discardAttachments.js';
export { downloadAttachment } from './downloadAttachment.js';
export { purgeAbandonedAttachments } from './purgeAbandonedAttachments.js';
export { uploadAttachment } from './uploadAttachment.js';
