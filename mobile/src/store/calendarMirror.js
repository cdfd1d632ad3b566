import { selectDeviceValue, setDeviceValue } from './deviceValues.js';

/** The spaces whose mirror is on but could not be written in the last refresh. */
export const FAILED_MIRROR_SPACE_IDS_KEY = { name: 'failedMirrorSpaceIds' };

export function getMirrorEnabledKey(spaceId) {
  return { spaceId, name: 'isCalendarMirrored' };
}

export function selectMirroredSpaceIds(deviceState) {
  return Object.keys(deviceState).filter((spaceId) => selectDeviceValue(deviceState, getMirrorEnabledKey(spaceId)));
}

/** Resolves to the calendar permission. The mirror is turned on only if that is 'granted'. */
export async function enableCalendarMirror(session, spaceId) {
  const permission = await session.services.deviceCalendar.requestPermission();
  if (permission === 'granted') setDeviceValue(session, getMirrorEnabledKey(spaceId), true);
  return permission;
}

export function disableCalendarMirror(session, spaceId) {
  setDeviceValue(session, getMirrorEnabledKey(spaceId), undefined);
}
