import { attachmentFiles } from './attachmentFiles.js';

export function createAttachmentServices() {
  return { attachmentFiles };
}
