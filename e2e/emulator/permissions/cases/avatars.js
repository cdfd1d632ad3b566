import { defineCase } from '../defineCase.js';

export default defineCase({
  collection: 'avatars',
  getCollectionPath: ({ userId }) => `users/${userId}/avatars`,
  getDocumentId: () => 'current',
  getFields: () => ({ jpeg: '/9j/' }),
  getChangedFields: () => ({ jpeg: '' }),
});
