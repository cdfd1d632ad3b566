import { convertUntilToIso, parseRuleParts } from '../calendar/index.js';

/** Returns the jCal RRULE property. ical.js does not escape its parts, so other characters are removed. */
export function buildRuleProperty(rrule) {
  const parts = Object.entries(parseRuleParts(rrule.replace(/[^\w=;,+-]/g, '')));
  const entries = parts.map(([name, value]) => [
    name.toLowerCase(),
    name === 'UNTIL' ? convertUntilToIso(value) : value,
  ]);
  return ['rrule', {}, 'recur', Object.fromEntries(entries)];
}
