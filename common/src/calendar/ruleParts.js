/** Splits an RRULE value into `{ FREQ: 'WEEKLY', BYDAY: 'MO,WE', … }`. */
export function parseRuleParts(rrule) {
  const entries = rrule
    .toUpperCase()
    .replace(/\s/g, '')
    .split(';')
    .map((part) => part.split('='));
  return Object.fromEntries(entries.filter(([, value]) => value));
}

export function formatRuleParts(parts) {
  return Object.entries(parts)
    .filter(([, value]) => value)
    .map(([name, value]) => `${name}=${value}`)
    .join(';');
}

export function replaceRuleEnd(rrule, { COUNT, UNTIL }) {
  return formatRuleParts({ ...parseRuleParts(rrule), COUNT, UNTIL });
}
