import { NOTIFICATION_RETENTION_MS } from '@porchlight/common/notifications';
import { Timestamp } from 'firebase-admin/firestore';
import { deleteNotifications } from './deleteNotifications.js';

export function purgeOldNotifications({ firestore, clock }) {
  return deleteNotifications(
    firestore
      .collectionGroup('notifications')
      .where('createdAt', '<', Timestamp.fromMillis(clock.now() - NOTIFICATION_RETENTION_MS)),
  );
}
