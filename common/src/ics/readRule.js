import { compileRecurrence, formatRuleParts, formatRuleUntil, parseRuleParts } from '../calendar/index.js';
import { LIMITS } from '../limits/index.js';
import { addDaysToDate } from '../time/index.js';
import { getProperties, getText } from './components.js';
import { parseTimeValue } from './timeValues.js';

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

/** Exchange names a day of an all-day series by its local midnight in UTC, which east of Greenwich is the day before. */
export function getAllDayDate({ date, time, offsetMs }) {
  const isEasternMidnight = offsetMs === 0 && time >= '11' && /:[03]0:00$/.test(time);
  return isEasternMidnight ? addDaysToDate(date, 1) : date;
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

/** Returns the rrule of a VEVENT whose other fields are `event`, or null if it has none or an invalid one. */
export function readRule(component, { event, start }, { addWarning }) {
  const ruleTexts = [...new Set(getProperties(component, 'rrule').map(({ values }) => values[0].trim()))].filter(
    Boolean,
  );
  if (ruleTexts.length === 0) return null;
  const { BYHOUR, BYMINUTE, BYSECOND, ...parts } = parseLooseRule(ruleTexts[0]);
  // Some exporters write 0 or -1 for a part that is not set.
  for (const name of ['COUNT', 'INTERVAL']) if (Number(parts[name]) <= 0) delete parts[name];
  parts.UNTIL &&= normalizeUntil(parts.UNTIL, event, component);
  const rrule = formatRuleParts(parts);
  if (rrule.length > LIMITS.recurrenceRuleLength || !compileRecurrence({ ...event, rrule })) {
    addWarning(component, 'invalid-repeat');
    return null;
  }
  const hasOtherTime =
    !event.allDay &&
    [BYHOUR, BYMINUTE, BYSECOND].some(
      (value, index) => value && Number(value) !== Number(start.time.split(':')[index]),
    );
  if (ruleTexts.length > 1 || hasOtherTime || getText(component, 'exrule')) addWarning(component, 'partial-repeat');
  return rrule;
}
