import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { testInEachTimeZone } from '../calendar/testing/calendarFixtures.js';
import { eventDefinition, parseDocument } from '../collections/index.js';
import { LIMITS } from '../limits/index.js';
import { decodeIcsBytes } from './index.js';
import { buildCalendar, buildComponent, buildVevent, readCalendar, readVevents } from './testing/icsFixtures.js';

const SWIM = 'UID:swim|SUMMARY:Swim|DTSTART:20270301T170000Z';

test('reads the same event with any line ends, a byte-order mark, blank lines or lower-case names', () => {
  const text = buildCalendar(
    buildVevent(`${SWIM}|LOCATION:Pool\\, lane 2|DESCRIPTION:Bring a\\ntow| el; and a|\t cap`),
  );
  const { events } = readCalendar(text);
  assert.deepEqual([events[0].location, events[0].note], ['Pool, lane 2', 'Bring a\ntowel; and a cap']);
  const variants = [
    ...['\n', '\r', '\r\r\n'].map((lineEnd) => text.replaceAll('\r\n', lineEnd)),
    `\uFEFF${text}`,
    text.trimEnd(),
    text.replace('SUMMARY:Swim', 'SUMMARY: Swim\0'),
    text.replace(/^[A-Z]+:(V[A-Z]+)?/gm, (name) => name.toLowerCase()),
  ];
  for (const variant of variants) assert.deepEqual(readCalendar(variant), readCalendar(text));
});

test('joins a character that a fold splits, and names UTF-16 and Latin-1 as the cause', () => {
  const text = buildCalendar(buildVevent('UID:a|DTSTART:20270301|SUMMARY:Café'));
  const bytes = Buffer.from(text);
  const splitIndex = bytes.indexOf('é') + 1;
  const foldedBytes = Buffer.concat([bytes.subarray(0, splitIndex), Buffer.from('\r\n '), bytes.subarray(splitIndex)]);
  assert.equal(decodeIcsBytes(foldedBytes), text);
  assert.throws(() => readCalendar(decodeIcsBytes(Buffer.from(`\uFEFF${text}`, 'utf16le'))), {
    errorCode: 'calendar-file-encoding',
  });
  assert.deepEqual(readCalendar(decodeIcsBytes(Buffer.from(text, 'latin1'))).codes, ['invalid-characters']);
});

testInEachTimeZone('reads each way of writing a start and an end', () => {
  const cases = [
    ['DTSTART;VALUE=DATE:20270301|DTEND;VALUE=DATE:20270304', '2027-03-01/2027-03-03'],
    ['DTSTART:20270301|DTEND:20270301', '2027-03-01/2027-03-01'],
    ['DTSTART;VALUE=DATE:20270301', '2027-03-01/2027-03-01'],
    ['DTSTART;VALUE=DATE:20270301|DURATION:P1W', '2027-03-01/2027-03-07'],
    [
      'DTSTART;TZID=Asia/Tokyo:20270301T000000|DTEND;TZID=Asia/Tokyo:20270302T000000|X-MICROSOFT-CDO-ALLDAYEVENT:TRUE',
      '2027-03-01/2027-03-01',
    ],
    ['DTSTART:20270301T170000', '2027-03-01T22:00/2027-03-01T22:00'],
    ['DTSTART:20270313T120000|DURATION:P1DT30M', '2027-03-13T17:00/2027-03-14T16:30'],
    ['DTSTART:2027-03-01T17:00:00+01:00|DTEND:20270301T240000Z', '2027-03-01T16:00/2027-03-02T00:00'],
    [
      'DTSTART;TZID=Europe/London:20270301T100000|DTEND;TZID=America/Chicago:20270301T130000',
      '2027-03-01T10:00/2027-03-01T19:00',
    ],
  ];
  for (const [content, expectedRange] of cases) {
    const { events, codes } = readVevents(content);
    assert.deepEqual([`${events[0].start.slice(0, 16)}/${events[0].end.slice(0, 16)}`, codes], [expectedRange, []]);
  }
});

