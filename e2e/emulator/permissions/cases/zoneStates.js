import { defineCase, MAP_VIEWERS } from '../defineCase.js';

export default defineCase({
  collection: 'zoneStates',
  getDocumentId: ({ userId }) => `zone1_${userId}`,
  getFields: ({ userId, now }) => ({ zoneId: 'zone1', userId, inside: false, changedAt: now }),
  getChangedFields: () => ({ inside: true }),
  readers: MAP_VIEWERS,
});
