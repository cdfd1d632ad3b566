import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import * as v from 'valibot';
import { LIMITS } from '../limits/index.js';
import { parseFlyerText } from './parseFlyerText.js';
import { createScanDrafts, scanDraftFormSchema } from './scanDrafts.js';
import { readBatches, scoreCases } from './testing/scoreCases.js';
import { splitWords } from './text.js';

/** docs/flyer-scan.md describes these kinds of error. */
const KNOWN_FAILURE_IDS = splitWords(`
  2-09 3-27 4-09 5-13 5-20 5-23 6-08 7-05 7-25 7-29 8-02 8-06 9-22 9-23 10-32 10-43 10-48 10-49 11-14 11-23
  11-38 11-51 12-31 12-33 12-61 13-44 13-48 13-50 13-52 13-54 13-58 14-07 14-30 14-44 14-60 15-11 15-20 15-23
  15-42 15-60 16-05 16-06 16-11 16-15 16-24 16-36 16-37 16-41 16-47 16-55`);
const CASES = readBatches().flatMap(({ cases }) => cases);

function parseText(text, locale = 'en-US') {
  return parseFlyerText(text.split('\n'), { referenceDate: '2026-09-01', locale });
}

test('reads every fixture except the known failures', () => {
  assert.deepEqual(scoreCases(CASES).failedIds, KNOWN_FAILURE_IDS);
});

for (const [text, start, end = null] of [
  ['Bake sale Oct 4 3pm', '2026-10-04T15:00'],
  ['  Bake  sale   OCT. 4TH   3:00 P.M. ', '2026-10-04T15:00'],
  ['Bake sale 4 de octubre a las 15:00', '2026-10-04T15:00'],
  ['Bake sale 0ct 4 3:OOprn', '2026-10-04T15:00'],
  ['Bake sale 2026-10-04', '2026-10-04'],
  ['Bake sale Jan 4', '2026-01-04'],
  ['Bake sale Jan 4, 2028', '2028-01-04'],
  ["Bake sale Jan 4 '28", '2028-01-04'],
  ['Bake sale 04-Jan-28', '2028-01-04'],
  ['Bake sale has moved from Oct 4 to Oct 6', '2026-10-06'],
  ['Bake sale Oct 4 11-1pm', '2026-10-04T11:00', '2026-10-04T13:00'],
  ['Bake sale Oct 4 9pm-1am', '2026-10-04T21:00', '2026-10-05T01:00'],
  ['Bake sale4th October at3pm', '2026-10-04T15:00'],
  ['Bake sale Oct 4 at a quarter to one', '2026-10-04T12:45'],
  ['Bake sale 10 | 24 | 2026', '2026-10-24'],
  ['Bake sale 10/19-21', '2026-10-19', '2026-10-21'],
  ['Bake sale Dec 30 - Jan 2', '2026-12-30', '2027-01-02'],
]) {
  test(`returns start=${start} and end=${end} for "${text}"`, () => {
    const drafts = parseText(text).map((draft) => [draft.title, draft.start, draft.end, draft.doubts]);
    assert.deepEqual(drafts, [['Bake sale', start, end, []]]);
  });
}

test('returns no draft for an impossible date, a price, a phone number, an age or a deadline', () => {
  for (const text of ['', 'Fair Feb 30', 'Entry $3.50', 'Call 555-0142', 'Ages 5-11', 'RSVP by Oct 4']) {
    assert.deepEqual(parseText(text), [], text);
  }
});

test('separates the location from the title', () => {
  for (const text of [
    'Quiz night Oct 4 7pm, Main Hall',
    'Quiz night in the Main Hall Oct 4',
    'Quiz night\nOct 4\nWhere: Main Hall',
  ]) {
    assert.deepEqual(
      parseText(text).map(({ title, location }) => [title, location]),
      [['Quiz night', 'Main Hall']],
    );
  }
});

