import { useEffect } from 'react';
import { useDeviceValue, useSession } from '../../hooks/useSession.js';
import { LOCATION_PERMISSION_KEY, refreshLocationPermission } from '../../store/location/permission.js';

/** Reads the permission again whenever the app returns, as it does from the phone's Settings. Undefined at first. */
export function useLocationPermission() {
  const session = useSession();
  useEffect(() => {
    const { lifecycle, crashReporter } = session.services;
    const refreshPermission = () => refreshLocationPermission(session).catch(crashReporter.reportError);
    refreshPermission();
    return lifecycle.onActiveChange((isActive) => isActive && refreshPermission());
  }, [session]);
  return useDeviceValue(LOCATION_PERMISSION_KEY);
}
