import assert from 'node:assert/strict';
import { createHash, randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { HOUR_MS, LIMITS } from '@porchlight/common/limits';
import dictionary from '@porchlight/mobile/src/i18n/en/index.js';
import { createIsolatedBackend, matchRejection } from '../support/emulators.js';
import { readProductSources } from '../support/readProductSources.js';

/** Valid arguments of each callable that runs before a user has signed in, or after they have signed out. */
const PUBLIC_CALLABLE_ARGUMENTS = {
  getAccountStatus: { userId: 'user1', statusKey: randomUUID() },
  redeemEmailCode: { email: 'user1@porchlight.test', code: 'OOOOOO' },
  redeemPairingCode: { code: 'OOOOOO' },
  requestEmailCode: { email: 'user1@porchlight.test', purpose: 'signIn' },
  revokeLocationSharing: { spaceId: 'space1', userId: 'user1', revocationKey: randomUUID() },
};

const backend = createIsolatedBackend();
const callableNames = Object.keys(backend.functions).filter(
  (name) => backend.functions[name].__endpoint.callableTrigger,
);
const sourcesByPath = new Map(Object.entries(readProductSources()));

async function findCallablesWithout(expectedErrorCode, callFunction) {
  const results = await Promise.allSettled(callableNames.map(callFunction));
  return callableNames.filter((_name, index) => results[index].reason?.details?.errorCode !== expectedErrorCode).sort();
}

async function createListFixture() {
  const owner = await backend.createUser('Owner');
  const spaceId = await backend.createSpace(owner);
  await backend.createDocuments(owner, spaceId, 'listItems', [
    { id: 'milk', listId: 'shopping', position: 0, text: 'Milk' },
  ]);
  const target = {
    spaceId,
    collection: 'listItems',
    documentId: 'milk',
    operation: 'update',
    editedAt: backend.clock.now() + 1,
  };
  return {
    commitEdits: (edits) =>
      backend.commitAs(
        owner.userId,
        edits.map((edit) => ({ ...target, ...edit })),
      ),
    getMilk: () => backend.getDocument(`spaces/${spaceId}/listItems/milk`),
  };
}

test('calls onCall only in the shared wrapper', () => {
  const paths = [...sourcesByPath].filter(([, source]) => /\bonCall\(/.test(source)).map(([path]) => path);
  assert.deepEqual(paths, ['backend/src/functions/defineCallable.js']);
});

test('rejects a signed-out caller with session-expired in every callable but the public ones', async () => {
  assert.ok(callableNames.includes('commitMutations'));
  assert.deepEqual(
    await findCallablesWithout('session-expired', (name) => backend.callAs(null, name)),
    Object.keys(PUBLIC_CALLABLE_ARGUMENTS),
  );
});

for (const [name, args] of Object.entries(PUBLIC_CALLABLE_ARGUMENTS)) {
  test(`rejects ${name} for an hour, without a write, from an IP address that has reached its limit`, async () => {
    const { firestore, callAs, getDocuments, advanceTime } = createIsolatedBackend();
    const isLimited = (ipAddress) =>
      callAs(null, name, args, { ipAddress }).then(
        () => false,
        ({ details }) => details.errorCode === 'too-many-attempts',
      );
    assert.equal(await isLimited('first'), false);
    const ipKeys = [name, 'code'].map((prefix) => createHash('sha256').update(`${prefix}/ip/first`).digest('hex'));
    const { id, attempts } = (await getDocuments('rateLimits')).find((record) => ipKeys.includes(record.id));
    const recordRef = firestore.doc(`rateLimits/${id}`);
    const { writeTime } = await recordRef.update({
      attempts: Array(LIMITS.publicCallsPerIpAddressHour).fill(attempts[0]),
    });

    assert.deepEqual([await isLimited('first'), await isLimited('second')], [true, false]);
    assert.deepEqual((await recordRef.get()).updateTime, writeTime);
    advanceTime(HOUR_MS);
    assert.equal(await isLimited('first'), false);
  });
}

test('rejects arguments of the wrong shape with invalid-argument in every callable', async () => {
  const { userId } = await backend.createUser('Caller');
  for (const args of [null, 'text', { plan: 'premium' }]) {
    assert.deepEqual(await findCallablesWithout('invalid-argument', (name) => backend.callAs(userId, name, args)), []);
  }
});

test('has a dictionary entry for every errorCode in the functions and the sync layer', () => {
  const pattern = /(?:createRejection\(\s*'[\w-]+',\s*|rejectMutation\(|errorCode: )'([\w-]+)'/g;
  const errorCodes = new Set(
    [...[...sourcesByPath.values()].join().matchAll(pattern)].map(([, errorCode]) => errorCode),
  );
  assert.ok(errorCodes.has('not-a-member'));
  assert.deepEqual(
    [...errorCodes].filter((errorCode) => !dictionary[`error.${errorCode}`]),
    [],
  );
});

test('rejects only the malformed mutations of a call', async () => {
  const { commitEdits, getMilk } = await createListFixture();
  const results = await commitEdits([
    { collection: 'unknown' },
    { operation: 'constructor' },
    { fields: { toString: 'text' } },
    {
      operation: 'create',
      documentId: 'eggs',
      fields: { listId: 'shopping', position: 0, text: 'Eggs', constructor: 1 },
    },
    { fields: { text: 'Locked' }, editedAt: backend.clock.now() + LIMITS.editTimeToleranceMs + 1 },
    { fields: { text: 'Oat milk' } },
  ]);
  assert.deepEqual(
    results.map(({ status, errorCode }) => errorCode ?? status),
    [
      'invalid-document',
      'operation-not-permitted',
      'invalid-document',
      'invalid-document',
      'edit-time-in-future',
      'applied',
    ],
  );
  assert.equal((await getMilk()).text, 'Oat milk');
});

test('rejects a call with more than mutationsPerCall mutations', async () => {
  const mutations = Array.from({ length: LIMITS.mutationsPerCall + 1 }, (_value, index) => ({ id: `m${index}` }));
  await assert.rejects(backend.callAs('caller', 'commitMutations', { mutations }), matchRejection('invalid-argument'));
});

test('keeps the latest of 20 concurrent edits of one document', async () => {
  const { commitEdits, getMilk } = await createListFixture();
  const edits = Array.from({ length: 20 }, (_value, index) => ({
    fields: { text: `Edit ${index + 1}` },
    editedAt: backend.clock.now() + index + 1,
  }));
  await Promise.all(edits.map((edit) => commitEdits([edit])));
  assert.equal((await getMilk()).text, 'Edit 20');
});
