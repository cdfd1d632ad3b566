import { MINUTE_MS } from '@porchlight/common/limits';
import { getLocalDate } from '@porchlight/common/time';
import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from './useRuntime.js';

/** Returns `selectValue(now)`, a primitive, which is evaluated again at each full minute and when the app returns. */
export function useClockValue(selectValue) {
  const { clock, lifecycle } = useServices();
  const subscribeToClock = useCallback(
    (onTick) => {
      let timer;
      function scheduleTick() {
        timer = setTimeout(
          () => {
            scheduleTick();
            onTick();
          },
          MINUTE_MS - (clock.now() % MINUTE_MS),
        );
      }
      scheduleTick();
      const stopListening = lifecycle.onActiveChange(onTick);
      return () => {
        clearTimeout(timer);
        stopListening();
      };
    },
    [clock, lifecycle],
  );
  return useSyncExternalStore(subscribeToClock, () => selectValue(clock.now()));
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
