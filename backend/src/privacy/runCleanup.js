import { HOUR_MS } from '@porchlight/common/limits';
import { purgeExpiredCodes } from '../accounts/purgeExpiredCodes.js';
import { purgeAbandonedAttachments } from '../attachments/purgeAbandonedAttachments.js';
import { deleteOrphanedItems } from '../checklists/deleteOrphanedItems.js';
import { readPages } from '../firestore/readPages.js';
import { defineJob } from '../functions/defineJob.js';
import { purgeOldNotifications } from '../notifications/purgeOldNotifications.js';
import { purgeAccount } from './purgeAccount.js';
import { purgeSpace } from './purgeSpace.js';
import { purgeTombstones } from './purgeTombstones.js';
import { removeAllMemberships } from './spaceDeletion.js';

/** A request that was authorized before access ended can write until it times out, so a purge waits this long. */
const PURGE_DELAY_MS = HOUR_MS;

const EXPIRY_STEPS = [
  purgeExpiredCodes,
  purgeOldNotifications,
  purgeAbandonedAttachments,
  deleteOrphanedItems,
  purgeTombstones,
];

/** The run that ends the members' access leaves the documents to a later run. */
async function processDueSpace(context, spaceSnapshot) {
  const removedCount = await removeAllMemberships(context, spaceSnapshot.id);
  const hasDelayPassed = spaceSnapshot.get('purgeAt') <= context.clock.now() - PURGE_DELAY_MS;
  if (removedCount === 0 && hasDelayPassed) await purgeSpace(context, spaceSnapshot.ref);
}

/** The one clean-up job. A step, space or account that fails does not block the others, and is retried by the next run. */
export const runCleanup = defineJob({ schedule: 'every 1 hours', memory: '512MiB' }, async (context) => {
  const { firestore, clock } = context;
  const errors = [];
  const recordError = (error) => errors.push(error);

  async function processEachDocument(query, processDocument) {
    for await (const snapshots of readPages(query)) {
      for (const snapshot of snapshots) await processDocument(context, snapshot).catch(recordError);
    }
  }

  for (const runStep of EXPIRY_STEPS) await runStep(context).catch(recordError);
  await processEachDocument(firestore.collection('spaces').where('purgeAt', '<=', clock.now()), processDueSpace);
  await processEachDocument(
    firestore.collection('accountDeletions').where('requestedAt', '<=', clock.now() - PURGE_DELAY_MS),
    purgeAccount,
  );
  if (errors.length > 0) throw new AggregateError(errors, `Clean-up failed with errorCount=${errors.length}`);
});
