import { LIMITS } from '@porchlight/common/limits';
import { ACCOUNT_HOLDERS, defineCase, defineIdListLimit, defineTextLimit } from '../defineCase.js';

export default defineCase({
  collection: 'users',
  ownerField: 'authId',
  getCollectionPath: () => 'users',
  getDocumentId: ({ userId }) => userId,
  getFields: () => ({
    displayName: 'Ana',
    language: 'en',
    mutedModuleIds: [],
    emailModuleIds: [],
    mutedThreadKeys: [],
  }),
  getServerFields: ({ spaceId }) => ({
    spaceId: null,
    spaceIds: [spaceId],
    avatarUrl: null,
    childProfileSpaceId: null,
    formerSpaceIds: [],
    deletionRequestedAt: null,
    statusKey: null,
    accountRevocationKey: null,
  }),
  getChangedFields: () => ({ language: 'es' }),
  ownReaders: ACCOUNT_HOLDERS,
  updaters: ACCOUNT_HOLDERS,
  limits: [
    defineTextLimit('displayName', LIMITS.titleLength),
    defineIdListLimit('mutedThreadKeys', LIMITS.mutedThreadsPerUser),
  ],
  invalidFields: [{ displayName: '' }, { language: 'xx' }, { mutedModuleIds: [7] }, { tokensValidAfter: 1 }],
});
