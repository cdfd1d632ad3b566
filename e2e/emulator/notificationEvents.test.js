import assert from 'node:assert/strict';
import { test } from 'node:test';
import { handleEventWrite } from '@porchlight/backend/src/notifications/events/handleEventWrite.js';
import {
  buildEventTimeFields,
  expandOccurrences,
  planEventDeletion,
  planEventUpdate,
} from '@porchlight/common/calendar';
import { isTombstone } from '@porchlight/common/collections';
import { formatNotificationParams } from '@porchlight/common/notifications';
import { createIsolatedBackend } from '../support/emulators.js';

const buildTimes = (start, end) => buildEventTimeFields({ start, end }, 'UTC');
const FORMATTERS = { formatInstant: (instant) => new Date(instant).toISOString().slice(0, 16), formatDate: String };
const WEEKLY_FIELDS = { ...buildTimes('2027-02-02T17:00'), rrule: 'FREQ=WEEKLY;BYDAY=TU' };

function summarizePayload({ type, params }) {
  const { oldStart, start, oldEnd, end, context } = formatNotificationParams(params, FORMATTERS);
  return [type, oldStart, start, oldEnd, end, context].filter(Boolean).join(' ');
}

/** The time is Monday 2027-03-01, 12:00 UTC. Each action resolves to a summary of what the adult received for it. */
async function createCalendarFixture(spaceOptions) {
  const backend = createIsolatedBackend(Date.parse('2027-03-01T12:00Z'));
  const users = await Promise.all(['owner', 'adult', 'child', 'guest'].map((name) => backend.createUser(name)));
  const [owner, adult, child, guest] = users;
  const spaceId = await backend.createSpace(owner, { members: { adult, child, guest }, ...spaceOptions });
  const { sends } = backend.pushGateway;
  const readEvents = () => backend.getDocuments(`spaces/${spaceId}/events`);

  /** Delivers the trigger of each written document twice, and in reverse order. */
  async function commitPlan(plan, { elapsedMs = 1000 } = {}) {
    backend.advanceTime(elapsedMs);
    sends.length = 0;
    const eventsBefore = await readEvents();
    const edits = plan.map(({ event, isBaseline, ...change }) => ({
      spaceId,
      collection: 'events',
      documentId: event.id,
      ...change,
      ...(isBaseline && { editedAt: 1 }),
    }));
    for (const { errorCode } of await backend.commitAs(owner.userId, edits)) assert.equal(errorCode, undefined);
    const eventsAfter = await readEvents();
    for (const { documentId: eventId } of [...edits, ...edits].reverse()) {
      const [before, after] = [eventsBefore, eventsAfter].map((events) => events.find(({ id }) => id === eventId));
      await handleEventWrite(backend.context, { spaceId, eventId, before, after, waitForRelatedWrites() {} });
    }
    return sends.filter(({ userId }) => userId === adult.userId).map(({ payload }) => summarizePayload(payload));
  }

  async function commitOccurrencePlan(createPlan, date, options) {
    const events = (await readEvents()).filter((event) => !isTombstone(event));
    const [occurrence] = expandOccurrences(events, { startDate: date, endDate: '2028-01-01', timeZone: 'UTC' });
    const eventsById = new Map(events.map((event) => [event.id, event]));
    return commitPlan(createPlan(eventsById, { occurrence, newSeriesId: `series${backend.clock.now()}`, ...options }));
  }

  return {
    backend,
    spaceId,
    child,
    guest,
    commitPlan,
    getRecipientNames: () => sends.map((send) => users.find(({ userId }) => userId === send.userId).displayName).sort(),
    createEvent: (id, fields) => commitPlan([{ operation: 'create', event: { id }, fields: { title: id, ...fields } }]),
    updateOccurrence: (date, scope, changedFields) =>
      commitOccurrencePlan(planEventUpdate, date, { scope, changedFields }),
    deleteOccurrence: (date, scope) => commitOccurrencePlan(planEventDeletion, date, { scope }),
  };
}

