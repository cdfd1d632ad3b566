import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createChoreFixture } from '../support/createChoreFixture.js';
import { matchRejection } from '../support/emulators.js';

const REQUEST_FIELDS = { rewardId: 'reward', title: 'Ice cream', cost: 20 };

/** The child has 30 points, and the reward costs 20. */
async function createRewardFixture() {
  const fixture = await createChoreFixture();
  const { backend, owner, child, spaceId } = fixture;
  await fixture.createChore({ points: 30 });
  await fixture.tickChore('completeChore');
  await backend.createDocuments(owner, spaceId, 'rewards', [{ id: 'reward', title: 'Ice cream', cost: 20 }]);
  return {
    ...fixture,
    requestReward: (documentId) =>
      fixture.commitEdit(child, { collection: 'redemptions', documentId, operation: 'create', fields: REQUEST_FIELDS }),
    decideRequest: (redemptionId, status, user = owner) =>
      backend.callAs(user.userId, 'decideRedemption', { spaceId, redemptionId, status }),
  };
}

test('approves exactly one of two concurrent requests that together exceed the balance', async () => {
  const { requestReward, decideRequest, getPoints } = await createRewardFixture();
  await Promise.all(['first', 'second'].map(requestReward));
  const results = await Promise.allSettled(['first', 'second'].map((id) => decideRequest(id, 'approved')));
  const outcomes = results.map(({ value, reason }) => value?.status ?? reason.details.errorCode);
  assert.deepEqual(outcomes.sort(), ['approved', 'not-enough-points']);
  assert.equal(await getPoints(), 10);
});

test('charges an approval once, and rejects an undo of the spent points with points-already-spent', async () => {
  const { adult, requestReward, decideRequest, tickChore, getDocument, getPoints } = await createRewardFixture();
  await requestReward('request');
  await assert.rejects(decideRequest('request', 'approved', adult), matchRejection('role-not-permitted'));
  await decideRequest('request', 'approved');
  await decideRequest('request', 'approved');
  await assert.rejects(decideRequest('request', 'declined'), matchRejection('redemption-decided'));
  assert.equal(await requestReward('request'), 'operation-not-permitted');
  assert.equal(await tickChore('reopenChore'), 'points-already-spent');
  assert.deepEqual([(await getDocument('chores/chore')).status, await getPoints()], ['done', 10]);
});

test("notifies the owner of an adult's request for a child, and the child of the decision", async () => {
  const { backend, owner, adult, child, spaceId, spacePath, ...fixture } = await createRewardFixture();
  const requestForChild = (caller, { userId: childId }) =>
    backend.callAs(caller.userId, 'requestRewardForChild', {
      spaceId,
      redemptionId: 'request',
      rewardId: 'reward',
      childId,
    });
  await assert.rejects(requestForChild(fixture.sibling, child), matchRejection('role-not-permitted'));
  await assert.rejects(requestForChild(adult, adult), matchRejection('invalid-argument'));

  const path = `${spacePath}/redemptions/request`;
  await fixture.runWithTrigger('handleRedemptionWrite', path, () => requestForChild(adult, child));
  await fixture.runWithTrigger('handleRedemptionWrite', path, () => fixture.decideRequest('request', 'declined'));
  assert.deepEqual(
    backend.pushGateway.sends.map(({ userId, payload }) => [userId, payload.type, payload.actorId]),
    [
      [owner.userId, 'rewardRequested', child.userId],
      [child.userId, 'rewardDeclined', owner.userId],
    ],
  );
  assert.equal(await fixture.getPoints(), 30);
});
