import { useLinkTo } from '@react-navigation/native';
import { useCallback } from 'react';
import { useSession } from '../../hooks/useSession.js';
import { markNotificationRead } from '../../store/notifications.js';

/** Returns `openNotification({ linkPath, notificationId? })`. A reminder has no notificationId. */
export function useOpenNotification() {
  const session = useSession();
  const linkTo = useLinkTo();
  return useCallback(
    ({ linkPath, notificationId }) => {
      if (notificationId) markNotificationRead(session, notificationId);
      linkTo(`/${linkPath}`);
    },
    [session, linkTo],
  );
}
