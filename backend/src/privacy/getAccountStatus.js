import { idSchema } from '@porchlight/common/schemas';
import * as v from 'valibot';
import { defineCallable } from '../functions/defineCallable.js';
import { limitPublicCalls } from '../rateLimits/limitPublicCalls.js';

const argumentSchema = v.strictObject({ userId: idSchema, statusKey: v.pipe(v.string(), v.uuid()) });

/**
 * Public, because a signed-out device has no token, and Firebase Auth reports a deletion like any revocation. Only the
 * user's own devices have read statusKey. With any other key, every account is reported as deleted.
 */
export const getAccountStatus = defineCallable({ argumentSchema, access: 'public' }, async (args, context) => {
  await limitPublicCalls(context, 'getAccountStatus');
  const user = (await context.firestore.doc(`users/${args.userId}`).get()).data();
  return { isDeleted: user?.statusKey !== args.statusKey || Boolean(user.deletionRequestedAt) };
});
