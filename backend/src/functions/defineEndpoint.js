import { HttpsError, onRequest } from 'firebase-functions/https';
import { authorizeCaller } from './authorizeCaller.js';
import { createRejection } from './createRejection.js';
import { parseArguments } from './parseArguments.js';
import { resolveOptions } from './resolveOptions.js';

const REFUSED_TOKEN_CODES = [
  'argument-error',
  'id-token-expired',
  'id-token-revoked',
  'user-disabled',
  'user-not-found',
];

async function verifyBearerToken(auth, { headers }) {
  const idToken = headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  if (!idToken) throw createRejection('unauthenticated', 'session-expired', 'Missing ID token');
  try {
    return await auth.verifyIdToken(idToken);
  } catch (error) {
    if (!REFUSED_TOKEN_CODES.some((code) => error.code === `auth/${code}`)) throw error;
    throw createRejection('unauthenticated', 'session-expired', `ID token refused with code=${error.code}`);
  }
}

/**
 * The wrapper of every HTTP endpoint, for bodies that a callable's JSON cannot carry. It checks the method, the
 * bearer token, the result of `readArguments(request)` and the caller's role in `args.spaceId`, then calls
 * `handleRequest(args, { ...context, caller, request, response })`. A rejection is sent as a callable's error body.
 * Other options go to onRequest.
 */
export function defineEndpoint(
  { method, argumentSchema, readArguments = ({ query }) => query, callerRoles, ...options },
  handleRequest,
) {
  return (context) =>
    onRequest(resolveOptions(options, context), async (request, response) => {
      response.set({ 'Cache-Control': 'private, no-store', 'X-Content-Type-Options': 'nosniff' });
      if (request.method !== method) {
        response.set('Allow', method).sendStatus(405);
        return;
      }
      try {
        const token = await verifyBearerToken(context.auth, request);
        const args = parseArguments(argumentSchema, readArguments(request));
        const authorization = await authorizeCaller(context.firestore, { token, spaceId: args.spaceId, callerRoles });
        const caller = { userId: token.uid, token, ...authorization };
        await handleRequest(args, { ...context, caller, request, response });
      } catch (error) {
        if (!(error instanceof HttpsError)) throw error;
        response.status(error.httpErrorCode.status).json({ error });
      }
    });
}
