import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as v from 'valibot';
import { choreDefinition } from '../collections/index.js';
import { addDaysToDate } from '../time/index.js';
import {
  buildChoreRule,
  createDayContext,
  getChoreSectionId,
  getFirstDueDate,
  getModuleDisabledRanges,
  getPointBalance,
  parseChoreRule,
  projectChores,
  settleChore,
} from './index.js';

const SPACE = { timeZone: 'UTC', enabledModules: ['chores', 'routines'], moduleDisabledRanges: [] };
const createContext = (date) => createDayContext(SPACE, 'chores', Date.parse(date));
const createChore = (fields) =>
  v.parse(choreDefinition.documentSchema, { id: 'chore', title: 'Bins', assigneeId: 'ann', points: 10, ...fields });
const createView = (documents) => ({
  documents,
  documentsById: new Map(documents.map((document) => [document.id, document])),
  tombstones: [],
});

function listDueDates(rule, startDate, count) {
  const rrule = buildChoreRule(rule);
  const chores = [createChore({ rrule, dueDate: getFirstDueDate({ rrule, dueDate: startDate }) })];
  while (chores.length < count) {
    chores.push(settleChore(chores.at(-1), createContext(addDaysToDate(chores.at(-1).dueDate, 1))).successor);
  }
  return chores.map(({ dueDate }) => dueDate.slice(5));
}

test('first falls due on a day of its rule, and keeps its interval and day of the month', () => {
  assert.deepEqual(listDueDates({ frequency: 'weekly', weekdays: [1, 4] }, '2027-03-02', 3), [
    '03-04',
    '03-08',
    '03-11',
  ]);
  assert.deepEqual(listDueDates({ frequency: 'fortnightly', weekdays: [1] }, '2027-03-06', 3), [
    '03-08',
    '03-22',
    '04-05',
  ]);
  assert.deepEqual(listDueDates({ frequency: 'monthly', monthDay: 31 }, '2028-01-31', 3), ['01-31', '02-29', '03-31']);
  assert.deepEqual(listDueDates({ frequency: 'monthly', monthDay: 30 }, '2027-01-30', 3), ['01-30', '02-28', '03-30']);
});

test('parses every monthly and weekly rule that it builds, and the schema accepts each', () => {
  const rules = [
    ...Array.from({ length: 31 }, (_value, index) => ({ frequency: 'monthly', weekdays: [], monthDay: index + 1 })),
    ...['weekly', 'fortnightly'].map((frequency) => ({ frequency, weekdays: [0, 1, 2, 3, 4, 5, 6], monthDay: null })),
  ];
  for (const rule of rules) {
    assert.deepEqual(parseChoreRule(createChore({ dueDate: '2027-03-01', rrule: buildChoreRule(rule) }).rrule), rule);
  }
});

test('reaches the same instance and assignee with a rollover on every day as with one after downtime', () => {
  for (const rrule of ['FREQ=DAILY', 'FREQ=WEEKLY;INTERVAL=2;BYDAY=SU,MO,FR', 'FREQ=MONTHLY;BYMONTHDAY=1']) {
    const firstChore = createChore({ rrule, dueDate: '2027-03-01', rotationIds: ['ben', 'ann', 'cat'] });
    let currentChore = firstChore;
    for (let dayCount = 1; dayCount < 100; dayCount += 1) {
      const dayContext = createContext(addDaysToDate(firstChore.dueDate, dayCount));
      currentChore = settleChore(currentChore, dayContext).successor ?? currentChore;
      const { id, assigneeId, dueDate } = settleChore(firstChore, dayContext).successor;
      assert.deepEqual([id, assigneeId], [currentChore.id, currentChore.assigneeId]);
      assert.ok(dueDate >= dayContext.today);
    }
  }
});

test('gives a new id to the successor of an instance that was moved to an earlier date', () => {
  const doneFields = { status: 'done', closedAt: Date.parse('2027-03-01'), dueDate: '2027-03-01' };
  const dayContext = createContext('2027-03-01');
  const { successor } = settleChore(createChore({ rrule: 'FREQ=DAILY', ...doneFields }), dayContext);
  const { successor: nextSuccessor } = settleChore({ ...successor, ...doneFields }, dayContext);
  assert.equal(nextSuccessor.dueDate, successor.dueDate);
  assert.notEqual(nextSuccessor.id, successor.id);
});

test("derives today's instance with its pending tick, and keeps an old missed one-off chore in view", () => {
  const dayContext = createContext('2027-03-03');
  const documents = [
    createChore({ rrule: 'FREQ=DAILY', dueDate: '2027-03-01' }),
    createChore({ id: 'oneOff', dueDate: '2026-01-01' }),
    createChore({ id: 'history', dueDate: '2026-01-01', status: 'done', closedAt: Date.parse('2026-01-01') }),
  ];
  const { id } = projectChores(createView(documents), dayContext).at(-1);
  const pendingTick = { id, status: 'done', closedAt: dayContext.now, unsettledAwardCount: 1 };
  const chores = projectChores(createView([...documents, pendingTick]), dayContext);
  assert.deepEqual(
    chores.map((chore) => `${chore.dueDate} ${chore.status} ${getChoreSectionId(chore, dayContext)}`),
    ['2026-01-01 missed overdue', '2027-03-01 missed past', '2027-03-03 done today', '2027-03-04 open upcoming'],
  );
  assert.equal(getPointBalance({ userId: 'ann', points: 5 }, chores), 15);
});

test('stores only the unfinished chores and the last week of history on a device', () => {
  const history = Array.from({ length: 300 }, (_value, index) => ({
    closedAt: Date.parse(addDaysToDate('2027-03-01', -index)),
  }));
  assert.equal(choreDefinition.selectStoredDocuments([{ closedAt: null }, ...history]).length, 8);
});

test('exempts no day when a module is switched off and on within one day', () => {
  const now = Date.parse('2027-03-01T10:00Z');
  const moduleDisabledRanges = getModuleDisabledRanges({ ...SPACE, enabledModules: ['routines'] }, now);
  assert.deepEqual(moduleDisabledRanges, [{ moduleId: 'chores', startDate: '2027-03-01', endDate: null }]);
  assert.deepEqual(getModuleDisabledRanges({ ...SPACE, moduleDisabledRanges }, now + 1), []);
});
