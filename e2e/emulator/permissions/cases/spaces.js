import { LIMITS } from '@porchlight/common/limits';
import { defineCase, defineTextLimit, MEMBERS } from '../defineCase.js';

export default defineCase({
  collection: 'spaces',
  ownerField: 'ownerId',
  getCollectionPath: () => 'spaces',
  getDocumentId: ({ spaceId }) => spaceId,
  getFields: () => ({ name: 'Home', type: 'household', timeZone: 'UTC', enabledModules: ['calendar'] }),
  getServerFields: () => ({
    storageQuotaBytes: LIMITS.storageQuotaBytes,
    storageUsedBytes: 0,
    nextRolloverAt: 0,
    moduleDisabledRanges: [],
    purgeAt: null,
    removedChildIds: [],
  }),
  getChangedFields: () => ({ name: 'Cottage' }),
  readers: MEMBERS,
  listers: [],
  updaters: ['owner'],
  limits: [defineTextLimit('name', LIMITS.spaceNameLength)],
  invalidFields: [
    { name: ' ' },
    { type: 'company' },
    { timeZone: '' },
    { enabledModules: Array(LIMITS.modulesPerSpace + 1).fill('calendar') },
  ],
  malformedFields: [{ timeZone: 'Mars/Olympus' }],
});
