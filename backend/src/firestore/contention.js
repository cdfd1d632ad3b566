import { setTimeout as waitMs } from 'node:timers/promises';
import { GrpcStatus } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

const MAX_ATTEMPT_COUNT = 20;
const RETRY_DELAY_STEP_MS = 25;

/** Whether a write failed because its document changed after the read. */
export function isContentionError({ code }) {
  // Reading GrpcStatus loads the gRPC client, so it is not read at module scope.
  const { FAILED_PRECONDITION, ALREADY_EXISTS, NOT_FOUND, ABORTED } = GrpcStatus;
  return [FAILED_PRECONDITION, ALREADY_EXISTS, NOT_FOUND, ABORTED].includes(code);
}

/**
 * Repeats `readAndWrite()`, whose writes have preconditions, until one attempt meets no contention. Preconditions take
 * no locks, so they make progress on a document where transactions time out.
 */
export async function retryOnContention(readAndWrite) {
  for (let attemptCount = 1; attemptCount <= MAX_ATTEMPT_COUNT; attemptCount += 1) {
    try {
      return await readAndWrite();
    } catch (error) {
      if (!isContentionError(error)) throw error;
      await waitMs(Math.random() * RETRY_DELAY_STEP_MS * attemptCount);
    }
  }
  throw new HttpsError('aborted', `Contention after attemptCount=${MAX_ATTEMPT_COUNT}`);
}
