import { setTimeout as waitMs } from 'node:timers/promises';
import { getCollectionDefinition } from '@porchlight/common/collections';
import { isCommand } from '@porchlight/common/mutations';
import { GrpcStatus } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import * as v from 'valibot';
import { COMMAND_HANDLERS } from './commandHandlers.js';
import { commitDocumentMutations } from './commitDocumentMutations.js';

const CONTENTION_CODES = [
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ABORTED,
];
const MAX_ATTEMPT_COUNT = 20;
const RETRY_DELAY_STEP_MS = 25;

function isCommandRequest({ mutation }) {
  return isCommand(getCollectionDefinition(mutation.collection), mutation.operation);
}

function runCommand({ mutation, membership }, context) {
  const { schema } = getCollectionDefinition(mutation.collection).commands[mutation.operation];
  if (!v.is(schema, mutation.fields)) return { status: 'rejected', errorCode: 'invalid-document' };
  return COMMAND_HANDLERS[mutation.operation](mutation, { ...context, membership });
}

async function commitHalves(requests, context) {
  const middleIndex = Math.ceil(requests.length / 2);
  const firstResults = await commitInOrder(requests.slice(0, middleIndex), context);
  return [...firstResults, ...(await commitInOrder(requests.slice(middleIndex), context))];
}

/**
 * Returns a result for each request. A list is halved around a command or a contended document, so that only that
 * document is retried.
 */
export async function commitInOrder(requests, context, attemptCount = 1) {
  if (requests.length === 0) return [];
  if (requests.some(isCommandRequest)) {
    return requests.length === 1 ? [await runCommand(requests[0], context)] : commitHalves(requests, context);
  }
  try {
    return await commitDocumentMutations(requests, context);
  } catch (error) {
    if (!CONTENTION_CODES.includes(error.code)) throw error;
    if (requests.length > 1) return commitHalves(requests, context);
    if (attemptCount === MAX_ATTEMPT_COUNT)
      throw new HttpsError('aborted', `Contention after attemptCount=${attemptCount}`);
    await waitMs(Math.random() * RETRY_DELAY_STEP_MS * attemptCount);
    return commitInOrder(requests, context, attemptCount + 1);
  }
}
