import { getEventRecipientIds } from '@porchlight/common/calendar';
import { MINUTE_MS } from '@porchlight/common/limits';
import { getInstant, getLocalTime } from '@porchlight/common/time';

const ALL_DAY_REMINDER_TIME = '09:00';

/**
 * Returns the instant at which userId is reminded of an occurrence, or null if they are not. The lead of an all-day
 * event counts back from its first morning, on the wall clock of timeZone.
 */
export function getReminderTime({ event, allDay, start, startMs }, { userId, memberships, timeZone }) {
  if (event.reminderMinutes === null || !getEventRecipientIds(event, memberships).includes(userId)) return null;
  const leadMs = event.reminderMinutes * MINUTE_MS;
  if (!allDay) return startMs - leadMs;
  return getInstant(getLocalTime(Date.parse(`${start}T${ALL_DAY_REMINDER_TIME}Z`) - leadMs, 'UTC'), timeZone);
}
