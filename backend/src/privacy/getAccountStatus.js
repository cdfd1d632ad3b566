import { idSchema } from '@porchlight/common/schemas';
import * as v from 'valibot';
import { ignoreMissingAccount } from '../accounts/ignoreMissingAccount.js';
import { defineCallable } from '../functions/defineCallable.js';

/** Public, because a signed-out device has no token, and Firebase Auth reports a deletion like any revocation. */
export const getAccountStatus = defineCallable(
  { argumentSchema: v.strictObject({ userId: idSchema }), access: 'public' },
  async ({ userId }, { firestore, auth }) => {
    const user = (await firestore.doc(`users/${userId}`).get()).data();
    if (user) return { isDeleted: Boolean(user.deletionRequestedAt) };
    return { isDeleted: !(await auth.getUser(userId).catch(ignoreMissingAccount)) };
  },
);
