import { randomUUID } from 'node:crypto';
import { setTimeout as waitMs } from 'node:timers/promises';
import { addUpdatedAt } from '../firestore/documents.js';
import { getUserMemberships } from './getUserMemberships.js';

const SECOND_MS = 1000;

/** auth_time is in whole seconds, so only the start of the next second follows every existing sign-in. */
const getNextSecond = (clock) => (Math.floor(clock.now() / SECOND_MS) + 1) * SECOND_MS;

/**
 * Ends the sessions of userId that began before tokensValidAfter, by default all: the rules and the callables refuse
 * their ID tokens at once. Every refresh token is revoked.
 */
export async function revokeSessions({ firestore, auth, clock }, userId, tokensValidAfter = getNextSecond(clock)) {
  // createProfile reads the claim, for an account that has no user document yet.
  await auth.setCustomUserClaims(userId, { tokensValidAfter });
  await firestore.runTransaction(async (transaction) => {
    const { user, userRef, membershipSnapshots } = await getUserMemberships(firestore, transaction, userId);
    // A concurrent revocation or an account deletion can have stored a later time.
    if (!user || user.tokensValidAfter > tokensValidAfter) return;
    transaction.update(userRef, addUpdatedAt({ tokensValidAfter, accountRevocationKey: randomUUID() }));
    for (const { ref } of membershipSnapshots) {
      transaction.update(ref, addUpdatedAt({ tokensValidAfter }));
      // The reporting device is signed out too, and may never come online to delete its point.
      transaction.delete(ref.parent.parent.collection('locationPoints').doc(userId));
    }
  });
  await auth.revokeRefreshTokens(userId);
}

/** Resolves to a custom token. After a revocation it waits for tokensValidAfter, so that the new session is accepted. */
export async function issueCustomToken({ auth, clock }, userId) {
  const { customClaims } = await auth.getUser(userId);
  const remainingMs = (customClaims?.tokensValidAfter ?? 0) - clock.now();
  if (remainingMs > 0) await waitMs(remainingMs);
  return auth.createCustomToken(userId);
}
