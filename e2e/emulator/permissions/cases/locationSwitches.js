import { HOUR_MS } from '@porchlight/common/limits';
import { defineCase, MEMBERS } from '../defineCase.js';

export default defineCase({
  collection: 'locationSwitches',
  ownerField: 'userId',
  getDocumentId: ({ userId }) => userId,
  getFields: () => ({ switchedAt: 1000, revocationKey: '3f2b8c1e-7a4d-4e9b-8c55-0d6a1b2c3d4e' }),
  getChangedFields: () => ({ switchedAt: 2000, revocationKey: null }),
  isQueued: false,
  syncFieldNames: ['spaceId', 'updatedAt'],
  ownReaders: MEMBERS,
  writers: MEMBERS,
  deleters: [],
  invalidFields: [{ revocationKey: 'short' }, ({ now }) => ({ switchedAt: now + HOUR_MS })],
  invalidUpdates: [{ switchedAt: 999 }],
});
