import { onCall } from 'firebase-functions/https';
import { authorizeCaller } from './authorizeCaller.js';
import { createRejection } from './createRejection.js';
import { parseArguments } from './parseArguments.js';
import { resolveOptions } from './resolveOptions.js';

/** Google's front end appends the peer's address; earlier entries come from the client. */
function getIpAddress({ headers, ip }) {
  return headers['x-forwarded-for']?.split(',').at(-1).trim() ?? ip;
}

/**
 * The wrapper of every callable. It checks the caller, the arguments and the membership, then calls
 * `handleCall(args, { ...context, caller })`, where caller is `{ userId, token, ipAddress, membership | user }`.
 * - callerRoles: the caller needs one of these roles in `args.spaceId`.
 * - access: 'account' needs a user document (or the membership), 'token' only an ID token, 'public' nothing.
 * Other options go to onCall.
 */
export function defineCallable({ argumentSchema, callerRoles, access = 'account', ...options }, handleCall) {
  return (context) =>
    onCall(resolveOptions(options, context), async ({ auth, data, rawRequest }) => {
      if (!auth && access !== 'public') throw createRejection('unauthenticated', 'session-expired', 'Missing ID token');
      const args = parseArguments(argumentSchema, data);
      const token = auth && { ...auth.token, uid: auth.uid };
      const caller = { userId: auth?.uid, token, ipAddress: getIpAddress(rawRequest) };
      if (access === 'account') {
        Object.assign(caller, await authorizeCaller(context.firestore, { token, spaceId: args.spaceId, callerRoles }));
      }
      return handleCall(args, { ...context, caller });
    });
}
