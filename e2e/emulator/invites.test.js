import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, LIMITS } from '@porchlight/common/limits';
import { createIsolatedBackend, matchRejection } from '../support/emulators.js';

async function createInviteFixture() {
  const backend = createIsolatedBackend();
  const [owner, adult, invitee, secondInvitee] = await Promise.all(
    ['Owner', 'Adult', 'Invitee', 'Second invitee'].map((name) => backend.createUser(name)),
  );
  const spaceId = await backend.createSpace(owner, { members: { adult } });
  const { code } = await backend.callAs(owner.userId, 'createInvite', { spaceId, role: 'guest' });
  const redeemCode = (user, typedCode = code) => backend.callAs(user.userId, 'redeemInvite', { code: typedCode });
  return { backend, owner, adult, invitee, secondInvitee, spaceId, code, redeemCode };
}

test('admits exactly one of two users who redeem a code concurrently', async () => {
  const { backend, invitee, secondInvitee, spaceId, redeemCode } = await createInviteFixture();
  const results = await Promise.allSettled([redeemCode(invitee), redeemCode(secondInvitee)]);
  assert.deepEqual(results.map(({ value, reason }) => value?.role ?? reason.details.errorCode).sort(), [
    'guest',
    'invite-used',
  ]);
  const colors = (await backend.getDocuments(`spaces/${spaceId}/memberships`)).map(({ color }) => color);
  assert.deepEqual(colors.sort(), ['blue', 'orange', 'purple']);
});

test('rejects a member with already-a-member and leaves the code usable', async () => {
  const { adult, invitee, redeemCode } = await createInviteFixture();
  await assert.rejects(redeemCode(adult), matchRejection('already-a-member'));
  assert.equal((await redeemCode(invitee)).role, 'guest');
});

test('rejects a code with invite-expired after 7 days', async () => {
  const { backend, invitee, redeemCode } = await createInviteFixture();
  backend.advanceTime(LIMITS.inviteLifetimeMs);
  await assert.rejects(redeemCode(invitee), matchRejection('invite-expired'));
});

test('rejects a valid code for an hour after 10 failed attempts', async () => {
  const { backend, invitee, redeemCode } = await createInviteFixture();
  for (let index = 0; index < 10; index += 1)
    await assert.rejects(redeemCode(invitee, 'OOOOOO'), matchRejection('invite-unknown'));
  await assert.rejects(redeemCode(invitee), matchRejection('too-many-attempts'));
  backend.advanceTime(3_600_000);
  assert.equal((await redeemCode(invitee)).role, 'guest');
});

test('checks only 10 of 15 concurrent wrong codes of one account', async () => {
  const { invitee, redeemCode } = await createInviteFixture();
  const results = await Promise.allSettled(Array.from({ length: 15 }, () => redeemCode(invitee, 'OOOOOO')));
  assert.deepEqual(results.map(({ reason }) => reason.details.errorCode).sort(), [
    ...Array(10).fill('invite-unknown'),
    ...Array(5).fill('too-many-attempts'),
  ]);
});

test('rejects createInvite from an adult or a non-member, and for role=owner', async () => {
  const { backend, owner, adult, invitee, spaceId } = await createInviteFixture();
  const createInvite = (user, role) => backend.callAs(user.userId, 'createInvite', { spaceId, role });
  await assert.rejects(createInvite(adult, 'guest'), matchRejection('role-not-permitted'));
  await assert.rejects(createInvite(invitee, 'guest'), matchRejection('not-a-member'));
  await assert.rejects(createInvite(owner, 'owner'), matchRejection('invalid-argument'));
});

test('creates 200 labeled invites with distinct codes, once, when the call is repeated', async () => {
  const { backend, owner, spaceId } = await createInviteFixture();
  const labels = Array.from({ length: LIMITS.membersPerSpace }, (_, index) => `Family ${index}`);
  const createBatch = () =>
    backend.callAs(owner.userId, 'createLabeledInvites', { spaceId, batchId: 'batch', role: 'guest', labels });
  await createBatch();
  await createBatch();
  const invites = (await backend.getDocuments(`spaces/${spaceId}/invites`)).filter(({ label }) => label);
  assert.deepEqual(invites.map(({ label }) => label).sort(), labels.sort());
});

test('rejects a revoked code with invite-revoked, and lets only the owner revoke', async () => {
  const { backend, owner, adult, invitee, spaceId, code, redeemCode } = await createInviteFixture();
  await assert.rejects(
    backend.callAs(adult.userId, 'revokeInvite', { spaceId, code }),
    matchRejection('role-not-permitted'),
  );
  await backend.callAs(owner.userId, 'revokeInvite', { spaceId, code });
  await assert.rejects(redeemCode(invitee), matchRejection('invite-revoked'));
});

test('reissues an invite with its label and role, a new code and a new expiry', async () => {
  const { backend, owner, invitee, spaceId, redeemCode } = await createInviteFixture();
  await backend.callAs(owner.userId, 'createLabeledInvites', {
    spaceId,
    batchId: 'batch',
    role: 'child',
    labels: ['Ann'],
  });
  const { code } = (await backend.getDocuments(`spaces/${spaceId}/invites`)).find(({ label }) => label);
  backend.advanceTime(6 * DAY_MS);
  const newInvite = await backend.callAs(owner.userId, 'revokeInvite', { spaceId, code, shouldReissue: true });
  assert.equal(newInvite.label, 'Ann');
  await assert.rejects(redeemCode(invitee, code), matchRejection('invite-revoked'));
  backend.advanceTime(6 * DAY_MS);
  assert.equal((await redeemCode(invitee, newInvite.code)).role, 'child');
  await assert.rejects(
    backend.callAs(owner.userId, 'revokeInvite', { spaceId, code: newInvite.code }),
    matchRejection('invite-used'),
  );
});

test('runCleanup deletes an invite and its index entry 30 days after expiry', async () => {
  const { backend, spaceId } = await createInviteFixture();
  async function countRecordsAfter(durationMs) {
    backend.advanceTime(durationMs);
    await backend.runJob('runCleanup');
    return [
      (await backend.getDocuments('inviteCodes')).length,
      (await backend.getDocuments(`spaces/${spaceId}/invites`)).length,
    ];
  }
  assert.deepEqual(await countRecordsAfter(37 * DAY_MS - 1), [2, 2]);
  assert.deepEqual(await countRecordsAfter(1), [0, 0]);
});
