import { defineCase } from '../defineCase.js';

export default defineCase({
  collection: 'chunks',
  getCollectionPath: ({ spaceId }) => `spaces/${spaceId}/attachments/attachment1/chunks`,
  getFields: () => ({ bytes: 'original' }),
  getChangedFields: () => ({ bytes: 'replaced' }),
});
