import { ACCOUNT_HOLDERS, defineCase } from '../defineCase.js';

export default defineCase({
  collection: 'notifications',
  getCollectionPath: ({ userId }) => `users/${userId}/notifications`,
  getFields: () => ({ readAt: null }),
  getServerFields: ({ spaceId }) => ({
    type: 'message',
    moduleId: 'chat',
    spaceId,
    linkPath: '/',
    params: {},
    actorId: null,
  }),
  getChangedFields: ({ now }) => ({ readAt: now }),
  isQueued: false,
  syncFieldNames: [],
  ownReaders: ACCOUNT_HOLDERS,
  updaters: ACCOUNT_HOLDERS,
  invalidFields: [{ readAt: -1 }, { readAt: 'now' }],
});
