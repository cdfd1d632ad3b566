import './intlPolyfills.js';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getLocalTime, isValidTimeZone } from '@porchlight/common/time';

test('resolves the offsets of named time zones through the Intl.DateTimeFormat polyfill', () => {
  assert.equal(Intl.DateTimeFormat.polyfilled, true);
  for (const [timeZone, instant, expectedTime] of [
    ['UTC', '2027-01-15T12:00Z', '2027-01-15T12:00'],
    ['America/St_Johns', '2027-01-15T12:00Z', '2027-01-15T08:30'],
    ['Asia/Kolkata', '2027-01-15T12:00Z', '2027-01-15T17:30'],
    ['Europe/London', '2027-03-28T00:59Z', '2027-03-28T00:59'],
    ['Europe/London', '2027-03-28T01:00Z', '2027-03-28T02:00'],
    ['America/New_York', '2090-07-01T12:00Z', '2090-07-01T08:00'],
  ]) {
    assert.equal(getLocalTime(Date.parse(instant), timeZone), expectedTime, timeZone);
  }
  assert.equal(isValidTimeZone('Mars/Base'), false);
});
