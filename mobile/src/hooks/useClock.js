import { MINUTE_MS } from '@porchlight/common/limits';
import { getLocalDate } from '@porchlight/common/time';
import { useSyncExternalStore } from 'react';
import { createMinuteTicker } from '../store/createMinuteTicker.js';
import { useServices } from './useRuntime.js';

const tickersByServices = new WeakMap();

/** Returns `selectValue(now)`, a primitive, which is evaluated again at each full minute and when the app returns. */
export function useClockValue(selectValue) {
  const services = useServices();
  if (!tickersByServices.has(services)) tickersByServices.set(services, createMinuteTicker(services));
  return useSyncExternalStore(tickersByServices.get(services), () => selectValue(services.clock.now()));
}

/** Returns the current instant, rounded down to the minute. */
export function useCurrentMinute() {
  return useClockValue((now) => now - (now % MINUTE_MS));
}

export function useToday(timeZone) {
  return useClockValue((now) => getLocalDate(now, timeZone));
}

export function useDeviceTimeZone() {
  const { getLocaleSettings } = useServices();
  return useClockValue(() => getLocaleSettings().timeZone);
}
