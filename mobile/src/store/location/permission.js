import { dequal } from 'dequal';
import { applyTimeout } from '../../api/applyTimeout.js';
import { getDeviceValue, setDeviceValue } from '../deviceValues.js';
import { AppError } from '../errors.js';

const POSITION_TIMEOUT_MS = 20_000;

/**
 * The last result of `services.location.getPermission()`: `{ status, isBackgroundAllowed, isPrecise, isServiceEnabled }`,
 * where status is 'granted', 'denied' or 'undetermined'.
 */
export const LOCATION_PERMISSION_KEY = { name: 'locationPermission' };

export async function refreshLocationPermission(session) {
  const permission = await session.services.location.getPermission();
  if (!dequal(permission, getDeviceValue(session, LOCATION_PERMISSION_KEY)))
    setDeviceValue(session, LOCATION_PERMISSION_KEY, permission);
  return permission;
}

/** Lets the system ask if it still can. Resolves to the permission, or throws if it is not granted. */
export async function requireForegroundPermission(session) {
  await session.services.location.requestForegroundPermission();
  const permission = await refreshLocationPermission(session);
  if (permission.status !== 'granted') throw new AppError('location-denied');
  return permission;
}

export async function requestBackgroundPermission(session) {
  await session.services.location.requestBackgroundPermission();
  return refreshLocationPermission(session);
}

/** Reads the device's position once, and shares it with no one. */
export async function findCurrentPosition(session) {
  await requireForegroundPermission(session);
  try {
    const { lat, lng } = await applyTimeout(session.services.location.getCurrentReading(), POSITION_TIMEOUT_MS);
    return { lat, lng };
  } catch (error) {
    throw new AppError('location-unavailable', { cause: error });
  }
}
