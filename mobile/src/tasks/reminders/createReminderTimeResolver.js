import { getEventRecipientIds } from '@porchlight/common/calendar';
import { MINUTE_MS } from '@porchlight/common/limits';
import { resolveWallClock } from '@porchlight/common/time';

const ALL_DAY_REMINDER_TIME = '09:00';

/**
 * Returns `(occurrence) => instant` for when userId is reminded of it, or null if they are not. The lead of an all-day
 * event counts back from its first morning, on the wall clock of timeZone.
 */
export function createReminderTimeResolver({ userId, memberships, timeZone }) {
  const isRecipientByAssignees = new Map();

  function isRecipient(event) {
    const key = event.assigneeIds.join();
    if (!isRecipientByAssignees.has(key))
      isRecipientByAssignees.set(key, getEventRecipientIds(event, memberships).includes(userId));
    return isRecipientByAssignees.get(key);
  }

  return ({ event, allDay, start, startMs }) => {
    if (event.reminderMinutes === null || !isRecipient(event)) return null;
    const leadMs = event.reminderMinutes * MINUTE_MS;
    if (!allDay) return startMs - leadMs;
    return resolveWallClock(Date.parse(`${start}T${ALL_DAY_REMINDER_TIME}Z`) - leadMs, timeZone);
  };
}
