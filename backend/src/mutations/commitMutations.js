import { LIMITS } from '@porchlight/common/limits';
import { mutationSchema } from '@porchlight/common/mutations';
import { idSchema } from '@porchlight/common/schemas';
import { ALL_ROLES } from '@porchlight/common/spaces';
import * as v from 'valibot';
import { serializeDocument } from '../firestore/documents.js';
import { authorizeCaller } from '../functions/authorizeCaller.js';
import { defineCallable } from '../functions/defineCallable.js';
import { commitInOrder } from './commitInOrder.js';

// Each mutation is validated separately, so that a malformed one does not fail the others.
const argumentSchema = v.strictObject({
  mutations: v.pipe(v.array(v.looseObject({ id: idSchema })), v.maxLength(LIMITS.mutationsPerCall)),
});

/** Returns null for a space without a membership. A revoked token fails the whole call, which drops no edit. */
async function getAuthorization(spaceId, { firestore, caller }) {
  try {
    return await authorizeCaller(firestore, { token: caller.token, spaceId, callerRoles: spaceId && ALL_ROLES });
  } catch (error) {
    if (error.details?.errorCode === 'not-a-member') return null;
    throw error;
  }
}

async function prepareRequest(mutation, authorizationsBySpaceId, context) {
  if (!v.is(mutationSchema, mutation)) return { mutation, errorCode: 'invalid-document' };
  if (mutation.editedAt > context.clock.now() + LIMITS.editTimeToleranceMs)
    return { mutation, errorCode: 'edit-time-in-future' };
  const { spaceId } = mutation;
  if (!authorizationsBySpaceId.has(spaceId)) authorizationsBySpaceId.set(spaceId, getAuthorization(spaceId, context));
  const authorization = await authorizationsBySpaceId.get(spaceId);
  return authorization ? { mutation, membership: authorization.membership } : { mutation, errorCode: 'not-a-member' };
}

/**
 * Answers `{ id, status, document | errorCode }` for each mutation. `document` is the merged document, with the
 * `updatedAt` that it had before this call. The caller is authorized for each mutation's own spaceId.
 */
export const commitMutations = defineCallable({ argumentSchema, access: 'token' }, async ({ mutations }, context) => {
  const authorizationsBySpaceId = new Map();
  const requests = await Promise.all(
    mutations.map((mutation) => prepareRequest(mutation, authorizationsBySpaceId, context)),
  );
  const validRequests = requests.filter(({ errorCode }) => !errorCode);
  const committedResults = await commitInOrder(validRequests, context);
  const results = requests.map(({ mutation, errorCode }) => {
    const { document, ...result } = errorCode ? { status: 'rejected', errorCode } : committedResults.shift();
    return { id: mutation.id, ...result, ...(document && { document: serializeDocument(document) }) };
  });
  return { results };
});
