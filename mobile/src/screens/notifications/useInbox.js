import { notificationDefinition } from '@porchlight/common/collections';
import { useMemo } from 'react';
import { useCollection } from '../../hooks/useCollection.js';
import { useDeviceValue, useDocumentList } from '../../hooks/useSession.js';
import {
  filterUnreadNotifications,
  isNotificationHidden,
  READ_NOTIFICATION_IDS_KEY,
} from '../../store/notifications.js';
import { selectSpaces } from '../../store/spaces.js';

/** Returns the notifications of the user's current spaces, newest first, and the ids of the unread ones. */
export function useInbox() {
  const { documents, loadState } = useCollection(null, notificationDefinition);
  const spaces = useDocumentList(selectSpaces);
  const readIds = useDeviceValue(READ_NOTIFICATION_IDS_KEY);
  const inbox = useMemo(() => {
    const spacesById = new Map(spaces.map((space) => [space.id, space]));
    const notifications = documents
      .filter(({ spaceId }) => spacesById.has(spaceId))
      .filter((notification) => !isNotificationHidden(notification, spacesById.get(notification.spaceId)))
      .sort((left, right) => right.createdAt - left.createdAt);
    const unreadIds = new Set(filterUnreadNotifications(notifications, readIds).map(({ id }) => id));
    return { notifications, unreadIds, spacesById };
  }, [documents, spaces, readIds]);
  return { ...inbox, loadState };
}
