import { createHash, randomUUID } from 'node:crypto';
import { HOUR_MS } from '@porchlight/common/limits';
import { FieldValue } from 'firebase-admin/firestore';
import { createRejection } from '../functions/createRejection.js';

/**
 * Records one attempt under `key`, or throws if that exceeds hourlyLimit. Returns a function that withdraws it.
 * The attempt is written before it is counted, so concurrent calls cannot all pass the check.
 */
export async function reserveAttempt({ firestore, clock }, { key, hourlyLimit }) {
  const now = clock.now();
  const reference = firestore.doc(`rateLimits/${createHash('sha256').update(key).digest('hex')}`);
  const attempt = { id: randomUUID(), attemptedAt: now };
  await reference.set({ attempts: FieldValue.arrayUnion(attempt), expiresAt: now + HOUR_MS }, { merge: true });

  const attempts = (await reference.get()).get('attempts');
  const expiredAttempts = attempts.filter(({ attemptedAt }) => attemptedAt <= now - HOUR_MS);
  if (expiredAttempts.length > 0) await reference.update({ attempts: FieldValue.arrayRemove(...expiredAttempts) });
  const withdrawAttempt = () => reference.update({ attempts: FieldValue.arrayRemove(attempt) });
  if (attempts.length - expiredAttempts.length <= hourlyLimit) return withdrawAttempt;

  await withdrawAttempt();
  throw createRejection('resource-exhausted', 'too-many-attempts', `Exceeded hourlyLimit=${hourlyLimit}`, {
    limit: hourlyLimit,
  });
}
