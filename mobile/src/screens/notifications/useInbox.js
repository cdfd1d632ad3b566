import { notificationDefinition } from '@porchlight/common/collections';
import { useMemo } from 'react';
import { useCollection } from '../../hooks/useCollection.js';
import { useDeviceValue, useDocumentList } from '../../hooks/useSession.js';
import { compareNewestFirst, filterReadNotifications } from '../../store/notificationHistory.js';
import {
  filterUnreadNotifications,
  isNotificationHidden,
  READ_NOTIFICATION_IDS_KEY,
} from '../../store/notifications.js';
import { selectSpaces } from '../../store/spaces.js';

const NO_HISTORY = [];

/** Returns the unread notifications and the read ones of `history`, newest first, for the user's current spaces. */
export function useInbox(history = NO_HISTORY) {
  const { documents, documentsById } = useCollection(null, notificationDefinition);
  const spaces = useDocumentList(selectSpaces);
  const readIds = useDeviceValue(READ_NOTIFICATION_IDS_KEY);
  return useMemo(() => {
    const spacesById = new Map(spaces.map((space) => [space.id, space]));
    const notifications = [...documents, ...filterReadNotifications(history).filter(({ id }) => !documentsById.has(id))]
      .filter(({ spaceId }) => spacesById.has(spaceId))
      .filter((notification) => !isNotificationHidden(notification, spacesById.get(notification.spaceId)))
      .sort(compareNewestFirst);
    const unreadIds = new Set(filterUnreadNotifications(notifications, readIds).map(({ id }) => id));
    return { notifications, unreadIds, spacesById };
  }, [documents, documentsById, history, spaces, readIds]);
}
