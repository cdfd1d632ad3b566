import { HOUR_MS } from '@porchlight/common/limits';
import { LOCATION_LIMITS } from '@porchlight/common/location';
import { defineCase, defineNumberLimit, MAP_VIEWERS, MEMBERS } from '../defineCase.js';

export default defineCase({
  collection: 'locationPoints',
  ownerField: 'userId',
  getDocumentId: ({ userId }) => userId,
  getFields: () => ({
    lat: 51.46,
    lng: -0.3,
    accuracyM: 12.5,
    recordedAt: 2000,
    sharingStartedAt: 1000,
    needsConfirmation: false,
    extraUploadTimes: [1000, 2000],
  }),
  getChangedFields: () => ({ lat: 51.47, recordedAt: 2001 }),
  isQueued: false,
  syncFieldNames: ['spaceId', 'updatedAt'],
  readers: MAP_VIEWERS,
  writers: MAP_VIEWERS,
  deleters: [],
  hardDeleters: MEMBERS,
  limits: [
    defineNumberLimit('lat', 90),
    defineNumberLimit('lng', 180),
    defineNumberLimit('accuracyM', LOCATION_LIMITS.maximumAccuracyM),
  ],
  invalidFields: [
    { lat: NaN },
    { accuracyM: -1 },
    { extraUploadTimes: [1, 2, 3] },
    { extraUploadTimes: [1, 'text'] },
    ({ now }) => ({ recordedAt: now + HOUR_MS }),
    ({ now }) => ({ sharingStartedAt: now + HOUR_MS }),
  ],
  invalidUpdates: [{ recordedAt: 1999 }, { recordedAt: 2000 }, { recordedAt: 2001, sharingStartedAt: 999 }],
});
