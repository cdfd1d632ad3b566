import { epochMsSchema, idSchema } from '@porchlight/common/schemas';
import * as v from 'valibot';
import { addUpdatedAt } from '../firestore/documents.js';
import { defineCallable } from '../functions/defineCallable.js';
import { limitPublicCalls } from '../rateLimits/limitPublicCalls.js';
import { getPointRef, getSwitchRef } from './locationDocuments.js';

const keySchema = v.pipe(v.string(), v.uuid());

const argumentSchema = v.strictObject({
  spaceId: idSchema,
  userId: idSchema,
  revocationKey: keySchema,
  accountRevocationKey: v.nullish(keySchema),
  switchedAt: v.optional(epochMsSchema, 0),
});

/** Returns the switchedAt to store, or null if `revocation` does not end storedSwitch. Either document may be missing. */
function getRevocationTime(revocation, { storedSwitch, user, now }) {
  if (storedSwitch?.revocationKey === revocation.revocationKey) return storedSwitch.switchedAt;
  const hasAccountKey = user?.accountRevocationKey && user.accountRevocationKey === revocation.accountRevocationKey;
  if (!hasAccountKey || !user.spaceIds.includes(revocation.spaceId)) return null;
  const storedTime = storedSwitch?.switchedAt ?? 0;
  return storedTime > revocation.switchedAt ? null : Math.max(storedTime, Math.min(revocation.switchedAt, now));
}

/**
 * Ends sharing for a device that has signed out and so has no token. revocationKey proves that the caller is the
 * reporting device. accountRevocationKey proves that it is one of the user's devices, and stops any device that began to
 * share up to switchedAt. The result is the same whether or not a key matches.
 */
export const revokeLocationSharing = defineCallable(
  { argumentSchema, access: 'public' },
  async (revocation, context) => {
    const { firestore, clock } = context;
    await limitPublicCalls(context, 'revokeLocationSharing');
    const key = { spaceId: revocation.spaceId, userId: revocation.userId };
    const switchRef = getSwitchRef(firestore, key);

    async function fetchRevocationTime(reader) {
      const snapshots = await reader.getAll(switchRef, firestore.doc(`users/${key.userId}`));
      const [storedSwitch, user] = snapshots.map((snapshot) => snapshot.data());
      return getRevocationTime(revocation, { storedSwitch, user, now: clock.now() });
    }

    // A transactional read locks the documents, which would let a caller without a key delay the member's writes.
    if ((await fetchRevocationTime(firestore)) === null) return;
    await firestore.runTransaction(async (transaction) => {
      const switchedAt = await fetchRevocationTime(transaction);
      if (switchedAt === null) return;
      transaction.set(switchRef, addUpdatedAt({ ...key, switchedAt, revocationKey: null }));
      transaction.delete(getPointRef(firestore, key));
    });
  },
);
