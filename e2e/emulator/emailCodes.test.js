import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { parseAppLink } from '@porchlight/common/accounts';
import { HOUR_MS, LIMITS, MINUTE_MS } from '@porchlight/common/limits';
import { fetchCodeMail } from '../support/emailCodes.js';
import { createIsolatedBackend, fetchMails, matchRejection } from '../support/emulators.js';

const WRONG_CODE = 'OOOOOO';

function createCodeFixture() {
  const backend = createIsolatedBackend();
  const email = `${randomUUID()}@porchlight.test`;
  const requestMail = (args) => backend.callAs(null, 'requestEmailCode', { email, purpose: 'signIn', ...args });
  const requestCode = async () => {
    await requestMail();
    return (await fetchCodeMail(email)).code;
  };
  const redeemCode = (code) => backend.callAs(null, 'redeemEmailCode', { email, code });
  return { backend, email, requestMail, requestCode, redeemCode };
}

test('mails a code and its link in the requested language, and stores neither the code nor the address', async () => {
  const { backend, email, requestMail } = createCodeFixture();
  await requestMail({ email: ` ${email.toUpperCase()}\n`, language: 'es' });
  const { subject, code, link } = await fetchCodeMail(email);
  assert.equal(subject, 'Inicia sesión en Porchlight');
  assert.deepEqual(parseAppLink(link), { action: 'email-code', email, purpose: 'signIn', code });

  const records = [...(await backend.getDocuments('emailCodes')), ...(await backend.getDocuments('rateLimits'))];
  assert.equal(records.length, 3);
  assert.doesNotMatch(JSON.stringify(records), new RegExp(`${code}|${email}`));
});

test('gives the same reply and mail whether or not the address has an account', async () => {
  const { backend, email, requestMail } = createCodeFixture();
  async function getObservableResult() {
    const reply = await requestMail({ purpose: 'resetPassword' });
    const { subject, text, code } = await fetchCodeMail(email);
    return { reply, subject, text: text.replaceAll(code, '') };
  }
  const resultWithoutAccount = await getObservableResult();
  await backend.createUser('Adult', { email });
  assert.deepEqual(await getObservableResult(), resultWithoutAccount);
});

test('creates a verified account for a new address, and accepts a code once under concurrent use', async () => {
  const { backend, email, requestCode, redeemCode } = createCodeFixture();
  const code = await requestCode();
  const results = await Promise.allSettled([redeemCode(code), redeemCode(` ${code.toLowerCase()} `)]);
  assert.deepEqual(results.map(({ status, reason }) => reason?.details.errorCode ?? status).sort(), [
    'email-code-expired',
    'fulfilled',
  ]);
  assert.equal((await backend.auth.getUserByEmail(email)).emailVerified, true);
});

test('accepts only the newest code, for less than 15 minutes', async () => {
  const { backend, requestCode, redeemCode } = createCodeFixture();
  const [earlierCode, code] = [await requestCode(), await requestCode()];
  await assert.rejects(redeemCode(earlierCode), matchRejection('email-code-wrong'));
  backend.advanceTime(15 * MINUTE_MS);
  await assert.rejects(redeemCode(code), matchRejection('email-code-expired'));
  backend.advanceTime(-1);
  assert.equal((await redeemCode(code)).needsNewPassword, false);
});

test('accepts the right code after 4 failed attempts and rejects it after 5', async () => {
  const { requestCode, redeemCode } = createCodeFixture();
  async function redeemAfterFailures(failureCount) {
    const code = await requestCode();
    for (let index = 0; index < failureCount; index += 1)
      await assert.rejects(redeemCode(WRONG_CODE), matchRejection('email-code-wrong'));
    return redeemCode(code);
  }
  assert.ok((await redeemAfterFailures(4)).customToken);
  await assert.rejects(redeemAfterFailures(5), matchRejection('email-code-locked'));
});

test('sends 5 mails an hour to one address, in any letter case', async () => {
  const { backend, email, requestMail } = createCodeFixture();
  for (let index = 0; index < 5; index += 1) await requestMail();
  await assert.rejects(requestMail({ email: email.toUpperCase() }), matchRejection('too-many-attempts'));
  backend.advanceTime(HOUR_MS);
  await requestMail();
  assert.equal((await fetchMails(email)).length, 6);
});

test('accepts two requests for each member of a full space from one IP address, and rejects the next', async () => {
  const { backend, email } = createCodeFixture();
  const requestMail = (address) =>
    backend.callAs(null, 'requestEmailCode', { email: address, purpose: 'signIn' }, { ipAddress: 'shared' });
  await requestMail(email);
  for (const { id, attempts } of await backend.getDocuments('rateLimits')) {
    const earlierAttempts = Array(2 * LIMITS.membersPerSpace - 1).fill(attempts[0]);
    await backend.firestore.doc(`rateLimits/${id}`).update({ attempts: earlierAttempts });
  }
  await requestMail(`second-${email}`);
  await assert.rejects(requestMail(`third-${email}`), matchRejection('too-many-attempts'));
});

test('rejects an address that contains a second recipient or a header', async () => {
  const { email, requestMail } = createCodeFixture();
  for (const suffix of [', b@porchlight.test', '\r\nBcc: b@porchlight.test']) {
    await assert.rejects(requestMail({ email: email + suffix }), matchRejection('invalid-argument'));
  }
});

test('rejects with mail-not-sent, without the address, when the SMTP server refuses', async ({ mock }) => {
  const { backend, email, requestMail } = createCodeFixture();
  const smtpError = Object.assign(new Error(`No mailbox ${email}`), { code: 'EENVELOPE', responseCode: 550 });
  mock.method(backend.mailTransport, 'sendMail', () => Promise.reject(smtpError));
  await assert.rejects(
    requestMail(),
    (error) => error.details.errorCode === 'mail-not-sent' && !error.message.includes(email),
  );
});

test('runCleanup deletes a code and its rate limit records once each has expired', async () => {
  const { backend, requestMail } = createCodeFixture();
  async function countRecordsAfter(durationMs) {
    backend.advanceTime(durationMs);
    await backend.runJob('runCleanup');
    return [(await backend.getDocuments('emailCodes')).length, (await backend.getDocuments('rateLimits')).length];
  }
  await requestMail();
  assert.deepEqual(await countRecordsAfter(0), [1, 2]);
  assert.deepEqual(await countRecordsAfter(15 * MINUTE_MS), [0, 2]);
  assert.deepEqual(await countRecordsAfter(HOUR_MS), [0, 0]);
});