test('notifies once of a single event that is added, moved or deleted within 14 days', async () => {
  const { createEvent, updateOccurrence, deleteOccurrence } = await createCalendarFixture();
  const updateEvent = (fields) => updateOccurrence('2027-03-01', 'this', fields);
  assert.deepEqual(await createEvent('dentist', buildTimes('2027-03-03T09:00')), ['eventAdded 2027-03-03T09:00']);
  assert.deepEqual(await updateEvent({ title: 'Orthodontist' }), []);
  assert.deepEqual(await updateEvent(buildTimes('2027-03-03T09:00', '2027-03-03T11:00')), [
    'eventEndMoved 2027-03-03T09:00 2027-03-03T10:00 2027-03-03T11:00',
  ]);
  assert.deepEqual(await updateEvent(buildTimes('2027-12-01T09:00')), ['eventMoved 2027-03-03T09:00 2027-12-01T09:00']);
  assert.deepEqual(await updateEvent(buildTimes('2027-03-15T13:00')), []);
  assert.deepEqual(await updateEvent(buildTimes('2027-03-01')), ['eventMoved 2027-03-15T13:00 2027-03-01']);
  assert.deepEqual(await deleteOccurrence('2027-03-01', 'this'), ['eventCancelled 2027-03-01']);
  assert.deepEqual(await createEvent('past', buildTimes('2027-03-01T09:00')), []);
});

test("notifies an event's recipients and never its editor", async () => {
  const { createEvent, getRecipientNames, child, guest } = await createCalendarFixture();
  const cases = [
    [[], ['adult', 'child', 'guest']],
    [[guest.userId], ['guest']],
    [[child.userId], ['adult', 'child']],
  ];
  for (const [index, [assigneeIds, expectedNames]] of cases.entries()) {
    await createEvent(`event${index}`, { ...buildTimes('2027-03-03T09:00'), assigneeIds });
    assert.deepEqual(getRecipientNames(), expectedNames);
  }
});

test('notifies no one while the calendar module is off', async () => {
  const { createEvent } = await createCalendarFixture({ enabledModules: ['chat'] });
  assert.deepEqual(await createEvent('dentist', buildTimes('2027-03-03T09:00')), []);
});

test('notifies once for each edit of one occurrence or of a whole series', async () => {
  const { createEvent, updateOccurrence, deleteOccurrence } = await createCalendarFixture();
  assert.deepEqual(await createEvent('swim', WEEKLY_FIELDS), ['eventAdded 2027-03-02T17:00 series']);
  assert.deepEqual(await updateOccurrence('2027-03-09', 'this', { note: 'Gala' }), []);
  assert.deepEqual(await updateOccurrence('2027-03-02', 'this', buildTimes('2027-03-03T18:00')), [
    'eventMoved 2027-03-02T17:00 2027-03-03T18:00',
  ]);
  assert.deepEqual(await deleteOccurrence('2027-03-03', 'this'), ['eventCancelled 2027-03-03T18:00']);
  assert.deepEqual(await updateOccurrence('2027-03-16', 'all', buildTimes('2027-03-16T16:00')), [
    'eventMoved 2027-03-09T17:00 2027-03-09T16:00 series',
  ]);
  assert.deepEqual(await deleteOccurrence('2027-03-23', 'following'), []);
  assert.deepEqual(await deleteOccurrence('2027-03-16', 'all'), ['eventCancelled 2027-03-09T16:00 series']);
});

test('notifies no one of a deleted series whose occurrences within 14 days were already cancelled', async () => {
  for (const scope of ['all', 'following']) {
    const { createEvent, deleteOccurrence } = await createCalendarFixture();
    await createEvent('swim', WEEKLY_FIELDS);
    for (const date of ['2027-03-02', '2027-03-09']) await deleteOccurrence(date, 'this');
    assert.deepEqual(await deleteOccurrence('2027-02-23', scope), []);
  }
});

