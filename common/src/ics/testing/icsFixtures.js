import { describeOccurrences, NEW_YORK } from '../../calendar/testing/calendarFixtures.js';
import { parseIcsFile } from '../index.js';

/** In `content`, `|` separates lines. */
export function buildComponent(name, content) {
  return `BEGIN:${name}|${content}|END:${name}`.replaceAll('|', '\r\n');
}

export const buildVevent = (content) => buildComponent('VEVENT', content);
export const buildCalendar = (...components) =>
  `${buildComponent('VCALENDAR', ['VERSION:2.0', ...components].join('|'))}\r\n`;

/** Parses on a device in New York, and adds the warnings' `codes` and the `occurrences` of 2027 in UTC. */
export function readCalendar(text) {
  const { events, warnings } = parseIcsFile(text, { timeZone: NEW_YORK });
  const occurrences = describeOccurrences(events, { timeZone: 'UTC' }).map((description) => description.slice(5));
  return { events, warnings, codes: warnings.map(({ code }) => code), occurrences };
}

export const readVevents = (...contents) => readCalendar(buildCalendar(...contents.map(buildVevent)));