test('imports the valid events and lists each other item with its title, line and cause', () => {
  const { occurrences, warnings } = readCalendar(
    buildCalendar(
      buildVevent('SUMMARY:A|DTSTART:20270230'),
      buildVevent('SUMMARY:B|UID:b'),
      buildComponent('VTODO', 'SUMMARY:C|DUE:20270301'),
      buildVevent('SUMMARY:D|DTSTART:20270301T100000Z|RRULE:FREQ=HOURLY'),
      buildVevent('SUMMARY:E|DTSTART:20270301|STATUS:CANCELLED'),
      buildVevent('SUMMARY:F|DTSTART:20270301|RRULE:FREQ=DAILY;UNTIL=20270228'),
      buildVevent('SUMMARY:G|DTSTART:20270301|DURATION:P99999999999W'),
      buildVevent(SWIM),
    ),
  );
  assert.deepEqual(occurrences, ['03-01T17:00 Swim']);
  assert.deepEqual(
    warnings
      .filter(({ isSkipped }) => isSkipped)
      .map(({ title, lineNumber, code }) => `${title}:${lineNumber} ${code}`),
    [
      'A:3 invalid-start',
      'B:7 invalid-start',
      'C:11 not-an-event',
      'D:15 repeat-too-frequent',
      'E:20 cancelled',
      'F:25 repeat-empty',
      'G:30 out-of-range',
    ],
  );
});

test('keeps an event that has one invalid property, with a warning code for that property', () => {
  const cases = [
    ['DTEND:20270301T160000Z', 'invalid-end'],
    ['DURATION:soon', 'invalid-end'],
    ['RRULE:FREQ=WEEKLY;BYDAY=XX', 'invalid-repeat'],
    ['RRULE:FREQ=DAILY;COUNT=1|EXDATE:tomorrow', 'partial-repeat'],
    ['a line that was never folded', 'malformed-line'],
  ];
  for (const [content, expectedCode] of cases) {
    const { occurrences, codes } = readVevents(`${SWIM}|${content}`);
    assert.deepEqual([occurrences, codes], [['03-01T17:00 Swim'], [expectedCode]]);
  }
});

test('keeps an over-long title in the note, and splits no surrogate pair', () => {
  const title = '🏊'.repeat(100);
  const { events, codes } = readVevents(
    `DTSTART:20270301|SUMMARY:${title}|DESCRIPTION:Note`,
    `${SWIM}|DESCRIPTION:${'x'.repeat(5000)}`,
  );
  assert.deepEqual([events[0].title, events[0].note], [`${'🏊'.repeat(59)}…`, `${title}\n\nNote`]);
  assert.equal(events[1].note.length, LIMITS.longTextLength);
  assert.deepEqual(codes, ['text-moved-to-note', 'note-shortened']);
});

test("reads an alarm as the reminder without taking the alarm's text", () => {
  const readEvent = (content, trigger) =>
    readVevents(`${content}|${buildComponent('VALARM', `DESCRIPTION:Alarm|TRIGGER${trigger}`)}`).events[0];
  assert.equal(readEvent(SWIM, ':-PT15M').note, null);
  assert.equal(readEvent(SWIM, ':-PT15M').reminderMinutes, 15);
  assert.equal(readEvent(SWIM, ';VALUE=DATE-TIME:20270301T160000Z').reminderMinutes, 60);
  assert.equal(readEvent(SWIM, ';VALUE=DATE-TIME:19760401T005545Z').reminderMinutes, null);
  assert.equal(readEvent('DTSTART:20270301', ':-PT15H').reminderMinutes, 1440);
  assert.equal(readEvent('DTSTART:20270301', ':PT9H').reminderMinutes, 0);
});