test('reports a split of a series as one move, or not at all if no time changes', async () => {
  const { createEvent, updateOccurrence, deleteOccurrence } = await createCalendarFixture();
  await createEvent('swim', WEEKLY_FIELDS);
  assert.deepEqual(await deleteOccurrence('2027-03-09', 'this'), ['eventCancelled 2027-03-09T17:00']);
  assert.deepEqual(await updateOccurrence('2027-02-23', 'following', { title: 'Diving' }), []);
  const changedFields = { ...buildTimes('2027-03-03T18:00'), rrule: 'FREQ=WEEKLY;BYDAY=WE' };
  assert.deepEqual(await updateOccurrence('2027-03-02', 'following', changedFields), [
    'eventMoved 2027-03-02T17:00 2027-03-03T18:00 series',
  ]);
});

test('reports a move and a deletion of all parts of a split series', async () => {
  const { createEvent, updateOccurrence, deleteOccurrence } = await createCalendarFixture();
  await createEvent('swim', WEEKLY_FIELDS);
  await updateOccurrence('2027-02-23', 'following', { title: 'Diving' });
  assert.deepEqual(await updateOccurrence('2027-03-02', 'all', buildTimes('2027-03-02T16:00')), [
    'eventMoved 2027-03-02T17:00 2027-03-02T16:00 series',
  ]);
  assert.deepEqual(await deleteOccurrence('2027-03-02', 'all'), ['eventCancelled 2027-03-02T16:00 series']);
});

test('notifies once for an import, with no send after its first event, and not for an unchanged reimport', async (context) => {
  const { backend, commitPlan, updateOccurrence } = await createCalendarFixture();
  const importEvents = (importId) =>
    commitPlan(
      Array.from({ length: 100 }, (_, index) => ({
        operation: 'create',
        event: { id: `imported${index}` },
        fields: { title: 'Match', ...buildTimes('2027-03-06T10:00'), importId },
      })),
    );
  const sendSpy = context.mock.method(backend.pushGateway, 'send');
  assert.deepEqual(await importEvents('first'), ['eventsImported']);
  assert.equal(sendSpy.mock.callCount(), 3);
  assert.deepEqual(await importEvents('second'), []);
  assert.deepEqual(await updateOccurrence('2027-03-06', 'this', buildTimes('2027-03-06T11:00')), [
    'eventMoved 2027-03-06T10:00 2027-03-06T11:00',
  ]);
});

test('notifies of an import only if it changes an occurrence within 14 days', async () => {
  const { createEvent } = await createCalendarFixture();
  const importEvent = (id, fields) => createEvent(id, { ...fields, importId: id });
  const importException = (recurrenceId) =>
    importEvent(`swim_${recurrenceId}`, { ...buildTimes('2027-06-02T17:00'), seriesId: 'swim', recurrenceId });
  assert.deepEqual(await importEvent('past', buildTimes('2027-02-28T10:00')), []);
  assert.deepEqual(await importEvent('distant', buildTimes('2027-03-15T13:00')), []);
  assert.deepEqual(await importEvent('ended', { ...WEEKLY_FIELDS, rrule: 'FREQ=WEEKLY;COUNT=2' }), []);
  assert.deepEqual(await importEvent('swim', WEEKLY_FIELDS), ['eventsImported']);
  assert.deepEqual(await importException('2027-06-01'), []);
  assert.deepEqual(await importException('2027-03-09'), ['eventsImported']);
});

test('notifies once for the deletions of an import, and separately for a later manual deletion', async () => {
  const { createEvent, commitPlan } = await createCalendarFixture();
  for (const id of ['first', 'second', 'third', 'manual'])
    await createEvent(id, { ...buildTimes('2027-03-06T10:00'), importId: 'original' });
  const planImportId = (id) => ({ operation: 'update', event: { id }, fields: { importId: 'revised' } });
  const planDeletion = (id) => ({ operation: 'delete', event: { id }, fields: {} });
  const batchedPlan = ['first', 'second'].flatMap((id) => [planImportId(id), planDeletion(id)]);
  assert.deepEqual(await commitPlan(batchedPlan), ['eventsImported']);
  assert.deepEqual(await commitPlan([planImportId('third')]), []);
  assert.deepEqual(await commitPlan([planDeletion('third')], { elapsedMs: 0 }), []);
  assert.deepEqual(await commitPlan([planDeletion('manual')]), ['eventCancelled 2027-03-06T10:00']);
});
