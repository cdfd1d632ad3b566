import { DAY_MS } from '@porchlight/common/limits';
import { dequal } from 'dequal';
import { FAILED_MIRROR_SPACE_IDS_KEY, getMirrorEnabledKey } from '../../store/calendarMirror.js';
import { getDeviceValue, setDeviceValue } from '../../store/deviceValues.js';
import { MIRRORED_FUTURE_DAYS, parseFingerprint, planMirrorEvents } from './planMirrorEvents.js';

/** Maps spaceId to its device calendar's id. It is not scoped to the space, because it must outlive a removal. */
const CALENDAR_IDS_KEY = { name: 'mirrorCalendarIds' };

/** iOS searches at most four years at once. */
const SEARCHED_PAST_DAYS = 1000;

const getCalendarIds = (session) => getDeviceValue(session, CALENDAR_IDS_KEY) ?? {};

function storeCalendarId(session, spaceId, calendarId) {
  const { [spaceId]: _previousId, ...otherIds } = getCalendarIds(session);
  return setDeviceValue(session, CALENDAR_IDS_KEY, calendarId ? { ...otherIds, [spaceId]: calendarId } : otherIds);
}

function listDeviceEvents(deviceCalendar, now) {
  return deviceCalendar.listEvents(now - SEARCHED_PAST_DAYS * DAY_MS, now + (MIRRORED_FUTURE_DAYS + 3) * DAY_MS);
}

/** Finds the mirror that an earlier installation left behind: it has `title` and holds only mirrored events. */
async function findOrphanedMirror(session, deviceCalendars, title) {
  const claimedIds = Object.values(getCalendarIds(session));
  for (const candidate of deviceCalendars) {
    if (candidate.title !== title || claimedIds.includes(candidate.id)) continue;
    const events = await listDeviceEvents(candidate, session.services.clock.now());
    if (events.length > 0 && events.every(({ notes }) => parseFingerprint(notes))) return candidate;
  }
  return null;
}

async function openMirror(session, space, deviceCalendars) {
  const title = `${space.name} (Porchlight)`;
  const storedMirror = deviceCalendars.find(({ id }) => id === getCalendarIds(session)[space.id]);
  if (storedMirror) {
    if (storedMirror.title !== title) await storedMirror.rename(title);
    return storedMirror;
  }
  const mirror =
    (await findOrphanedMirror(session, deviceCalendars, title)) ??
    (await session.services.deviceCalendar.createCalendar(title));
  await storeCalendarId(session, space.id, mirror.id);
  return mirror;
}

/** Compares fingerprints with what the device calendar really holds, so an interrupted refresh duplicates nothing. */
async function writeMirror({ userId, services }, mirror, calendar, { isStopped }) {
  const now = services.clock.now();
  const plannedEvents = planMirrorEvents(calendar, { userId, now, timeZone: services.getLocaleSettings().timeZone });
  const missingByFingerprint = new Map(plannedEvents.map((event) => [parseFingerprint(event.notes), event]));
  const outdatedEvents = (await listDeviceEvents(mirror, now)).filter(({ notes }) => {
    const fingerprint = parseFingerprint(notes);
    return fingerprint && !missingByFingerprint.delete(fingerprint);
  });
  for (const event of outdatedEvents) if (!isStopped()) await event.delete();
  for (const event of missingByFingerprint.values()) if (!isStopped()) await mirror.createEvent(event);
}

async function deleteMirrors(session, spaceIds) {
  const { deviceCalendar } = session.services;
  if (spaceIds.length === 0 || (await deviceCalendar.getPermission()) !== 'granted') return;
  const deviceCalendars = await deviceCalendar.listCalendars();
  for (const spaceId of spaceIds) {
    await deviceCalendars.find(({ id }) => id === getCalendarIds(session)[spaceId])?.delete();
    await storeCalendarId(session, spaceId, null);
  }
}

/** Resolves to whether the mirror is current. */
async function refreshMirror(session, calendar, options) {
  const { deviceCalendar, crashReporter } = session.services;
  try {
    if ((await deviceCalendar.getPermission()) !== 'granted') return false;
    const mirror = await openMirror(session, calendar.space, await deviceCalendar.listCalendars());
    // Android lists no events of a hidden calendar, so writing would duplicate them all. It fires no alarms either.
    if (mirror.isHidden) return false;
    await writeMirror(session, mirror, calendar, options);
    return true;
  } catch (error) {
    crashReporter.reportError(error);
    return false;
  }
}

export function deleteAllMirrors(session) {
  return deleteMirrors(session, Object.keys(getCalendarIds(session)));
}

/**
 * Writes each of `calendars` whose mirror is on, leaves the mirrors of unknownSpaceIds alone and deletes all others.
 * Resolves to the ids of the spaces whose mirror is current.
 */
export async function refreshMirrors(session, { calendars, unknownSpaceIds }, options) {
  const enabledCalendars = calendars.filter(({ space }) => getDeviceValue(session, getMirrorEnabledKey(space.id)));
  const keptSpaceIds = [...unknownSpaceIds, ...enabledCalendars.map(({ space }) => space.id)];
  const obsoleteSpaceIds = Object.keys(getCalendarIds(session)).filter((spaceId) => !keptSpaceIds.includes(spaceId));
  await deleteMirrors(session, obsoleteSpaceIds).catch(session.services.crashReporter.reportError);

  const mirroredSpaceIds = [];
  const failedSpaceIds = [];
  for (const calendar of enabledCalendars) {
    const isCurrent = await refreshMirror(session, calendar, options);
    (isCurrent ? mirroredSpaceIds : failedSpaceIds).push(calendar.space.id);
  }
  if (!dequal(failedSpaceIds, getDeviceValue(session, FAILED_MIRROR_SPACE_IDS_KEY) ?? [])) {
    setDeviceValue(session, FAILED_MIRROR_SPACE_IDS_KEY, failedSpaceIds);
  }
  return mirroredSpaceIds;
}