test('keeps the highest SEQUENCE of a UID, and every distinct event that shares or lacks one', () => {
  assert.deepEqual(readVevents('UID:swim|SEQUENCE:2|SUMMARY:New|DTSTART:20270302', SWIM).occurrences, ['03-02 New']);
  assert.deepEqual(readVevents(SWIM, SWIM, 'UID:swim|SUMMARY:Gala|DTSTART:20270302').occurrences, [
    '03-01T17:00 Swim',
    '03-02 Gala',
  ]);
  assert.deepEqual(readVevents('DTSTART:20270301', 'DTSTART:20270302').occurrences, [
    '03-01 (No title)',
    '03-02 (No title)',
  ]);
});

test('reads several calendars in one file, and an event without its END line', () => {
  const [swimText, galaText] = [SWIM, 'UID:gala|SUMMARY:Gala|DTSTART:20270302'].map(buildVevent);
  const expectedOccurrences = ['03-01T17:00 Swim', '03-02 Gala'];
  assert.deepEqual(
    readCalendar(`${buildCalendar(swimText).trim()}\uFEFF${buildCalendar(galaText)}`).occurrences,
    expectedOccurrences,
  );
  assert.deepEqual(
    readCalendar(buildCalendar(swimText.replace('END:VEVENT', ''), galaText)).occurrences,
    expectedOccurrences,
  );
});

test('reports a truncated file and omits the incomplete event', () => {
  const text = buildCalendar(buildVevent(SWIM), buildVevent('SUMMARY:Gala|DTSTART:20270302|RRULE:FREQ=DAILY;COUNT=2'));
  const { occurrences, codes } = readCalendar(text.slice(0, text.indexOf(';COUNT')));
  assert.deepEqual([occurrences, codes], [['03-01T17:00 Swim'], ['incomplete-event', 'file-truncated']]);
});

test('rejects a file that is not a calendar or exceeds a limit', () => {
  for (const text of ['', '<html>Sign in</html>', 'BEGIN:VCARD\nEND:VCARD']) {
    assert.throws(() => readCalendar(text), { errorCode: 'calendar-file-invalid' });
  }
  assert.throws(() => readCalendar('x'.repeat(LIMITS.calendarFileSizeBytes + 1)), { params: { limit: 10 } });
  assert.throws(() => readCalendar('BEGIN:VEVENT\n'.repeat(LIMITS.eventsPerCalendarFile + 1)), {
    params: { limit: 20_000 },
  });
  assert.throws(() => readVevents(`${SWIM}|RDATE:${'20270301,'.repeat(LIMITS.eventsPerCalendarFile)}`), {
    params: { limit: 20_000 },
  });
});

test('gives only valid documents when any part of an event or a time zone is corrupted', () => {
  const body = [
    buildComponent(
      'VTIMEZONE',
      `TZID:Own|${buildComponent('STANDARD', 'DTSTART:19701025T030000|TZOFFSETTO:+0100|RRULE:FREQ=YEARLY;BYMONTH=10;BYDAY=-1SU')}`,
    ),
    buildVevent(
      'UID:a|SUMMARY:A|DTSTART;TZID=Own:20270301T170000|DURATION:PT1H|RRULE:FREQ=WEEKLY;UNTIL=20270601T000000Z|EXDATE:20270308|RDATE:20270310T100000Z/PT1H',
    ),
    buildVevent(
      'UID:a|RECURRENCE-ID;RANGE=THISANDFUTURE:20270315T160000Z|DTSTART:20270316T160000Z|DTEND:20270316T170000Z',
    ),
  ].join('\r\n');
  const property = fc.property(
    fc.nat(body.length),
    fc.nat(12),
    fc.constantFrom('', '9', '0000', '\n', ';', ':', '"', '=', ',', '-'),
    (index, length, insertion) => {
      const { events } = readCalendar(
        buildCalendar(body.slice(0, index) + insertion + body.slice(index + length), buildVevent(SWIM)),
      );
      assert.ok(events.some(({ title }) => title === 'Swim'));
      for (const event of events) assert.notEqual(parseDocument(eventDefinition, event), null);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 200 });
});
