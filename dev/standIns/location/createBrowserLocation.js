import { READING_INTERVAL_MS } from '@porchlight/common/location';

const convertPosition = ({ coords }) => ({
  lat: coords.latitude,
  lng: coords.longitude,
  accuracyM: coords.accuracy,
  timestamp: Date.now(),
});

/**
 * `services.location` on navigator.geolocation. A browser has one level of permission, so the global
 * porchlightLocationPermission can override isBackgroundAllowed, isPrecise and isServiceEnabled.
 */
export function createBrowserLocation() {
  let wasPromptRefused = false;
  let watchedPosition = null;
  let runTask;
  let stopTask;

  /** Chromium does not answer getCurrentPosition during a watch until the position changes. */
  const getPosition = async () =>
    watchedPosition ?? new Promise((resolve, reject) => navigator.geolocation.getCurrentPosition(resolve, reject));

  async function getStatus() {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    if (state !== 'prompt') return state;
    return wasPromptRefused ? 'denied' : 'undetermined';
  }

  /** A browser reports only changes, where a phone also repeats an unchanged position. */
  function watchReadings(onReading) {
    const reportPosition = () => watchedPosition && onReading(convertPosition(watchedPosition));
    const timer = setInterval(reportPosition, READING_INTERVAL_MS);
    const watchId = navigator.geolocation.watchPosition(
      (position) => {
        watchedPosition = position;
        reportPosition();
      },
      () => (watchedPosition = null),
    );
    return () => {
      watchedPosition = null;
      clearInterval(timer);
      navigator.geolocation.clearWatch(watchId);
    };
  }

  return {
    getPermission: async () => ({
      status: await getStatus(),
      isBackgroundAllowed: true,
      isPrecise: true,
      isServiceEnabled: true,
      ...globalThis.porchlightLocationPermission,
    }),
    async requestForegroundPermission() {
      if ((await getStatus()) === 'granted') return;
      await getPosition().catch((error) => (wasPromptRefused = error.code === error.PERMISSION_DENIED));
    },
    requestBackgroundPermission: async () => delete globalThis.porchlightLocationPermission?.isBackgroundAllowed,
    getCurrentReading: async () => convertPosition(await getPosition()),
    watchReadings: async (onReading) => watchReadings(onReading),
    startBackgroundUpdates: async () => (stopTask ??= watchReadings(runTask)),
    async stopBackgroundUpdates() {
      stopTask?.();
      stopTask = null;
    },
    defineTask: (handleReading) => (runTask = handleReading),
  };
}
