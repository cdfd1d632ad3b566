import { createHash, randomUUID } from 'node:crypto';
import { HOUR_MS } from '@porchlight/common/limits';
import { FieldValue } from 'firebase-admin/firestore';
import { retryOnContention } from '../firestore/contention.js';
import { createRejection } from '../functions/createRejection.js';

function addAttempt(batch, snapshot, { attempt, hourlyLimit }) {
  const now = attempt.attemptedAt;
  const recentAttempts = (snapshot.get('attempts') ?? []).filter(({ attemptedAt }) => attemptedAt > now - HOUR_MS);
  if (recentAttempts.length >= hourlyLimit) {
    const message = `Reached hourlyLimit=${hourlyLimit}`;
    throw createRejection('resource-exhausted', 'too-many-attempts', message, { limit: hourlyLimit });
  }
  const fields = { attempts: [...recentAttempts, attempt], expiresAt: now + HOUR_MS };
  // The preconditions keep concurrent calls from all passing the check.
  if (snapshot.exists) batch.update(snapshot.ref, fields, { lastUpdateTime: snapshot.updateTime });
  else batch.create(snapshot.ref, fields);
}

/**
 * Records one attempt under each of rateLimits (`{ key, hourlyLimit }`), and returns a function that withdraws it.
 * If any limit is reached, it throws and writes nothing.
 */
export async function reserveAttempt({ firestore, clock }, ...rateLimits) {
  const attempt = { id: randomUUID(), attemptedAt: clock.now() };
  const references = rateLimits.map(({ key }) =>
    firestore.doc(`rateLimits/${createHash('sha256').update(key).digest('hex')}`),
  );
  await retryOnContention(async () => {
    const batch = firestore.batch();
    for (const [index, snapshot] of (await firestore.getAll(...references)).entries())
      addAttempt(batch, snapshot, { attempt, hourlyLimit: rateLimits[index].hourlyLimit });
    await batch.commit();
  });
  return () =>
    Promise.all(references.map((reference) => reference.update({ attempts: FieldValue.arrayRemove(attempt) })));
}
