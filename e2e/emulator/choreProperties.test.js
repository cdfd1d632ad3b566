import assert from 'node:assert/strict';
import { test } from 'node:test';
import { choreDefinition } from '@porchlight/common/collections';
import { HOUR_MS } from '@porchlight/common/limits';
import { getLocalDate } from '@porchlight/common/time';
import fc from 'fast-check';
import { createChoreFixture } from '../support/createChoreFixture.js';

const TIME_ZONE = 'America/Los_Angeles';

/** Resolves to the live instances, the latest first. */
async function listChores(fixture) {
  const chores = (await fixture.getDocuments('chores')).filter(({ deletedAt }) => deletedAt === null);
  return chores.sort((left, right) => right.dueDate.localeCompare(left.dueDate));
}

/** An undo targets a done chore if there is one. */
function pickChore(chores, { actionName, choreIndex }) {
  const doneChores = chores.filter(({ status }) => status === 'done');
  const candidates = actionName === 'reopenChore' && doneChores.length > 0 ? doneChores : chores;
  return candidates[choreIndex % candidates.length];
}

/** Returns functions of `(chore, step)`, by action name. */
function createActions(fixture) {
  const { backend, owner, adult, child, sibling, spaceId, tickChore } = fixture;
  const sentTicks = [];
  const getAssignee = (chore) => (chore.assigneeId === child.userId ? child : sibling);
  const editChore = (chore, operation, fields) => tickChore(operation, { user: owner, documentId: chore.id, fields });
  const updateChore = (chore, fields) => fixture.updateWithTrigger('handleChoreWrite', 'chores', chore.id, fields);

  function sendTick(operation, chore, { isAdult, delayHours }) {
    const user = isAdult ? adult : getAssignee(chore);
    sentTicks.push([operation, { user, documentId: chore.id, editedAt: backend.clock.now() - delayHours * HOUR_MS }]);
    return tickChore(...sentTicks.at(-1));
  }

  return {
    completeChore: (chore, step) => sendTick('completeChore', chore, step),
    reopenChore: (chore, step) => sendTick('reopenChore', chore, step),
    async completeOnTwoDevices(chore, step) {
      for (const isAdult of [false, true]) await sendTick('completeChore', chore, { ...step, isAdult });
    },
    async replayTicks() {
      for (const tick of sentTicks.slice(-3).reverse()) await tickChore(...tick);
    },
    reassignChore: (chore, { amount }) =>
      updateChore(chore, { assigneeId: (getAssignee(chore) === child ? sibling : child).userId, points: amount }),
    async deleteAndRestoreChore(chore) {
      await editChore(chore, 'delete', {});
      const fields = Object.fromEntries(choreDefinition.editableFields.map((name) => [name, chore[name]]));
      await editChore(chore, 'restore', fields);
    },
    async redeemReward({ assigneeId: childId }) {
      const request = { spaceId, redemptionId: crypto.randomUUID() };
      await backend.callAs(adult.userId, 'requestRewardForChild', { ...request, rewardId: 'reward', childId });
      await backend
        .callAs(owner.userId, 'decideRedemption', { ...request, status: 'approved' })
        .catch(({ details }) => assert.equal(details.errorCode, 'not-enough-points'));
    },
    advanceClock: (_chore, { amount }) => backend.advanceTime(amount * HOUR_MS),
    runRollover: () => backend.runJob('runMidnightRollover'),
  };
}

const ACTION_WEIGHTS = {
  completeChore: 3,
  reopenChore: 4,
  completeOnTwoDevices: 2,
  replayTicks: 1,
  reassignChore: 1,
  deleteAndRestoreChore: 1,
  redeemReward: 2,
  advanceClock: 2,
  runRollover: 1,
};

const stepArbitrary = fc.record({
  actionName: fc.oneof(
    ...Object.entries(ACTION_WEIGHTS).map(([name, weight]) => ({ arbitrary: fc.constant(name), weight })),
  ),
  choreIndex: fc.constantFrom(0, 0, 1, 1, 2),
  isAdult: fc.boolean(),
  delayHours: fc.constantFrom(0, 0, 0, 20, 80),
  amount: fc.integer({ min: 1, max: 60 }),
});

/** Each balance equals its history and is not negative, and exactly the done chores have one unreversed award. */
async function assertPointInvariants(fixture) {
  const [chores, entries, ...balances] = await Promise.all([
    listChores(fixture),
    fixture.getDocuments('pointEntries'),
    ...[fixture.child, fixture.sibling].map(fixture.getPoints),
  ]);
  assert.ok(Math.min(...balances) >= 0, `balances=${balances}`);
  const entryIds = new Set(entries.map(({ id }) => id));
  const awardIds = entries
    .filter(({ id, kind }) => kind === 'chore' && !entryIds.has(`${id}_undo`))
    .map(({ id }) => id);
  const doneChores = chores.filter(({ status }) => status === 'done');
  assert.deepEqual(awardIds.sort(), doneChores.map(({ pointEntryId }) => pointEntryId).sort());
  return entries;
}

/** No date has two instances, and only the latest, which is open and not in the past, has no next instance. */
async function assertSeriesInvariants(fixture) {
  const chores = await listChores(fixture);
  assert.equal(new Set(chores.map(({ dueDate }) => dueDate)).size, chores.length);
  assert.deepEqual(
    chores.filter(({ nextDueDate }) => !nextDueDate).map(({ id, status }) => [id, status]),
    [[chores[0].id, 'open']],
  );
  assert.ok(chores[0].dueDate >= getLocalDate(fixture.backend.clock.now(), TIME_ZONE));
}

test('keeps the history equal to the balance, one award per done chore and one next instance', async () => {
  const entryKinds = new Set();
  const property = fc.asyncProperty(fc.array(stepArbitrary, { minLength: 25, maxLength: 25 }), async (steps) => {
    const fixture = await createChoreFixture({ localTime: '2027-03-12T09:00', timeZone: TIME_ZONE });
    const { backend, owner, child, sibling, spaceId } = fixture;
    await fixture.createChore({ rrule: 'FREQ=DAILY', rotationIds: [child.userId, sibling.userId] });
    await backend.createDocuments(owner, spaceId, 'rewards', [{ id: 'reward', title: 'Sticker', cost: 7 }]);
    const actions = createActions(fixture);
    for (const step of steps) {
      await actions[step.actionName](pickChore(await listChores(fixture), step), step);
      for (const { kind } of await assertPointInvariants(fixture)) entryKinds.add(kind);
    }
    await actions.runRollover();
    await assertSeriesInvariants(fixture);
  });
  await fc.assert(property, { seed: 8, numRuns: 3, unbiased: true, endOnFailure: true });
  assert.deepEqual([...entryKinds].sort(), ['chore', 'reward', 'undo']);
});
