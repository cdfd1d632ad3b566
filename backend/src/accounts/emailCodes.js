import { createHash, randomUUID } from 'node:crypto';
import { LIMITS, MINUTE_MS } from '@porchlight/common/limits';
import { createRejection } from '../functions/createRejection.js';
import { generateAccessCode } from '../invites/generateAccessCode.js';
import { hashCode } from './hashCode.js';

function getEmailCodeRef(firestore, email) {
  return firestore.doc(`emailCodes/${createHash('sha256').update(email).digest('hex')}`);
}

/** Resolves to a new code for `email`, which replaces any earlier one. */
export async function createEmailCode({ firestore, clock }, email) {
  const code = generateAccessCode();
  const salt = randomUUID();
  await getEmailCodeRef(firestore, email).set({
    salt,
    codeHash: await hashCode(code, salt),
    failedAttemptCount: 0,
    expiresAt: clock.now() + LIMITS.emailCodeLifetimeMs,
  });
  return code;
}

function validateRecord(record, now) {
  if (!record || record.expiresAt <= now) {
    throw createRejection('failed-precondition', 'email-code-expired', `No unexpired code for email at now=${now}`, {
      limit: LIMITS.emailCodeLifetimeMs / MINUTE_MS,
    });
  }
  const limit = LIMITS.failedAttemptsPerEmailCode;
  if (record.failedAttemptCount >= limit) {
    throw createRejection('resource-exhausted', 'email-code-locked', `Reached failedAttemptsPerEmailCode=${limit}`, {
      limit,
    });
  }
}

/** Deletes the code of `email` if it equals `code`. Otherwise counts a failed attempt and throws. */
export async function consumeEmailCode({ firestore, clock }, { email, code }) {
  const reference = getEmailCodeRef(firestore, email);
  const isConsumed = await firestore.runTransaction(async (transaction) => {
    const record = (await transaction.get(reference)).data();
    validateRecord(record, clock.now());
    const isMatch = (await hashCode(code, record.salt)) === record.codeHash;
    if (isMatch) transaction.delete(reference);
    else transaction.update(reference, { failedAttemptCount: record.failedAttemptCount + 1 });
    return isMatch;
  });
  if (!isConsumed) throw createRejection('permission-denied', 'email-code-wrong', 'code does not match codeHash');
}
