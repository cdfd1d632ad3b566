import { isTokenAccepted } from '../functions/authorizeCaller.js';
import { createRejection } from '../functions/createRejection.js';
import { ignoreMissingAccount } from './ignoreMissingAccount.js';

/** Checks a caller who has no user document against Firebase Auth. Resolves to `{ tokensValidAfter }`. */
export async function authorizeNewAccount(auth, { userId, token }) {
  const account = await auth.getUser(userId).catch(ignoreMissingAccount);
  const tokensValidAfter = account?.customClaims?.tokensValidAfter;
  if (account && isTokenAccepted(token, { tokensValidAfter })) return { tokensValidAfter };
  throw createRejection('unauthenticated', 'session-expired', `userId=${userId} is deleted or its token is revoked`);
}
