import { createRejection } from './createRejection.js';

/** An ID token outlives its revocation by up to an hour, so every check compares its sign-in time with the record. */
export function isTokenAccepted(token, { tokensValidAfter = 0 }) {
  return token.auth_time * 1000 >= tokensValidAfter;
}

function validateToken(token, record) {
  if (isTokenAccepted(token, record)) return;
  const message = `auth_time=${token.auth_time} precedes tokensValidAfter=${record.tokensValidAfter}`;
  throw createRejection('unauthenticated', 'session-expired', message);
}

async function getCallerMembership(firestore, { token, spaceId, callerRoles }) {
  const membership = (await firestore.doc(`spaces/${spaceId}/memberships/${token.uid}`).get()).data();
  if (!membership) {
    throw createRejection(
      'permission-denied',
      'not-a-member',
      `No membership for userId=${token.uid}, spaceId=${spaceId}`,
    );
  }
  validateToken(token, membership);
  if (!callerRoles.includes(membership.role)) {
    throw createRejection(
      'permission-denied',
      'role-not-permitted',
      `Expected one of ${callerRoles}, got role=${membership.role}`,
    );
  }
  return membership;
}

async function getCallerUser(firestore, token) {
  const user = (await firestore.doc(`users/${token.uid}`).get()).data();
  if (!user) throw createRejection('unauthenticated', 'session-expired', `No user document for userId=${token.uid}`);
  validateToken(token, user);
  return user;
}

/**
 * Checks a decoded ID token. Returns `{ membership }` for spaceId if callerRoles is given, else `{ user }`.
 */
export async function authorizeCaller(firestore, { token, spaceId, callerRoles }) {
  if (callerRoles) return { membership: await getCallerMembership(firestore, { token, spaceId, callerRoles }) };
  return { user: await getCallerUser(firestore, token) };
}
