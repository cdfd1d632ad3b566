import { defineCase } from '../defineCase.js';

export default defineCase({
  collection: 'accessChanges',
  getCollectionPath: () => 'accessChanges',
  getDocumentId: ({ spaceId }) => spaceId,
  getFields: ({ userId }) => ({ userIds: [userId] }),
  getChangedFields: () => ({ userIds: [] }),
});
