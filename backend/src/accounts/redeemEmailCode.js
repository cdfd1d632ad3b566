import { randomUUID } from 'node:crypto';
import { emailSchema, newPasswordSchema } from '@porchlight/common/schemas';
import { accessCodeSchema } from '@porchlight/common/spaces';
import * as v from 'valibot';
import { defineCallable } from '../functions/defineCallable.js';
import { limitPublicCalls } from '../rateLimits/limitPublicCalls.js';
import { consumeEmailCode } from './emailCodes.js';
import { ignoreMissingAccount } from './ignoreMissingAccount.js';
import { issueCustomToken, revokeSessions } from './sessions.js';

const argumentSchema = v.strictObject({
  email: emailSchema,
  code: accessCodeSchema,
  newPassword: v.optional(newPasswordSchema),
});

/**
 * Anyone can register a password for an unverified address. Unless the caller is signed in to that account, its
 * password and sessions are therefore revoked. emailVerified is set last, so that an interrupted revocation is repeated.
 */
async function claimAccount(context, account, newPassword) {
  const { auth, caller } = context;
  const hasUntrustedCredentials = !account.emailVerified && caller.userId !== account.uid;
  if (newPassword || hasUntrustedCredentials) {
    await auth.updateUser(account.uid, { password: newPassword ?? randomUUID() });
    await revokeSessions(context, account.uid);
  }
  if (!account.emailVerified) await auth.updateUser(account.uid, { emailVerified: true });
  return { needsNewPassword: hasUntrustedCredentials && !newPassword };
}

/** Proves an address, creates its account if there is none, and returns `{ customToken, needsNewPassword }`. */
export const redeemEmailCode = defineCallable(
  { argumentSchema, access: 'public' },
  async ({ email, code, newPassword }, context) => {
    const { auth } = context;
    await limitPublicCalls(context, 'redeemEmailCode');
    await consumeEmailCode(context, { email, code });
    const account =
      (await auth.getUserByEmail(email).catch(ignoreMissingAccount)) ??
      (await auth.createUser({ email, emailVerified: true }));
    const { needsNewPassword } = await claimAccount(context, account, newPassword);
    return { customToken: await issueCustomToken(context, account.uid), needsNewPassword };
  },
);
