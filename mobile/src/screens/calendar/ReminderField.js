import { useTranslation } from 'react-i18next';
import ChipField from '../../components/forms/ChipField.js';
import { describeReminder } from './describeEvents.js';

const TIMED_REMINDER_MINUTES = [0, 10, 30, 60, 1440];
const ALL_DAY_REMINDER_MINUTES = [0, 1440, 2880, 10_080];

/** `value` is an event's reminderMinutes, or null for no reminder. */
export default function ReminderField({ allDay, value, ...fieldProps }) {
  const { t } = useTranslation();
  const minuteCounts = new Set([null, ...(allDay ? ALL_DAY_REMINDER_MINUTES : TIMED_REMINDER_MINUTES), value]);
  const options = [...minuteCounts].map((minutes) => ({ value: minutes, label: describeReminder(minutes, allDay) }));
  return <ChipField label={t('calendar.reminder')} options={options} value={value} {...fieldProps} />;
}
