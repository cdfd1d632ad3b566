import ICAL from 'ical.js';
import { normalizeLine, removeIndentation, unfoldLines } from './contentLines.js';
import { checkEventCount, IcsFileError } from './IcsFileError.js';

// ICAL.parse rejects a whole file for one bad line, so ical.js parses each line here on its own.

const TOP_LEVEL_NAMES = new Set(['VEVENT', 'VTODO', 'VJOURNAL', 'VFREEBUSY', 'VTIMEZONE']);
const BOUNDARY_PATTERN = /^(BEGIN|END):\s*([\w-]+)$/i;
const PROPERTY_PATTERN = /^[\w.-]+[:;]/;
const USED_PROPERTY_PATTERN =
  /^(UID|SEQUENCE|DTSTAMP|STATUS|SUMMARY|LOCATION|DESCRIPTION|DTSTART|DTEND|DURATION|RRULE|EXRULE|RDATE|EXDATE|RECURRENCE-ID|ACTION|TRIGGER|TZID|TZOFFSETFROM|TZOFFSETTO|X-MICROSOFT-CDO-ALLDAYEVENT)[:;]/i;

/** Unescapes text and leaves other values as written, since files often omit or misstate their VALUE parameter. */
const DESIGN_SET = { ...ICAL.design.icalendar, value: { text: ICAL.design.icalendar.value.text } };

export const getProperties = (component, name) => component.properties.filter((property) => property.name === name);
export const getProperty = (component, name) => component.properties.find((property) => property.name === name);
export const getText = (component, name) => getProperty(component, name)?.values[0].trim() ?? '';
export const getKeyword = (component, name) => getText(component, name).toUpperCase();

function checkText(text) {
  if (text.includes('B\0E\0G\0I\0N'))
    throw new IcsFileError('calendar-file-encoding', 'Expected UTF-8 text, got UTF-16');
  checkEventCount(text.match(/^BEGIN:VEVENT/gim)?.length ?? 0);
}

/**
 * Splits a file into its top-level components `{ name, lineNumber, calendarIndex, lines, children }`. If the file ends
 * early, truncatedLineNumber is its last line and the component that was cut has isIncomplete. isCancellation
 * marks the components of a calendar with METHOD:CANCEL.
 */
export function splitComponents(fileText) {
  const text = removeIndentation(fileText);
  checkText(text);
  const lines = unfoldLines(text.replace(/^(END:VCALENDAR)(?=\uFEFF?BEGIN:)/gim, '$1\n'));
  const components = [];
  let openComponents = [];
  let calendarIndex = 0;
  let isCalendarOpen = false;
  let isCancellation = false;
  for (const { text: line, lineNumber } of lines) {
    const [keyword, name] =
      BOUNDARY_PATTERN.exec(line.trim())
        ?.slice(1)
        .map((part) => part.toUpperCase()) ?? [];
    if (!keyword) {
      if (openComponents.length > 0) openComponents.at(-1).lines.push(line);
      else isCancellation ||= /^METHOD:\s*CANCEL/i.test(line);
    } else if (name === 'VCALENDAR') {
      openComponents = [];
      isCancellation = false;
      isCalendarOpen = keyword === 'BEGIN';
      if (isCalendarOpen) calendarIndex++;
    } else if (keyword === 'END') {
      openComponents.length = TOP_LEVEL_NAMES.has(name)
        ? 0
        : Math.min(openComponents.length, Math.max(1, openComponents.length - 1));
    } else {
      const component = { name, lineNumber, calendarIndex, isCancellation, lines: [], children: [] };
      if (TOP_LEVEL_NAMES.has(name)) openComponents = [];
      (openComponents.at(-1)?.children ?? components).push(component);
      openComponents.push(component);
    }
  }
  if (calendarIndex === 0 && !components.some(({ name }) => name === 'VEVENT')) {
    throw new IcsFileError('calendar-file-invalid', 'Expected an iCalendar file, found no BEGIN:VCALENDAR line');
  }
  if (openComponents.length > 0) openComponents[0].isIncomplete = true;
  return { components, truncatedLineNumber: isCalendarOpen ? lines.at(-1).lineNumber : null };
}

/** Adds the component's `properties`, each `{ name, params, type, values }`, and whether a line could not be parsed. */
export function parseProperties(component) {
  const properties = [];
  let hasMalformedLine = false;
  for (const line of component.lines) {
    hasMalformedLine ||= !PROPERTY_PATTERN.test(line);
    if (!USED_PROPERTY_PATTERN.test(line)) continue;
    try {
      const [name, params, type, ...values] = ICAL.parse.property(normalizeLine(line), DESIGN_SET);
      properties.push({ name, params, type, values });
    } catch {
      hasMalformedLine = true;
    }
  }
  return { properties, hasMalformedLine, ...component };
}
