import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseFlyerText } from './parseFlyerText.js';
import { createScanDrafts, isScanDraftPast, moveScanDraftToDate, moveScanDraftToNextYear } from './scanDrafts.js';

const TODAY = '2028-12-01';

function readDraft(text) {
  return createScanDrafts(parseFlyerText([text], { referenceDate: TODAY, locale: 'en-GB' }), {
    defaultTitle: 'Event',
  })[0];
}

test('uses defaultTitle when the flyer names no event', () => {
  assert.equal(readDraft('4 October 3pm').title, 'Event');
});

test('treats a draft as past only after its last day', () => {
  assert.equal(isScanDraftPast(readDraft('Camp 28-30 Nov'), TODAY), true);
  assert.equal(isScanDraftPast(readDraft('Camp 28 Nov - 1 Dec'), TODAY), false);
});

test('clears a weekday doubt when the weekday matches next year', () => {
  const draft = readDraft('Disco Friday 12 January 6pm');
  const { timing, doubts } = moveScanDraftToNextYear(draft);
  assert.deepEqual([draft.doubts.length, timing.start, doubts], [1, '2029-01-12T18:00', []]);
});

test('keeps the end after the start when next year has no 29 February', () => {
  const { start, end } = moveScanDraftToNextYear(readDraft('Sleepover 28 Feb 6pm-9am')).timing;
  assert.deepEqual([start, end], ['2029-02-28T18:00', '2029-03-01T09:00']);
});

test('keeps the times when the other reading of a numeric date is chosen', () => {
  const draft = readDraft('Disco 3/4 6-8pm');
  const { timing, doubts } = moveScanDraftToDate(draft, draft.doubts[0].alternativeDate);
  assert.deepEqual([timing.start, timing.end, doubts], ['2028-03-04T18:00', '2028-03-04T20:00', []]);
});
