import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { suppressNotifications } from '../store/notifications.js';
import { useSession } from './useSession.js';

/** While the screen is focused and the app is active, notifications with linkPath are marked read, not displayed. */
export function useSuppressNotifications(linkPath) {
  const session = useSession();
  useFocusEffect(useCallback(() => suppressNotifications(session, linkPath), [session, linkPath]));
}
