import { getCollectionDefinition } from '@porchlight/common/collections';
import { isCommand } from '@porchlight/common/mutations';
import * as v from 'valibot';
import { isContentionError, retryOnContention } from '../firestore/contention.js';
import { COMMAND_HANDLERS } from './commandHandlers.js';
import { commitDocumentMutations } from './commitDocumentMutations.js';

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
export async function commitInOrder(requests, context) {
  if (requests.length === 0) return [];
  if (requests.some(isCommandRequest)) {
    return requests.length === 1 ? [await runCommand(requests[0], context)] : commitHalves(requests, context);
  }
  if (requests.length === 1) return retryOnContention(() => commitDocumentMutations(requests, context));
  try {
    return await commitDocumentMutations(requests, context);
  } catch (error) {
    if (!isContentionError(error)) throw error;
    return commitHalves(requests, context);
  }
}
