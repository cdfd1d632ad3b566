import { compileRecurrence, formatRuleParts, formatRuleUntil, parseRuleParts } from '../calendar/index.js';
import { LIMITS } from '../limits/index.js';
import { getProperties, getText } from './components.js';
import { getAllDayDate, parseTimeValue } from './timeValues.js';

const SUB_DAILY_FREQUENCIES = ['HOURLY', 'MINUTELY', 'SECONDLY'];
const TIME_PART_NAMES = ['BYHOUR', 'BYMINUTE', 'BYSECOND'];

/** Removes text escapes, a repeated property name and the leading zeros of numbers. */
function parseLooseRule(text) {
  return parseRuleParts(text.replace(/^RRULE:|\\/gi, '').replace(/([=,][+-]?)0+(?=[1-9]\d?(\D|$))/g, '$1'));
}

export function isRuleTooFrequent(component) {
  const parts = parseLooseRule(getText(component, 'rrule'));
  return SUB_DAILY_FREQUENCIES.includes(parts.FREQ) || TIME_PART_NAMES.some((name) => parts[name]?.includes(','));
}

function normalizeUntil(text, event, component) {
  const value = parseTimeValue(text);
  if (!value) return text;
  if (!event.allDay && value.time) {
    const time = new Date(Date.parse(`${value.date}T${value.time}Z`) - value.offsetMs).toISOString();
    return time.replace(/[-:]|\.000Z/g, '') + (value.offsetMs === null ? '' : 'Z');
  }
  const isFromExchange = getText(component, 'x-microsoft-cdo-alldayevent') !== '';
  return formatRuleUntil(isFromExchange ? getAllDayDate(value) : value.date, event);
}

/** Returns the rrule for the value of an RRULE or EXRULE, or null if it is invalid. */
function convertRule(text, { component, event, start, addWarning }) {
  const { BYHOUR, BYMINUTE, BYSECOND, ...parts } = parseLooseRule(text);
  // Some exporters write 0 or -1 for a part that is not set.
  for (const name of ['COUNT', 'INTERVAL']) if (Number(parts[name]) <= 0) delete parts[name];
  parts.UNTIL &&= normalizeUntil(parts.UNTIL, event, component);
  const rrule = formatRuleParts(parts);
  if (rrule.length > LIMITS.recurrenceRuleLength || !compileRecurrence({ ...event, rrule })) return null;
  const hasOtherTime =
    !event.allDay &&
    [BYHOUR, BYMINUTE, BYSECOND].some(
      (value, index) => value && Number(value) !== Number(start.time.split(':')[index]),
    );
  if (hasOtherTime) addWarning(component, 'partial-repeat');
  return rrule;
}

/**
 * Returns the distinct `rules` and `exclusionRules` of a VEVENT whose other fields are `event`, with null for each
 * invalid one.
 */
export function readRules(component, { event, start }, { addWarning }) {
  const [rules, exclusionRules] = ['rrule', 'exrule'].map((name) =>
    [...new Set(getProperties(component, name).map(({ values }) => values[0].trim()))]
      .filter(Boolean)
      .map((text) => convertRule(text, { component, event, start, addWarning })),
  );
  return { rules, exclusionRules };
}
