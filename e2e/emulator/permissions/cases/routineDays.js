import { ADULTS, defineCase, GUESTS } from '../defineCase.js';

export default defineCase({
  collection: 'routineDays',
  getDocumentId: () => 'routine1_2027-03-01',
  getFields: ({ userId }) => ({
    routineId: 'routine1',
    childId: userId,
    date: '2027-03-01',
    doneStepIds: [],
    isComplete: false,
  }),
  getChangedFields: () => ({ isComplete: true }),
  readers: ADULTS,
  ownReaders: [...GUESTS, 'child'],
  ownReadField: 'childId',
});
