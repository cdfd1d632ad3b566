export function createAttachmentServices() {
  return {};
}
