import { defineCase } from '../defineCase.js';

export default defineCase({
  collection: 'attachments',
  ownerField: 'uploaderId',
  getFields: () => ({ name: 'plan.pdf', sizeBytes: 1000, status: 'stored', messageId: null }),
  getChangedFields: () => ({ sizeBytes: 0 }),
});
