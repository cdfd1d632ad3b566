import { parseChoreRule } from '@porchlight/common/chores';
import { formatDate } from '../../i18n/formatDates.js';
import { i18n } from '../../i18n/index.js';
import { listWeekdays } from '../calendar/describeRepeats.js';

const SAMPLE_DATE = '2024-01-01';
const NAMED_WEEKDAY_KEYS = { '0123456': 'chores.everyDay', 12345: 'chores.onWeekdays', '06': 'chores.atWeekends' };

/** Returns ChipField options for the days of the week, in the device's order. */
export function getWeekdayOptions() {
  return listWeekdays(SAMPLE_DATE).map(({ index, date }) => ({
    value: index,
    label: formatDate(date, 'shortWeekday'),
    'aria-label': formatDate(date, 'weekday'),
  }));
}

export function describeWeekdays(weekdays) {
  const key = NAMED_WEEKDAY_KEYS[[...weekdays].sort().join('')];
  if (key) return i18n.t(key);
  return getWeekdayOptions()
    .filter(({ value }) => weekdays.includes(value))
    .map(({ label }) => label)
    .join(', ');
}

export function describeChoreRule(rrule) {
  const { frequency, weekdays } = parseChoreRule(rrule);
  return frequency === 'weekly' && weekdays.length > 1
    ? describeWeekdays(weekdays)
    : i18n.t(`chores.frequency.${frequency}`);
}
