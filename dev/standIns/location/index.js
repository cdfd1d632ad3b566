import { handleBackgroundReadings } from '@porchlight/mobile/src/tasks/location/locationTask.js';
import { watchRevocations } from '@porchlight/mobile/src/tasks/location/watchRevocations.js';
import BrowserMapView from './BrowserMapView.js';
import { createBrowserLocation } from './createBrowserLocation.js';

export function createLocationServices() {
  return { location: createBrowserLocation(), MapView: BrowserMapView };
}

export function registerLocationTask(runtime) {
  const { location, crashReporter } = runtime.services;
  location.defineTask((reading) => handleBackgroundReadings(runtime, [reading]).catch(crashReporter.reportError));
  watchRevocations(runtime);
}
