import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildEventTimeFields } from '../calendar/eventTimes.js';
import { applyDraftChoice, buildMovedEventFields, matchScanDrafts } from './matchDrafts.js';
import { parseFlyerText } from './parseFlyerText.js';
import { createScanDrafts } from './scanDrafts.js';

const OPTIONS = { timeZone: 'America/New_York', today: '2026-09-20' };

function buildScannedEvent(id, title, start, fields) {
  return {
    id,
    title,
    source: 'scan',
    importId: 'first',
    ...buildEventTimeFields({ start }, OPTIONS.timeZone),
    ...fields,
  };
}

function readDrafts(lines) {
  return createScanDrafts(parseFlyerText(lines, { referenceDate: OPTIONS.today, locale: 'en-US' }), {});
}

function listMatches(lines, events) {
  const drafts = readDrafts(lines);
  const matches = matchScanDrafts(drafts, events, OPTIONS);
  return drafts
    .map(({ id }) => matches.get(id))
    .map((match) => match && [match.kind, match.event.id, match.isSelected]);
}

test('marks a duplicate of a manual event and of an occurrence of a series', () => {
  const events = [
    buildScannedEvent('sale', 'PTA bake sale', '2026-10-04T15:00', { source: 'manual' }),
    buildScannedEvent('choir', 'Choir', '2026-09-01T17:00', { source: 'manual', rrule: 'FREQ=WEEKLY' }),
  ];
  assert.deepEqual(listMatches(['BAKE SALE Oct 4 3pm', 'Choir Nov 10 5pm', 'Book sale Oct 4 3pm'], events), [
    ['duplicate', 'sale', false],
    ['duplicate', 'choir', false],
    undefined,
  ]);
});

test('moves each scanned event at most once, to the nearest draft of a revision', () => {
  const events = [
    buildScannedEvent('a', 'Rehearsal', '2026-10-01T17:00'),
    buildScannedEvent('b', 'Rehearsal', '2026-10-08T17:00'),
  ];
  assert.deepEqual(listMatches(['Rehearsal Oct 1 5pm', 'Rehearsal Oct 3 5pm', 'Rehearsal Oct 9 5pm'], events), [
    ['duplicate', 'a', false],
    undefined,
    ['moved', 'b', true],
  ]);
});

test('leaves a move to another day unselected when nothing shows that the flyer is a revision', () => {
  const events = [buildScannedEvent('a', 'PTA meeting', '2026-10-01T19:00')];
  assert.deepEqual(listMatches(['PTA meeting Nov 5 7pm'], events), [['moved', 'a', false]]);
  assert.deepEqual(listMatches(['PTA meeting Oct 1 7-9pm'], events), [['moved', 'a', true]]);
});

test('offers no move of a manual or past event', () => {
  const events = [
    buildScannedEvent('manual', 'PTA meeting', '2026-10-01T19:00', { source: 'manual' }),
    buildScannedEvent('past', 'PTA meeting', '2026-09-10T19:00'),
  ];
  assert.deepEqual(listMatches(['PTA meeting Oct 8 7pm'], events), [undefined]);
});

test('keeps the duration and location of a moved event when the flyer prints neither', () => {
  const event = buildScannedEvent('a', 'Gala', '2026-10-01T10:00', {
    end: '2026-10-01T17:00:00.000Z',
    location: 'Pool',
  });
  assert.deepEqual(buildMovedEventFields(readDrafts(['Gala Oct 2 9am'])[0], event, OPTIONS.timeZone), {
    start: '2026-10-02T13:00:00.000Z',
    end: '2026-10-02T16:00:00.000Z',
    allDay: false,
    timeZone: OPTIONS.timeZone,
  });
});

for (const [isSelected, choice, selected, isUpdate] of [
  [true, undefined, true, true],
  [true, 'select', true, true],
  [true, 'add', true, false],
  [true, 'skip', false, false],
  [false, undefined, false, false],
  [false, 'select', true, false],
  [false, 'update', true, true],
]) {
  test(`choice=${choice} on a move with isSelected=${isSelected} gives isUpdate=${isUpdate}`, () => {
    const match = { kind: 'moved', event: { id: 'meeting' }, isSelected };
    assert.deepEqual(applyDraftChoice(match, choice), { selected, updatedEvent: isUpdate ? match.event : undefined });
  });
}
