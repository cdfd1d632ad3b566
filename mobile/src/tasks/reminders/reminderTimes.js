import { getEventRecipientIds } from '@porchlight/common/calendar';
import { MINUTE_MS } from '@porchlight/common/limits';
import { resolveWallClock } from '@porchlight/common/time';

const ALL_DAY_REMINDER_TIME = '09:00';

/** Returns `(event) => boolean` for whether it has a reminder of which userId is a recipient. */
export function createReminderMatcher({ userId, memberships }) {
  const isRecipientByAssignees = new Map();
  return (event) => {
    if (event.reminderMinutes === null) return false;
    const key = event.assigneeIds.join();
    if (!isRecipientByAssignees.has(key))
      isRecipientByAssignees.set(key, getEventRecipientIds(event, memberships).includes(userId));
    return isRecipientByAssignees.get(key);
  };
}

/**
 * Returns `(occurrence) => instant` for when userId is reminded of it, or null if they are not. The lead of an all-day
 * event counts back from its first morning, on the wall clock of timeZone.
 */
export function createReminderTimeResolver({ userId, memberships, timeZone }) {
  const hasReminder = createReminderMatcher({ userId, memberships });
  return ({ event, allDay, start, startMs }) => {
    if (!hasReminder(event)) return null;
    const leadMs = event.reminderMinutes * MINUTE_MS;
    if (!allDay) return startMs - leadMs;
    return resolveWallClock(Date.parse(`${start}T${ALL_DAY_REMINDER_TIME}Z`) - leadMs, timeZone);
  };
}
