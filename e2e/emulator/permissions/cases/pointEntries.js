import { ADULTS, defineCase, GUESTS } from '../defineCase.js';

export default defineCase({
  collection: 'pointEntries',
  getFields: ({ userId, now }) => ({ userId, kind: 'chore', title: 'Feed the cat', points: 10, occurredAt: now }),
  getChangedFields: () => ({ points: 100 }),
  readers: ADULTS,
  ownReaders: [...GUESTS, 'child'],
  ownReadField: 'userId',
});
