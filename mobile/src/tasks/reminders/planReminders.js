import { expandOccurrences, getEventLinkPath } from '@porchlight/common/calendar';
import { DAY_MS, MINUTE_MS } from '@porchlight/common/limits';
import { getLocalDate } from '@porchlight/common/time';
import hashString from 'string-hash';
import { formatInstant, formatRelativeDate } from '../../i18n/formatDates.js';
import { i18n } from '../../i18n/index.js';
import { createReminderMatcher, createReminderTimeResolver } from './reminderTimes.js';
import { widenSearch } from './widenSearch.js';

/** iOS keeps 64 pending notifications and silently drops the rest. */
export const MAX_PENDING_REMINDERS = 60;

/** Android can fire an alarm late, so a reminder that is this much overdue is still in the plan and is not cancelled. */
const OVERDUE_TOLERANCE_MS = 30 * MINUTE_MS;

const SEARCH_DAY_COUNTS = [3, 31, 367];

/** Keeps the exceptions and earlier parts of series too, because they decide which occurrences exist. */
function selectReminderEvents({ events, memberships }, userId) {
  const hasReminder = createReminderMatcher({ userId, memberships });
  const previousSeriesIds = new Set(events.map(({ previousSeriesId }) => previousSeriesId));
  return events.filter((event) => hasReminder(event) || event.recurrenceId || previousSeriesIds.has(event.id));
}

function listSpaceReminders({ space, events, memberships }, { userId, timeZone, fromTime, toTime }) {
  const maxLeadMs = events.reduce((maximum, event) => Math.max(maximum, event.reminderMinutes * MINUTE_MS), 0);
  const range = {
    startDate: getLocalDate(fromTime, timeZone),
    endDate: getLocalDate(toTime + maxLeadMs + 2 * DAY_MS, timeZone),
    timeZone,
  };
  const getReminderTime = createReminderTimeResolver({ userId, memberships, timeZone });
  return expandOccurrences(events, range)
    .map((occurrence) => ({ space, occurrence, fireAt: getReminderTime(occurrence) }))
    .filter(({ fireAt }) => fireAt !== null && fireAt > fromTime && fireAt <= toTime);
}

function buildRequest({ space, occurrence, fireAt }, { userId, timeZone }) {
  const { key, event, title, allDay, start, startMs } = occurrence;
  const body = i18n.t(event.location ? 'reminders.bodyWithLocation' : 'reminders.body', {
    start: allDay
      ? formatRelativeDate(start, getLocalDate(fireAt, timeZone))
      : formatInstant(startMs, { now: fireAt, timeZone }),
    location: event.location,
    spaceName: space.name,
  });
  return {
    // The identifier covers the content, so an edit replaces the request and anything else leaves it alone.
    identifier: `reminder_${key}_${fireAt}_${hashString(`${title}\n${body}`)}`,
    channelId: 'reminders',
    title,
    body,
    fireAt,
    data: { userId, spaceId: space.id, linkPath: getEventLinkPath(occurrence), fireAt },
  };
}

/**
 * Returns the local notification requests of userId, soonest first: those just overdue, then at most maxCount
 * upcoming ones. Each of `calendars` is `{ space, events, memberships }`.
 */
export function planReminders(calendars, { userId, now, timeZone, maxCount = MAX_PENDING_REMINDERS }) {
  const reminderCalendars = calendars.map((calendar) => ({
    ...calendar,
    events: selectReminderEvents(calendar, userId),
  }));
  const isUpcoming = ({ fireAt }) => fireAt > now;
  const reminders = widenSearch(SEARCH_DAY_COUNTS, {
    searchDays(dayCount) {
      const options = { userId, timeZone, fromTime: now - OVERDUE_TOLERANCE_MS, toTime: now + dayCount * DAY_MS };
      return reminderCalendars.flatMap((calendar) => listSpaceReminders(calendar, options));
    },
    isSufficient: (results) => results.filter(isUpcoming).length >= maxCount,
  });
  const overdueCount = reminders.length - reminders.filter(isUpcoming).length;
  return reminders
    .sort((left, right) => left.fireAt - right.fireAt)
    .slice(0, overdueCount + maxCount)
    .map((reminder) => buildRequest(reminder, { userId, timeZone }));
}
