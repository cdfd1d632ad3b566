import assert from 'node:assert/strict';
import { test } from 'node:test';
import { testInEachTimeZone } from '../calendar/testing/calendarFixtures.js';
import { buildCalendar, buildComponent, buildVevent, readCalendar } from './testing/icsFixtures.js';

/** Returns the UTC times of noon in January and in July in a zone, followed by the warning codes. */
function readNoons(zoneId, ...definitions) {
  const event = buildVevent(`DTSTART;TZID=${zoneId}:20270115T120000|RRULE:FREQ=MONTHLY;INTERVAL=6`);
  const { occurrences, codes } = readCalendar(buildCalendar(event, ...definitions));
  return [...occurrences.map((description) => description.slice(6, 11)), ...codes].join(' ');
}

function defineZone(zoneId, [standardOffset, standardRule], [daylightOffset, daylightRule]) {
  const buildObservance = (name, from, to, rule) =>
    buildComponent(name, `DTSTART:16010101T020000|TZOFFSETFROM:${from}|TZOFFSETTO:${to}|RRULE:FREQ=YEARLY;${rule}`);
  const observances = [
    buildObservance('STANDARD', daylightOffset, standardOffset, standardRule),
    buildObservance('DAYLIGHT', standardOffset, daylightOffset, daylightRule),
  ];
  return buildComponent('VTIMEZONE', [`TZID:${zoneId}`, ...observances].join('|'));
}

testInEachTimeZone('resolves a zone by its name when the file does not define it', () => {
  const berlinNames = [
    'Europe/Berlin',
    'W. Europe Standard Time',
    '/mozilla.org/20050126_1/Europe/Berlin',
    '"(UTC+01:00) Amsterdam, Berlin, Bern"',
    '(UTC+01:00) Berlin',
  ];
  for (const name of berlinNames) assert.equal(readNoons(name), '11:00 10:00', name);
  for (const name of [
    'US/Pacific',
    'Pacific Standard Time',
    'Pacific Daylight Time',
    '"(UTC-08:00) Pacific Time (US & Canada)"',
    'PST8PDT',
    'PST',
  ]) {
    assert.equal(readNoons(name), '20:00 19:00', name);
  }
  assert.equal(readNoons('GMT+0200'), '10:00 10:00');
  assert.equal(readNoons('GMT+05:30'), '06:30 06:30');
  assert.equal(readNoons('"(UTC+05:30) Chennai, Kolkata, Mumbai, New Delhi"'), '06:30 06:30');
  assert.equal(readNoons('"(UTC-07:00) Arizona"'), '19:00 19:00');
  assert.equal(readNoons('GMT'), '12:00 12:00');
  assert.equal(readNoons('tzone://Microsoft/Utc'), '12:00 12:00');
});

test("uses the device's zone for an unknown name, with a warning", () => {
  assert.equal(readNoons('Mars/Olympus'), '17:00 16:00 unknown-time-zone');
});

testInEachTimeZone('follows the daylight saving of a custom VTIMEZONE in either hemisphere', () => {
  assert.equal(
    readNoons('Own', defineZone('Own', ['+0100', 'BYMONTH=10;BYDAY=-1SU'], ['+0200', 'BYMONTH=3;BYDAY=-1SU'])),
    '11:00 10:00',
  );
  assert.equal(
    readNoons('Own', defineZone('Own', ['+0930', 'BYMONTH=4;BYDAY=1SU'], ['+1030', 'BYMONTH=10;BYDAY=1SU'])),
    '01:30 02:30',
  );
});

test('warns of a repeat in a custom zone that no real zone matches, and reads a single event exactly', () => {
  const definition = defineZone('Own', ['+0100', 'BYMONTH=9;BYDAY=1SU'], ['+0200', 'BYMONTH=3;BYDAY=-1SU']);
  assert.equal(readNoons('Own', definition), '11:00 10:00 approximate-time-zone');
  const { occurrences, codes } = readCalendar(
    buildCalendar(definition, buildVevent('SUMMARY:A|DTSTART;TZID=Own:20270920T120000')),
  );
  assert.deepEqual([occurrences, codes], [['09-20T11:00 A'], []]);
});

test('follows a VTIMEZONE that is named GMT and has summer time', () => {
  const definition = defineZone('GMT', ['+0000', 'BYMONTH=10;BYDAY=-1SU'], ['+0100', 'BYMONTH=3;BYDAY=-1SU']);
  assert.equal(readNoons('GMT', definition), '12:00 11:00');
});
