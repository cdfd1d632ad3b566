import { ADULTS, defineCase } from '../defineCase.js';

export default defineCase({
  collection: 'redemptions',
  ownerField: 'childId',
  getPrerequisites: () => ({
    'rewards/reward1': { title: 'Ice cream', cost: 20 },
    'rewards/deletedReward': { deletedAt: 1000 },
  }),
  getFields: () => ({ rewardId: 'reward1', title: 'Ice cream', cost: 20 }),
  getServerFields: () => ({ status: 'requested', decidedAt: null }),
  getChangedFields: () => ({ status: 'approved' }),
  readers: ADULTS,
  ownReaders: ['child'],
  ownReadField: 'childId',
  creators: ['child'],
  invalidFields: [{ cost: 1 }, { title: 'A pony' }, { rewardId: 'missingReward' }, { rewardId: 'deletedReward' }],
});
