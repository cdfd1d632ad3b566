import assert from 'node:assert/strict';
import { test } from 'node:test';
import { expandOccurrences, planEventUpdate } from '../calendar/index.js';
import { applyChanges, describeOccurrences, indexById } from '../calendar/testing/calendarFixtures.js';
import { planIcsImport } from './index.js';
import { readVevents } from './testing/icsFixtures.js';

const SERIES = 'UID:a|SUMMARY:A|DTSTART:20270301|RRULE:FREQ=DAILY;COUNT=3';
const OVERRIDE = 'UID:a|SUMMARY:B|RECURRENCE-ID:20270303|DTSTART:20270309';

const summarizeEvents = (events) =>
  describeOccurrences(events)
    .map((description) => description.slice(8))
    .join(', ');

function importVevents(events, ...contents) {
  const { changes } = planIcsImport(indexById(events), readVevents(...contents));
  return applyChanges(
    events,
    changes.map((change) => ({ ...change, fields: { ...change.fields, importId: 'import1' } })),
  );
}

function editSecondOccurrence(events, scope, changedFields) {
  const [occurrence] = expandOccurrences(events, { startDate: '2027-03-02', endDate: '2027-03-03', timeZone: 'UTC' });
  return applyChanges(
    events,
    planEventUpdate(indexById(events), { occurrence, changedFields, scope, newSeriesId: 'part2' }),
  );
}

test('changes nothing when the same file is imported again, also without UIDs', () => {
  const contents = [`${SERIES}|EXDATE:20270302`, OVERRIDE, 'SUMMARY:C|DTSTART:20270320'];
  assert.deepEqual(planIcsImport(indexById(importVevents([], ...contents)), readVevents(...contents)), {
    changes: [],
    unchangedCount: 4,
  });
});

test('updates a changed event, keeps its assignees and deletes the exceptions that the file no longer has', () => {
  let events = importVevents([], `${SERIES}|EXDATE:20270301`, 'UID:other|SUMMARY:C|DTSTART:20270320');
  events = editSecondOccurrence(events, 'all', { assigneeIds: ['zoe'] });
  events = importVevents(events, SERIES.replace('SUMMARY:A', 'SUMMARY:Z'), OVERRIDE);
  assert.equal(summarizeEvents(events), '01 Z, 02 Z, 09 B, 20 C');
  assert.deepEqual(
    events.filter(({ assigneeIds }) => assigneeIds.includes('zoe')).map(({ title }) => title),
    ['Z', 'B'],
  );
});

test("keeps a member's own exception and split without duplicates", () => {
  const events = importVevents([], SERIES, OVERRIDE);
  for (const scope of ['this', 'following']) {
    assert.equal(
      summarizeEvents(importVevents(editSecondOccurrence(events, scope, { title: 'Own' }), SERIES, OVERRIDE)),
      '01 A, 02 Own, 09 B',
    );
  }
});

test('applies a file with one changed occurrence to the stored series', () => {
  const events = importVevents([], `${SERIES}|EXDATE:20270301`);
  assert.equal(summarizeEvents(importVevents(events, OVERRIDE)), '02 A, 09 B');
  assert.equal(summarizeEvents(importVevents(events, `${OVERRIDE}|STATUS:CANCELLED`)), '02 A');
});

test('removes a series that the file cancels', () => {
  assert.deepEqual(importVevents(importVevents([], SERIES, OVERRIDE), `${SERIES}|STATUS:CANCELLED`), []);
});
