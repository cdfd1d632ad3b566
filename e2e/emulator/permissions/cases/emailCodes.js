import { defineCase } from '../defineCase.js';

export default defineCase({
  collection: 'emailCodes',
  getCollectionPath: () => 'emailCodes',
  getDocumentId: ({ spaceId }) => spaceId,
  getFields: ({ now }) => ({ salt: 'salt', codeHash: 'hash', failedAttemptCount: 5, expiresAt: now }),
  getChangedFields: () => ({ failedAttemptCount: 0 }),
});
