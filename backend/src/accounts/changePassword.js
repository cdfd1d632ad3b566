import { MINUTE_MS } from '@porchlight/common/limits';
import { newPasswordSchema } from '@porchlight/common/schemas';
import * as v from 'valibot';
import { createRejection } from '../functions/createRejection.js';
import { defineCallable } from '../functions/defineCallable.js';
import { issueCustomToken, revokeSessions } from './sessions.js';

const MAX_SIGN_IN_AGE_MS = 5 * MINUTE_MS;

/**
 * Replaces the password and revokes every session that began before the caller's sign-in, so the caller's listeners
 * stay open. Returns `{ customToken }`, because a password change revokes the caller's refresh token too.
 */
export const changePassword = defineCallable(
  { argumentSchema: v.strictObject({ newPassword: newPasswordSchema }) },
  async ({ newPassword }, context) => {
    const { userId, user, token } = context.caller;
    if (user.childProfileSpaceId) {
      throw createRejection('permission-denied', 'child-profile-restricted', `userId=${userId} is a child profile`);
    }
    const signedInAt = token.auth_time * 1000;
    if (context.clock.now() - signedInAt > MAX_SIGN_IN_AGE_MS) {
      const message = `auth_time=${token.auth_time} is older than MAX_SIGN_IN_AGE_MS=${MAX_SIGN_IN_AGE_MS}`;
      throw createRejection('failed-precondition', 'recent-sign-in-required', message);
    }
    await context.auth.updateUser(userId, { password: newPassword });
    await revokeSessions(context, userId, signedInAt);
    return { customToken: await issueCustomToken(context, userId) };
  },
);
