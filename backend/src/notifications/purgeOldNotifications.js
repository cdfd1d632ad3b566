import { DAY_MS } from '@porchlight/common/limits';
import { Timestamp } from 'firebase-admin/firestore';
import { defineJob } from '../functions/defineJob.js';
import { deleteNotifications } from './deleteNotifications.js';

const RETENTION_MS = 30 * DAY_MS;

export const purgeOldNotifications = defineJob({ schedule: 'every 24 hours' }, ({ firestore, clock }) =>
  deleteNotifications(
    firestore
      .collectionGroup('notifications')
      .where('createdAt', '<', Timestamp.fromMillis(clock.now() - RETENTION_MS)),
  ),
);
