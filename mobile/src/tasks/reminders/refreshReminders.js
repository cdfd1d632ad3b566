import { refreshNotificationPermission } from '../../store/notificationPreferences.js';
import { MAX_PENDING_REMINDERS, planReminders } from './planReminders.js';

/** iOS rejects a trigger that is not in the future when the native call runs. */
const MIN_LEAD_MS = 1000;

/**
 * Makes the system's pending notifications equal to the plan for `calendars`. Those of unknownSpaceIds stay as they
 * are, and mirroredSpaceIds get none, because their alarms come from the device calendar.
 */
export async function refreshReminders(session, { calendars, unknownSpaceIds, mirroredSpaceIds }) {
  const { userId, services } = session;
  const { localNotifications, clock, getLocaleSettings } = services;
  const permission = await refreshNotificationPermission(session);
  const scheduledRequests = await localNotifications.listScheduled();
  const keptRequests = scheduledRequests.filter(({ data }) => unknownSpaceIds.includes(data.spaceId));
  const plannedRequests = planReminders(
    calendars.filter(({ space }) => !mirroredSpaceIds.includes(space.id)),
    {
      userId,
      now: clock.now(),
      timeZone: getLocaleSettings().timeZone,
      maxCount: Math.max(0, MAX_PENDING_REMINDERS - keptRequests.length),
    },
  );

  const getIdentifiers = (requests) => new Set(requests.map(({ identifier }) => identifier));
  const scheduledIds = getIdentifiers(scheduledRequests);
  const expectedIds = getIdentifiers([...keptRequests, ...plannedRequests]);
  for (const identifier of scheduledIds) {
    if (!expectedIds.has(identifier)) await localNotifications.cancel(identifier);
  }
  for (const request of permission === 'granted' ? plannedRequests : []) {
    const isMissing = !scheduledIds.has(request.identifier) && request.fireAt > clock.now() + MIN_LEAD_MS;
    if (isMissing) await localNotifications.schedule(request);
  }

  const spaceIds = [...unknownSpaceIds, ...calendars.map(({ space }) => space.id)];
  for (const { identifier, data } of await localNotifications.listDisplayed()) {
    if (data.fireAt && !spaceIds.includes(data.spaceId)) await localNotifications.dismiss(identifier);
  }
}
