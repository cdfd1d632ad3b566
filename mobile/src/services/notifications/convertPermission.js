/** Converts Expo's PermissionResponse to 'granted', 'requestable' or 'blocked'. */
export function convertPermission({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'blocked';
}