test('orders a numeric date by region and offers the other reading', () => {
  for (const [locale, start, alternativeDate] of [
    ['en-US', '2026-03-04', '2026-04-03'],
    ['es-US', '2026-03-04', '2026-04-03'],
    ['en-GB', '2026-04-03', '2026-03-04'],
  ]) {
    const [draft] = parseText('Disco 3/4', locale);
    assert.equal(draft.start, start);
    assert.deepEqual(draft.doubts, [{ code: 'ambiguous-date', printedText: '3/4', alternativeDate }]);
  }
});

test('follows the order that another date of the flyer proves', () => {
  const [{ start, doubts }] = parseText('Disco 3/4\nFair 25/4');
  assert.deepEqual([start, doubts], ['2026-04-03', []]);
});

test('keeps a past date and an ambiguous date beside an upcoming one, for the user to check', () => {
  assert.deepEqual(
    parseText('Fair Oct 4\nSwimming Aug 28\nJudo 3/4').map(({ start }) => start),
    ['2026-10-04', '2026-08-28', '2026-03-04'],
  );
});

test('gives the time of a weekly routine to no row on another weekday', () => {
  assert.deepEqual(
    parseText('Fair Oct 4\nHat day Oct 9\nChoir is every Tuesday at 4pm').map(({ start }) => start),
    ['2026-10-04', '2026-10-09'],
  );
});

test('keeps a weekday or a digit that is part of a title', () => {
  assert.deepEqual(
    parseText('Good Friday April 3\nRide2School Day May 8').map(({ title }) => title),
    ['Good Friday', 'Ride2School Day'],
  );
});

test('lowers confidence when the weekday disagrees with the date', () => {
  const [[mismatchedDraft], [draft]] = ['Disco Friday Oct 4', 'Disco Sunday Oct 4'].map((text) => parseText(text));
  assert.deepEqual(mismatchedDraft.doubts, [{ code: 'weekday-mismatch', printedWeekdayIndex: 5 }]);
  assert.ok(mismatchedDraft.confidence < draft.confidence);
});

test('marks each draft of a table that arrived column by column', () => {
  const drafts = parseText('Oct 4\nOct 11\nOct 18\nvs Owls\nvs Foxes\nvs Bears');
  assert.deepEqual(
    drafts.map(({ doubts }) => doubts),
    Array(3).fill([{ code: 'paired-by-order' }]),
  );
});

test('returns the same drafts for lines and for one pasted text with CRLF line ends', () => {
  for (const { id, lines, ...options } of CASES.filter(({ lines }) => !lines.join('').includes('\n'))) {
    assert.deepEqual(parseFlyerText([lines.join(' \r\n')], options), parseFlyerText(lines, options), id);
  }
});

test('throws a RangeError that names the limit for longer text', () => {
  assert.deepEqual(parseText('x'.repeat(LIMITS.flyerTextLength)), []);
  assert.throws(() => parseText('x'.repeat(LIMITS.flyerTextLength + 1)), /at most 50000 characters/);
});

test('returns only importable drafts for any mixture of fixture lines and words', () => {
  const lines = CASES.flatMap((flyer) => flyer.lines);
  const wordsArbitrary = fc.array(fc.constantFrom(...new Set(lines.join(' ').split(' '))));
  const lineArbitrary = fc.oneof(
    fc.constantFrom(...lines),
    wordsArbitrary.map((words) => words.join(' ')),
    fc.string({ unit: 'grapheme' }),
    fc.string({
      unit: fc.constantFrom(...'0123459 :/-.,h', 'pm', 'May', 'Feb ', 'Mon ', 'noon', '2027'),
      maxLength: 20,
    }),
  );
  const property = fc.property(fc.array(lineArbitrary), (entries) => {
    for (const draft of createScanDrafts(parseText(entries.join('\n')), { defaultTitle: 'Event' })) {
      v.parse(scanDraftFormSchema, draft);
      assert.ok(draft.confidence > 0 && draft.confidence <= 1);
    }
  });
  fc.assert(property, { seed: 5, numRuns: 400 });
});
