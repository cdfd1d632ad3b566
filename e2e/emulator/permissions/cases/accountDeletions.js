import { defineCase } from '../defineCase.js';

export default defineCase({
  collection: 'accountDeletions',
  getCollectionPath: () => 'accountDeletions',
  getDocumentId: ({ userId }) => userId,
  getFields: () => ({ requestedAt: Number.MAX_SAFE_INTEGER, spaceIds: [], ownedSpaces: [], cursor: null }),
  getChangedFields: () => ({ requestedAt: 0 }),
});
