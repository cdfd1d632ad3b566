import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  getInstant,
  getLocalTime,
  getNextMidnightInstant,
  isValidTimeZone,
  resolveSystemTimeZone,
} from './timeZones.js';

const CONVERSION_CASES = [
  ['a winter time', '2027-01-15T17:00', 'America/New_York', '2027-01-15T22:00Z'],
  ['a skipped time', '2027-03-14T02:30', 'America/New_York', '2027-03-14T07:30Z'],
  ['the first time after a gap', '2027-03-14T03:00', 'America/New_York', '2027-03-14T07:00Z'],
  ['a repeated time', '2027-11-07T01:30', 'America/New_York', '2027-11-07T05:30Z'],
  ['a summer time in a distant year', '2090-07-01T08:00', 'America/New_York', '2090-07-01T12:00Z'],
  ['a negative 30-minute offset', '2027-01-15T08:30', 'America/St_Johns', '2027-01-15T12:00Z'],
  ['a former name in lower case', '2027-01-15T17:30', 'asia/calcutta', '2027-01-15T12:00Z'],
  ['a 45-minute offset', '2027-06-01T00:00', 'Asia/Kathmandu', '2027-05-31T18:15Z'],
];

for (const [description, localTime, timeZone, expectedInstant] of CONVERSION_CASES) {
  test(`getInstant returns ${expectedInstant} for ${description} in ${timeZone}`, () => {
    assert.equal(getInstant(localTime, timeZone), Date.parse(expectedInstant));
  });
}

test('getLocalTime changes offset at the exact transition instant', () => {
  assert.equal(getLocalTime(Date.parse('2027-03-28T00:59Z'), 'Europe/London'), '2027-03-28T00:59');
  assert.equal(getLocalTime(Date.parse('2027-03-28T01:00Z'), 'Europe/London'), '2027-03-28T02:00');
});

test('getLocalTime follows a daylight-saving period that lasted less than a week', () => {
  const getHour = (day) => getLocalTime(Date.parse(`2000-10-${day}T12:00Z`), 'America/Recife').slice(11, 13);
  assert.deepEqual(['07', '08', '11', '14', '15'].map(getHour), ['09', '10', '10', '10', '09']);
});

test('getNextMidnightInstant returns 01:00 when the time zone skips midnight', () => {
  const instant = getNextMidnightInstant(Date.parse('2024-09-07T15:00Z'), 'America/Santiago');
  assert.equal(getLocalTime(instant, 'America/Santiago'), '2024-09-08T01:00');
});

test('isValidTimeZone returns false for unknown names and bare offsets', () => {
  const names = ['UTC', 'Asia/Kolkata', 'Mars/Base+01', '+01:00', 'Europe_London', 'constructor', '', null];
  assert.deepEqual(names.filter(isValidTimeZone), ['UTC', 'Asia/Kolkata']);
});

test('resolveSystemTimeZone replaces only an unknown name, by a zone with the offsets of the system', () => {
  process.env.TZ = 'Asia/Kathmandu';
  assert.equal(resolveSystemTimeZone('Europe/Madrid'), 'Europe/Madrid');
  for (const name of ['GMT+05:45', null])
    assert.equal(getLocalTime(Date.parse('2027-01-15T12:00Z'), resolveSystemTimeZone(name)), '2027-01-15T17:45');
});
