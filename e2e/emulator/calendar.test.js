import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildEventTimeFields, expandOccurrences } from '@porchlight/common/calendar';
import { eventDefinition, isTombstone } from '@porchlight/common/collections';
import { deleteOccurrence, updateOccurrence } from '@porchlight/mobile/src/store/calendar.js';
import { importCalendarChanges, readCalendarFile } from '@porchlight/mobile/src/store/calendarFiles.js';
import { createBackendDriver } from '../../dev/server/createBackendDriver.js';
import { killSession, openSession, waitForSync, watchCollection } from '../support/openSession.js';
import { waitUntil } from '../support/waitUntil.js';

const RANGE = { startDate: '2021-03-01', endDate: '2021-04-01', timeZone: 'UTC' };
const backend = createBackendDriver();

function summarizeEvents(events) {
  const describeOccurrence = ({ startDate, title, event }) =>
    [startDate.slice(8), title, event.location].filter(Boolean).join(' ');
  return expandOccurrences(events, RANGE).map(describeOccurrence).join(', ');
}

async function openCalendar(testContext, user, spaceId, services) {
  const session = await openSession(user, services);
  testContext.after(() => killSession(session));
  const getView = await watchCollection(session, spaceId, eventDefinition);
  await waitForSync(session);
  const findOccurrence = (day) =>
    expandOccurrences(getView().documents, RANGE).find(({ startDate }) => startDate.endsWith(day));
  return {
    session,
    getView,
    editDay: (day, scope, changedFields) =>
      updateOccurrence(session, { occurrence: findOccurrence(day), changedFields, scope }),
    deleteDay: (day, scope) => deleteOccurrence(session, { occurrence: findOccurrence(day), scope }),
  };
}

function waitUntilSent({ getView }) {
  return waitUntil(() => [...getView().documents, ...getView().tombstones].every(({ isPending }) => !isPending));
}

const CONCURRENT_CASES = [
  {
    title: 'keeps both changes when two members change different occurrences concurrently',
    editFirst: ({ editDay }) => editDay('08', 'this', { title: 'Gala' }),
    editSecond: ({ deleteDay }) => deleteDay('15', 'this'),
    expected: '01 Swim, 08 Gala, 22 Swim',
  },
  {
    title: 'keeps both changes when two members change different fields of one occurrence concurrently',
    editFirst: ({ editDay }) => editDay('08', 'this', { title: 'Gala' }),
    editSecond: ({ editDay }) => editDay('08', 'this', { location: 'Lido' }),
    expected: '01 Swim, 08 Gala Lido, 15 Swim, 22 Swim',
  },
  {
    title: 'keeps a cancellation that was made while another member split the series',
    editFirst: ({ deleteDay }) => deleteDay('15', 'this'),
    editSecond: ({ editDay }) => editDay('08', 'following', { title: 'Dive' }),
    expected: '01 Swim, 08 Dive, 22 Dive',
  },
  {
    title: 'undoes a deletion in each scope, and accepts an edit of the occurrence afterwards',
    editFirst({ editDay, deleteDay }) {
      editDay('22', 'this', { title: 'Gala' });
      for (const scope of ['this', 'following', 'all']) deleteDay('15', scope)();
      editDay('15', 'this', { title: 'Dive' });
    },
    editSecond: ({ editDay }) => editDay('01', 'this', { location: 'Lido' }),
    expected: '01 Swim Lido, 08 Swim, 15 Dive, 22 Gala',
  },
];

for (const { title, editFirst, editSecond, expected } of CONCURRENT_CASES) {
  test(title, async (testContext) => {
    const [owner, adult] = await Promise.all([backend.createUser('Owner'), backend.createUser('Adult')]);
    const spaceId = await backend.createSpace(owner, { members: { adult } });
    const series = {
      title: 'Swim',
      ...buildEventTimeFields({ start: '2021-03-01T17:00' }, 'UTC'),
      rrule: 'FREQ=WEEKLY;COUNT=4',
    };
    await backend.createDocuments(owner, spaceId, 'events', [series]);
    const calendars = await Promise.all([owner, adult].map((user) => openCalendar(testContext, user, spaceId)));
    // Both edit in the same tick, so neither has received the other's change, as if they were offline.
    editFirst(calendars[0]);
    editSecond(calendars[1]);
    await Promise.all(calendars.map(waitUntilSent));

    const storedEvents = await backend.getDocuments(`spaces/${spaceId}/events`);
    assert.equal(summarizeEvents(storedEvents.filter((event) => !isTombstone(event))), expected);
    await waitUntil(() => calendars.every(({ getView }) => summarizeEvents(getView().documents) === expected));
  });
}

test('stores each event and deletion of a file under one importId, and plans no change for a second import', async (testContext) => {
  const owner = await backend.createUser('Owner');
  const spaceId = await backend.createSpace(owner);
  const vevents = Array.from(
    { length: 25 },
    (_, index) => `BEGIN:VEVENT\nUID:${index}\nSUMMARY:Match\nDTSTART:20210301\nEND:VEVENT\n`,
  );
  let bytes = Buffer.from(`BEGIN:VCALENDAR\n${vevents.join('')}END:VCALENDAR`);
  const { session, getView } = await openCalendar(testContext, owner, spaceId, {
    files: { getFileSize: async () => bytes.length, readBytes: async () => bytes },
    getLocaleSettings: () => ({ timeZone: 'UTC' }),
  });
  const options = { spaceId, file: { uri: 'matches.ics' }, onProgress() {} };
  const { changes } = await readCalendarFile(session, options);
  const importId = await importCalendarChanges(session, { ...options, changes });
  await waitUntilSent({ getView });

  const storedEvents = await backend.getDocuments(`spaces/${spaceId}/events`);
  assert.deepEqual(
    storedEvents.map((event) => event.importId),
    Array(25).fill(importId),
  );
  assert.deepEqual(await readCalendarFile(session, options), { changes: [], unchangedCount: 25, warnings: [] });

  bytes = Buffer.from(String(bytes).replace('SUMMARY', 'STATUS:CANCELLED\nSUMMARY'));
  const deletionPlan = await readCalendarFile(session, options);
  const deletionImportId = await importCalendarChanges(session, { ...options, ...deletionPlan });
  const { importId: tombstoneImportId, fieldEditedAt } = await waitUntil(async () =>
    (await backend.getDocuments(`spaces/${spaceId}/events`)).find(isTombstone),
  );
  assert.deepEqual([tombstoneImportId, fieldEditedAt.importId], [deletionImportId, fieldEditedAt.deletedAt]);
});
