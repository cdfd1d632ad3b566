import { ACCOUNT_HOLDERS, defineCase, MEMBERS } from '../defineCase.js';

export default defineCase({
  collection: 'memberships',
  ownerField: 'userId',
  getDocumentId: ({ userId }) => userId,
  getFields: () => ({ role: 'adult', displayName: 'Ana', color: 'blue', points: 0, canViewMap: false }),
  getChangedFields: () => ({ role: 'owner' }),
  usesFixtureDocument: true,
  readers: MEMBERS,
  ownReaders: [...ACCOUNT_HOLDERS, 'revokedAdult'],
  specialEdits: [{ points: 9999 }, { canViewMap: true }, { displayName: 'Bo' }].map((fields) => ({
    fields,
    editors: [],
  })),
});
