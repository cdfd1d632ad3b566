import { HOUR_MS } from '@porchlight/common/limits';
import { defineCase, MEMBERS } from '../defineCase.js';

export default defineCase({
  collection: 'locationSwitches',
  ownerField: 'userId',
  getDocumentId: ({ userId }) => userId,
  getFields: () => ({ switchedAt: 1000, revocationKey: 'key1' }),
  getChangedFields: () => ({ switchedAt: 2000, revocationKey: null }),
  isQueued: false,
  syncFieldNames: ['spaceId', 'updatedAt'],
  ownReaders: MEMBERS,
  writers: MEMBERS,
  deleters: [],
  invalidFields: [({ now }) => ({ switchedAt: now + HOUR_MS })],
  invalidUpdates: [{ switchedAt: 999 }],
});
