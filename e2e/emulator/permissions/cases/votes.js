import { HOUR_MS } from '@porchlight/common/limits';
import { defineCase, MEMBERS } from '../defineCase.js';

const createPoll = (now) => ({ question: 'Where?', options: ['Beach', 'Zoo'], closesAt: now + HOUR_MS, results: null });

export default defineCase({
  collection: 'votes',
  ownerField: 'userId',
  getDocumentId: ({ userId }) => `poll1_${userId}`,
  getFields: () => ({ pollId: 'poll1', optionIndex: 0 }),
  getChangedFields: () => ({ optionIndex: 1 }),
  getPrerequisites: ({ now }) => ({ 'polls/poll1': createPoll(now), 'polls/poll2': createPoll(now) }),
  ownReaders: MEMBERS,
  ownReadField: 'userId',
  writers: MEMBERS,
  deleters: [],
  invalidFields: [
    { optionIndex: 2 },
    { optionIndex: -1 },
    { optionIndex: 0.5 },
    { pollId: 'poll2' },
    { pollId: 'a/b' },
  ],
});
