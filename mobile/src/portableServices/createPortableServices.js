import { resolveSystemTimeZone } from '@porchlight/common/time';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { getCalendars, getLocales } from 'expo-localization';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { pickers } from './pickers.js';

const LOCALE_SETTINGS_LIFETIME_MS = 1000;

function readLocaleSettings() {
  const [{ languageTag }] = getLocales();
  const [{ timeZone, uses24hourClock, firstWeekday }] = getCalendars();
  return {
    languageTag,
    timeZone: resolveSystemTimeZone(timeZone),
    uses24HourClock: uses24hourClock,
    // expo-localization numbers Sunday as 1.
    firstWeekdayIndex: (firstWeekday ?? 1) - 1,
  };
}

/** A read makes two synchronous native calls, and many components ask for the time zone in each render. */
function createLocaleSettingsGetter() {
  let settings;
  let expiresAt = -Infinity;
  return function getLocaleSettings() {
    if (performance.now() > expiresAt) {
      settings = readLocaleSettings();
      expiresAt = performance.now() + LOCALE_SETTINGS_LIFETIME_MS;
    }
    return settings;
  };
}

function createStopFunction(subscription) {
  return () => subscription.remove();
}

/** The services whose libraries run both on a phone and in a browser. Both entry points start from these. */
export function createPortableServices() {
  return {
    asyncStorage: AsyncStorage,
    clock: { now: () => Date.now(), getMonotonicTime: () => performance.now() },
    createId: randomUUID,
    getLocaleSettings: createLocaleSettingsGetter(),
    haptics: { playTick: selectionAsync, playSuccess: () => notificationAsync(NotificationFeedbackType.Success) },
    lifecycle: {
      isActive: () => AppState.currentState === 'active',
      onActiveChange: (onChange) =>
        createStopFunction(AppState.addEventListener('change', (state) => onChange(state === 'active'))),
      onNetworkChange: (onChange) =>
        createStopFunction(addNetworkStateListener(({ isConnected }) => onChange(isConnected))),
    },
    pickers,
  };
}
