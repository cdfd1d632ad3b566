import { DAY_MS } from '@porchlight/common/limits';
import { Timestamp } from 'firebase-admin/firestore';
import { deleteNotifications } from './deleteNotifications.js';

const RETENTION_MS = 30 * DAY_MS;

export function purgeOldNotifications({ firestore, clock }) {
  return deleteNotifications(
    firestore
      .collectionGroup('notifications')
      .where('createdAt', '<', Timestamp.fromMillis(clock.now() - RETENTION_MS)),
  );
}
