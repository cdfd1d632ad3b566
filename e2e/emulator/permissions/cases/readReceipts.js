import { HOUR_MS } from '@porchlight/common/limits';
import { defineCase, MEMBERS } from '../defineCase.js';

export default defineCase({
  collection: 'readReceipts',
  ownerField: 'userId',
  getDocumentId: ({ userId }) => userId,
  getFields: () => ({ readUntil: { general: 1000.5 }, lastThreadId: 'general' }),
  getChangedFields: () => ({ readUntil: { general: 2000 } }),
  isQueued: false,
  syncFieldNames: ['spaceId', 'updatedAt'],
  readers: MEMBERS,
  writers: MEMBERS,
  deleters: [],
  invalidFields: [
    { readUntil: { general: 'now' } },
    { readUntil: { general: 2000, anotherThread: 2000 } },
    ({ now }) => ({ readUntil: { general: now + HOUR_MS } }),
  ],
  invalidUpdates: [{ readUntil: { general: 999 } }],
});
