import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildEvent } from '../calendar/testing/calendarFixtures.js';
import { formatIcsFile } from './index.js';
import { buildCalendar, buildVevent, readCalendar, readVevents } from './testing/icsFixtures.js';

const SWIM = 'UID:swim|SUMMARY:Swim|DTSTART:20270301T170000Z';

test('reads a file whose template indents its lines', () => {
  const text = buildCalendar(buildVevent(`${SWIM}|DESCRIPTION:Bring a tow| el`));
  assert.deepEqual(readCalendar(text.replace(/\n(?=[A-Z])/g, '\n\t  ')), readCalendar(text));
});

test('decodes quoted-printable text, and escapes that RFC 5545 does not define', () => {
  const { events, codes } = readVevents(
    'DTSTART:20270301|SUMMARY;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:Caf=C3=|=A9 night|DESCRIPTION;ENCODING=QUOTED-PRINTABLE:1+1=| 3D2=0D=0ABye|LOCATION:The \\"Barn\\"\\: C\\\\:=41',
  );
  const [{ title, note, location }] = events;
  assert.deepEqual([title, note, location, codes], ['Café night', '1+1=2\nBye', 'The "Barn": C\\:=41', []]);
});

test("converts Google's HTML notes to text, but not plain text or a note that Porchlight exported", () => {
  const html = '<b>Kit</b> &amp; lunch<br><a href="https://example.org/?a=1&amp;b=2">Map</a><ul><li>Cap</li></ul>';
  const readNote = (text) => readVevents(`${SWIM}|DESCRIPTION:${text}`).events[0].note;
  assert.equal(readNote(html), 'Kit & lunch\nMap (https://example.org/?a=1&b=2)\n• Cap');
  assert.equal(readNote('Ann <a@example.org> if age <a year> &lt;'), 'Ann <a@example.org> if age <a year> &lt;');
  const note = `${html} \\" \\:`;
  const text = formatIcsFile([buildEvent({ start: '2027-03-01', note })], { calendarName: 'Home', now: 0 });
  assert.equal(readCalendar(text).events[0].note, note);
});

test('reads an all-day event that is written with times', () => {
  const contents = [
    'DTSTART;VALUE=DATE:20270301T000000|DTEND;VALUE=DATE:20270303T000000',
    'DTSTART;VALUE=DATE:20270301T000000Z|DTEND;VALUE=DATE:20270302T235959Z',
    'DTSTART:20270301T050000Z|DTEND:20270303T050000Z|X-MICROSOFT-CDO-ALLDAYEVENT:TRUE',
    'DTSTART:20270228T230000Z|DTEND:20270302T230000Z|X-MICROSOFT-CDO-ALLDAYEVENT:TRUE',
  ];
  for (const content of contents) {
    const [{ start, end }] = readVevents(content).events;
    assert.deepEqual([start, end], ['2027-03-01', '2027-03-02'], content);
  }
});

test('finds the zone among loosely written parameters, and accepts a leap second', () => {
  const spellings = [
    '; TZID=Europe/Berlin:20270301T180000',
    ';VALUE=DATE-TIME;TZID=(UTC+01:00) Amsterdam, Berlin:20270301T180000',
    ';TZID=(UTC+01:00) Amsterdam, Berlin;VALUE=DATE-TIME:20270301T180000',
    ':20270301T170060Z',
  ];
  for (const spelling of spellings) {
    assert.deepEqual(readVevents(`SUMMARY:A|DTSTART${spelling}`).occurrences, ['03-01T17:00 A'], spelling);
  }
});

test('reads a rule with a repeated name, a padded ordinal or any spelling of UNTIL', () => {
  const rules = [
    'RRULE:FREQ=MONTHLY;BYDAY=1MO;COUNT=2',
    'FREQ=MONTHLY;BYDAY=+01MO;COUNT=2',
    'FREQ=MONTHLY;BYDAY=MO;BYSETPOS=01;COUNT=2',
    ...['20270405T1700', '2027-04-05T18:00:00+01:00', '20270405T240000Z', '2027-05-03T17:30:00+01:00'].map(
      (until) => `FREQ=MONTHLY;BYDAY=1MO;UNTIL=${until}`,
    ),
  ];
  for (const rule of rules) {
    const { occurrences, codes } = readVevents(`${SWIM}|RRULE:${rule}`);
    assert.deepEqual([occurrences, codes], [['03-01T17:00 Swim', '04-05T17:00 Swim'], []], rule);
  }
});

test('keeps the later DTSTAMP of two revisions with one SEQUENCE, and lists the superseded event', () => {
  const { occurrences, warnings } = readVevents(
    `${SWIM}|DTSTAMP:20270201T000000Z|RRULE:FREQ=DAILY;COUNT=2`,
    'UID:swim|SUMMARY:Old|DTSTAMP:20270101T000000Z|DTSTART:20270301T170000Z',
    'UID:swim|DTSTAMP:20270201T000000Z|RECURRENCE-ID:20270302T170000Z|DTSTART:20270303T090000Z',
    'UID:swim|DTSTAMP:20270101T000000Z|RECURRENCE-ID:20270302T170000Z|DTSTART:20270304T090000Z',
  );
  assert.deepEqual(occurrences, ['03-01T17:00 Swim', '03-03T09:00 Swim']);
  assert.deepEqual(
    warnings.map(({ title, code, isSkipped }) => [title, code, isSkipped]),
    [['Old', 'superseded', true]],
  );
});

test('reads the events of a METHOD:CANCEL calendar as cancelled', () => {
  const { occurrences, codes } = readCalendar(
    buildCalendar('METHOD:CANCEL', buildVevent(SWIM)) + buildCalendar(buildVevent('SUMMARY:A|DTSTART:20270301')),
  );
  assert.deepEqual([occurrences, codes], [['03-01 A'], ['cancelled']]);
});
