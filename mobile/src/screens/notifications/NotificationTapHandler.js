import { useEffect } from 'react';
import { useSession } from '../../hooks/useSession.js';
import { useOpenNotification } from './useOpenNotification.js';

/** Opens the item of a tapped system notification or reminder, also when that tap started the app. */
export default function NotificationTapHandler() {
  const { userId, services } = useSession();
  const openNotification = useOpenNotification();
  useEffect(
    () => services.localNotifications.onTap((data) => data.userId === userId && openNotification(data)),
    [services, userId, openNotification],
  );
  return null;
}
