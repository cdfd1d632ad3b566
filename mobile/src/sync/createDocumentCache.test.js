import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as waitForNextTask } from 'node:timers/promises';
import { getMonthGridRange } from '@porchlight/common/calendar';
import { eventDefinition } from '@porchlight/common/collections';
import { createDocumentCache } from './createDocumentCache.js';
import { createScopedStorage } from './createScopedStorage.js';
import { createMemoryStorage } from './testing/createMemoryStorage.js';

const SOURCE = { spaceId: 'space1', definition: eventDefinition };
const NOW = Date.parse('2027-03-10T12:00:00Z');

function createEvent(id, date, fields) {
  return { id, title: id, start: date, end: date, allDay: true, timeZone: 'UTC', updatedAt: 1, ...fields };
}

const PAST_EVENTS = Array.from({ length: 300 }, (_value, index) =>
  createEvent(`past${index}`, '2020-01-01', { note: 'x'.repeat(3000) }),
);
const CURRENT_EVENTS = [
  createEvent('movedOccurrence', '2020-01-01', { seriesId: 'series', recurrenceId: '20270310' }),
  createEvent('ongoing', '2020-01-01', { end: '2027-03-10' }),
  createEvent('series', '2020-01-01', { rrule: 'FREQ=DAILY' }),
  createEvent('tomorrow', '2027-03-11'),
  createEvent('yesterday', '2027-03-09'),
];

/** `changes` has the state of the source at each call of onChange. */
function openCache(asyncStorage) {
  const changes = [];
  const errorCodes = [];
  const cache = createDocumentCache({
    storage: createScopedStorage(asyncStorage, ''),
    clock: { now: () => NOW },
    onChange() {
      const { isLoaded, documentsById } = cache.getEntry(SOURCE);
      changes.push({ isLoaded, documentsById: new Map(documentsById) });
    },
    onStorageError: (errorCode) => errorCodes.push(errorCode),
  });
  return { cache, changes, errorCodes };
}

async function storeEvents(events, asyncStorage = createMemoryStorage()) {
  await openCache(asyncStorage).cache.applyAcknowledgements(SOURCE, events);
  return asyncStorage;
}

async function loadChanges(asyncStorage) {
  const { cache, changes } = openCache(asyncStorage);
  await cache.loadSource(SOURCE);
  return changes;
}

const getIds = ({ documentsById }) => [...documentsById.keys()].sort();

test('publishes the events that affect today or later before the rest of a large calendar', async () => {
  const [preview, whole] = await loadChanges(await storeEvents([...PAST_EVENTS, ...CURRENT_EVENTS]));
  assert.deepEqual([preview.isLoaded, getIds(preview)], [false, CURRENT_EVENTS.map(({ id }) => id)]);
  assert.deepEqual([whole.isLoaded, whole.documentsById.size], [true, 305]);
  assert.equal(whole.documentsById.get('series'), preview.documentsById.get('series'));
});

test('previews the first day of the longest month grid until that month has ended in every time zone', () => {
  const events = [createEvent('first', getMonthGridRange('2027-05-31', 0).startDate)];
  assert.equal(events[0].start, '2027-04-25');
  assert.deepEqual(eventDefinition.selectPreviewDocuments(events, Date.parse('2027-05-31T23:59-12:00')), events);
});

test('loadPreview loads only the preview of a large calendar, and all of a small one', async () => {
  for (const [pastEvents, expectedIsLoaded] of [
    [PAST_EVENTS, false],
    [[], true],
  ]) {
    const { cache } = openCache(await storeEvents([...pastEvents, ...CURRENT_EVENTS]));
    await cache.loadPreview(SOURCE);
    await waitForNextTask();
    assert.deepEqual(
      [cache.getEntry(SOURCE).isLoaded, cache.getEntry(SOURCE).documentsById.size],
      [expectedIsLoaded, 5],
    );
  }
});

test('stores acknowledged edits in the preview, also when they move an event into or out of it', async () => {
  const asyncStorage = await storeEvents([...PAST_EVENTS, ...CURRENT_EVENTS]);
  await storeEvents([createEvent('past0', '2027-03-10'), createEvent('tomorrow', '2021-01-01')], asyncStorage);
  const [preview] = await loadChanges(asyncStorage);
  assert.deepEqual(getIds(preview), ['movedOccurrence', 'ongoing', 'past0', 'series', 'yesterday']);
});

test('replaces an outdated preview, which a kill between two writes leaves, with the stored documents', async () => {
  const asyncStorage = await storeEvents([...PAST_EVENTS, ...CURRENT_EVENTS]);
  const previewRows = [...asyncStorage.rows].filter(([key]) => key.includes('/preview/'));
  await storeEvents([createEvent('tomorrow', '2027-03-12')], asyncStorage);
  await asyncStorage.multiSet(previewRows);
  const changes = await loadChanges(asyncStorage);
  assert.equal(changes.at(-1).documentsById.get('tomorrow').start, '2027-03-12');
});

test('reports cache-corrupt and keeps no document or row when a shard is corrupt behind a valid preview', async () => {
  const asyncStorage = await storeEvents([...PAST_EVENTS, ...CURRENT_EVENTS]);
  asyncStorage.rows.set(
    [...asyncStorage.rows.keys()].find((key) => /events\/\d+-5$/.test(key)),
    '[{',
  );
  const { cache, changes, errorCodes } = openCache(asyncStorage);
  await cache.loadSource(SOURCE);
  assert.deepEqual([errorCodes, getIds(changes.at(-1)), asyncStorage.rows.size], [['cache-corrupt'], [], 0]);
});

test('loadPreview reports cache-corrupt and resolves when the preview is corrupt', async () => {
  const asyncStorage = await storeEvents([...PAST_EVENTS, ...CURRENT_EVENTS]);
  asyncStorage.rows.set('cache/space1/events/preview/1-0', '[{');
  const { cache, errorCodes } = openCache(asyncStorage);
  await cache.loadPreview(SOURCE);
  assert.deepEqual([errorCodes, cache.getEntry(SOURCE).isLoaded, asyncStorage.rows.size], [['cache-corrupt'], true, 0]);
});

test('removes the preview and reports no error when the space is erased during a load', async () => {
  const asyncStorage = await storeEvents([...PAST_EVENTS, ...CURRENT_EVENTS]);
  const { cache, changes, errorCodes } = openCache(asyncStorage);
  const loading = cache.loadSource(SOURCE);
  await cache.loadPreview(SOURCE);
  cache.eraseSpace(SOURCE.spaceId, []);
  await loading;
  await cache.listStoredSpaceIds();
  assert.deepEqual([errorCodes, getIds(changes.at(-1)), asyncStorage.rows.size], [[], [], 0]);
});
