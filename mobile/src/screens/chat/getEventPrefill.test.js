import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getEventPrefill } from './getEventPrefill.js';

// Thursday 7 January in the time zone below.
const createdAt = Date.parse('2027-01-08T02:00Z');
const getPrefill = (text) =>
  getEventPrefill({ text, createdAt }, { languageTag: 'en-US', timeZone: 'America/Chicago' });

const CASES = [
  ['Bake sale Oct 4 3pm', 'Bake sale', '2027-10-04', '15:00'],
  ['Dentist tomorrow at 4pm', 'Dentist', '2027-01-08', '16:00'],
  ['Swimming on Monday', 'Swimming', '2027-01-11', undefined],
  ['Concert Friday 22 January 7pm', 'Concert', '2027-01-22', '19:00'],
  ['Cena el sábado a las 20:00', 'Cena', '2027-01-09', '20:00'],
  ['Paseo por la mañana', 'Paseo por la mañana', undefined, undefined],
];

for (const [text, ...expectedValues] of CASES) {
  test(`reads the title, date and time of "${text}"`, () => {
    const { title, date, time } = getPrefill(text);
    assert.deepEqual([title, date, time], expectedValues);
  });
}

test('shortens a long message to a title and keeps all of it in the note', () => {
  const text = 'word '.repeat(100).trim();
  const { title, note } = getPrefill(text);
  assert.deepEqual([title.length, note], [120, text]);
});
