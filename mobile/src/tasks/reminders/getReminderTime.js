import { getEventRecipientIds } from '@porchlight/common/calendar';
import { DAY_MS, MINUTE_MS } from '@porchlight/common/limits';
import { addDaysToDate, getInstant } from '@porchlight/common/time';

const ALL_DAY_REMINDER_TIME = '09:00';

/**
 * Returns the instant at which userId is reminded of an occurrence, or null if they are not. For an all-day event, a
 * lead of whole days means the morning of that day, not its midnight.
 */
export function getReminderTime({ event, allDay, start, startMs }, { userId, memberships, timeZone }) {
  if (event.reminderMinutes === null || !getEventRecipientIds(event, memberships).includes(userId)) return null;
  const leadMs = event.reminderMinutes * MINUTE_MS;
  if (!allDay || leadMs % DAY_MS !== 0) return startMs - leadMs;
  return getInstant(`${addDaysToDate(start, -leadMs / DAY_MS)}T${ALL_DAY_REMINDER_TIME}`, timeZone);
}
