export { discardAttachments } from './discardAttachments.js';
export { downloadAttachment } from './downloadAttachment.js';
export { uploadAttachment } from './uploadAttachment.js';
