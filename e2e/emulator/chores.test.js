import assert from 'node:assert/strict';
import { test } from 'node:test';
import { handleChoreAccessChange } from '@porchlight/backend/src/chores/handleChoreAccessChange.js';
import { getSuccessorId } from '@porchlight/common/chores';
import { getInstant } from '@porchlight/common/time';
import { createChoreFixture } from '../support/createChoreFixture.js';

const DAILY = { rrule: 'FREQ=DAILY' };
const getInstanceId = (dueDate) => getSuccessorId({ id: 'chore', dueDate: '2027-03-01' }, dueDate);

async function listInstances(fixture) {
  const chores = (await fixture.getDocuments('chores')).filter(({ deletedAt }) => deletedAt === null);
  return chores.map(({ dueDate, status }) => `${dueDate} ${status}`).sort();
}

test('awards points once for a concurrent, repeated and replayed completion', async () => {
  const { backend, adult, sibling, createChore, tickChore, getPoints } = await createChoreFixture();
  await createChore();
  assert.equal(await tickChore('completeChore', { user: sibling }), 'not-assignee');
  const editedAt = backend.clock.now();
  await Promise.all([tickChore('completeChore', { editedAt }), tickChore('completeChore', { user: adult })]);
  assert.equal(await tickChore('completeChore'), 'superseded');
  assert.deepEqual([await getPoints(), await getPoints(adult)], [10, 0]);

  assert.equal(await tickChore('reopenChore', { editedAt: editedAt + 1 }), 'superseded', 'an out-of-order undo');
  assert.equal(await tickChore('reopenChore'), 'applied');
  assert.equal(await tickChore('completeChore', { editedAt }), 'superseded', 'a replay after the undo');
  assert.equal(await getPoints(), 0);
});

test('keeps a chore done across delete and restore, and reverses the original award after an edit', async () => {
  const { owner, sibling, createChore, tickChore, getPoints } = await createChoreFixture();
  await createChore();
  await tickChore('completeChore');
  await tickChore('delete', { user: owner });
  assert.equal(await tickChore('reopenChore'), 'document-deleted');
  const fields = { title: 'Feed the dog', assigneeId: sibling.userId, dueDate: '2027-03-01', points: 99 };
  await tickChore('restore', { user: owner, fields });
  assert.equal(await tickChore('completeChore', { user: sibling }), 'superseded');
  assert.equal(await tickChore('reopenChore', { user: owner }), 'applied');
  assert.deepEqual([await getPoints(), await getPoints(sibling)], [0, 0]);
});

test('leaves exactly one next instance after completion, undo and a missed day', async () => {
  const fixture = await createChoreFixture();
  await fixture.createChore(DAILY);
  for (let roundIndex = 0; roundIndex < 2; roundIndex += 1) {
    await fixture.tickChore('completeChore');
    assert.deepEqual(await listInstances(fixture), ['2027-03-01 done', '2027-03-02 open']);
    await fixture.tickChore('reopenChore');
    assert.deepEqual(await listInstances(fixture), ['2027-03-01 open']);
  }
  await fixture.runRolloverAt('2027-03-01T23:59');
  assert.deepEqual(await listInstances(fixture), ['2027-03-01 open']);
  await Promise.all([fixture.runRolloverAt('2027-03-02T00:00'), fixture.runRolloverAt('2027-03-02T00:00')]);
  assert.deepEqual(await listInstances(fixture), ['2027-03-01 missed', '2027-03-02 open']);
  await fixture.runRolloverAt('2027-04-10T12:00');
  assert.deepEqual(await listInstances(fixture), ['2027-03-01 missed', '2027-03-02 missed', '2027-04-10 open']);
});

test('advances a monthly chore that is done a day early, and rejects the next one with tick-too-early', async () => {
  const fixture = await createChoreFixture({ localTime: '2027-02-28T09:00' });
  await fixture.createChore({ dueDate: '2027-03-01', rrule: 'FREQ=MONTHLY;BYMONTHDAY=1' });
  await fixture.tickChore('completeChore');
  assert.equal(await fixture.tickChore('completeChore', { documentId: getInstanceId('2027-04-01') }), 'tick-too-early');
  assert.deepEqual(await listInstances(fixture), ['2027-03-01 done', '2027-04-01 open']);
  assert.equal(await fixture.getPoints(), 10);
});

test('repairs a missed chore with a tick from before midnight for 72 hours, and no longer', async () => {
  const { adult, createChore, tickChore, runRolloverAt, getTime, getPoints, ...fixture } = await createChoreFixture();
  await createChore(DAILY);
  await runRolloverAt('2027-03-04T23:00');
  assert.equal(await tickChore('completeChore', { editedAt: getTime('2027-03-01T22:59') }), 'tick-too-late');
  assert.equal(await tickChore('completeChore', { editedAt: getTime('2027-03-02T00:00') }), 'tick-too-late');
  assert.equal(await tickChore('completeChore', { fields: { tickedAt: getTime('2027-03-01T23:01') } }), 'applied');
  assert.deepEqual(await listInstances(fixture), ['2027-03-01 done', '2027-03-04 open']);

  await tickChore('reopenChore');
  assert.deepEqual(await listInstances(fixture), ['2027-03-01 missed', '2027-03-04 open']);
  assert.equal(await tickChore('completeChore', { user: adult }), 'applied');
  assert.equal(await getPoints(), 10);
});

test('counts a tap that the iOS widget held for up to 30 days', async () => {
  const { child, createChore, tickChore, runRolloverAt, getTime, ...fixture } = await createChoreFixture();
  const steps = [{ id: 'dress', text: 'Get dressed' }];
  await Promise.all([createChore(DAILY), fixture.createRoutine({ steps, pauses: ['2027-03-02/2027-03-31'] })]);
  await runRolloverAt('2027-03-31T10:00');
  const tickedAt = getTime('2027-03-01T10:01');
  assert.equal(await tickChore('completeChore', { fields: { tickedAt: tickedAt - 120_000 } }), 'tick-too-late');
  assert.equal(await tickChore('completeChore', { fields: { tickedAt } }), 'applied');
  await fixture.commitEdit(child, {
    collection: 'routineDays',
    documentId: 'routine_2027-03-01',
    operation: 'setRoutineStep',
    fields: { routineId: 'routine', date: '2027-03-01', stepId: 'dress', isDone: true, tickedAt },
  });
  assert.deepEqual([await fixture.getPoints(), (await fixture.getDocument('routines/routine')).streak], [10, 1]);
});

test('counts offline ticks of derived instances that an undo deleted or the rollover never created', async () => {
  const fixture = await createChoreFixture();
  await fixture.createChore(DAILY);
  await fixture.tickChore('completeChore');
  await fixture.tickChore('reopenChore');
  fixture.backend.setTime(fixture.getTime('2027-03-03T09:00'));
  for (const date of ['2027-03-02', '2027-03-03']) {
    const tick = { documentId: getInstanceId(date), editedAt: fixture.getTime(`${date}T08:00`) };
    assert.equal(await fixture.tickChore('completeChore', { ...tick, fields: { sourceChoreId: 'chore' } }), 'applied');
  }
  const futureTick = { documentId: getInstanceId('2027-03-09'), fields: { sourceChoreId: 'chore' } };
  assert.equal(await fixture.tickChore('completeChore', futureTick), 'document-not-found');
  assert.deepEqual(await listInstances(fixture), [
    '2027-03-01 missed',
    '2027-03-02 done',
    '2027-03-03 done',
    '2027-03-04 open',
  ]);
});

test('passes an offline edit, deletion, Undo or new dueDate from before midnight on to the next instance', async () => {
  const { owner, child, spacePath, ...fixture } = await createChoreFixture();
  await fixture.createChore(DAILY);
  await fixture.runRolloverAt('2027-03-02T08:00');
  let editedAt = fixture.getTime('2027-03-01T22:00');
  async function commitLateEdit(operation, fields) {
    editedAt += 1;
    await fixture.runWithTrigger('handleChoreWrite', `${spacePath}/chores/chore`, () =>
      fixture.tickChore(operation, { user: owner, fields, editedAt }),
    );
    return listInstances(fixture);
  }

  assert.deepEqual(await commitLateEdit('update', { points: 3 }), ['2027-03-01 missed', '2027-03-02 open']);
  assert.equal((await fixture.getDocument(`chores/${getInstanceId('2027-03-02')}`)).points, 3);
  assert.deepEqual(await commitLateEdit('delete', {}), []);
  const fields = { ...DAILY, title: 'Feed the cat', assigneeId: child.userId, dueDate: '2027-03-01', points: 3 };
  assert.deepEqual(await commitLateEdit('restore', fields), ['2027-03-01 missed', '2027-03-02 open']);
  assert.deepEqual(await commitLateEdit('update', { dueDate: '2027-03-05' }), ['2027-03-05 open']);
});

test('notifies the assignee once, and reopens a missed one-off chore that gets a new dueDate', async () => {
  const fixture = await createChoreFixture();
  await fixture.runWithTrigger('handleChoreWrite', `${fixture.spacePath}/chores/chore`, fixture.createChore);
  await fixture.runRolloverAt('2027-03-20T00:00');
  assert.deepEqual(await listInstances(fixture), ['2027-03-01 missed']);
  await fixture.updateWithTrigger('handleChoreWrite', 'chores', 'chore', { dueDate: '2027-03-21' });
  assert.deepEqual(await listInstances(fixture), ['2027-03-21 open']);
  await fixture.updateWithTrigger('handleChoreWrite', 'chores', 'chore', { assigneeId: fixture.sibling.userId });
  assert.deepEqual(
    fixture.backend.pushGateway.sends.map(({ userId, payload }) => [userId, payload.type]),
    [fixture.child, fixture.sibling].map(({ userId }) => [userId, 'choreAssigned']),
  );
});

test('drops a removed member from rotations and stops their repeating chores', async () => {
  const { backend, spaceId, spacePath, owner, adult, child, sibling, ...fixture } = await createChoreFixture();
  await fixture.createChore({ ...DAILY, rotationIds: [adult, child, sibling].map(({ userId }) => userId) });
  await fixture.createChore({ ...DAILY, id: 'soloChore' });
  await fixture.createChore({ id: 'doneChore' });
  await fixture.tickChore('completeChore', { documentId: 'doneChore' });
  await backend.firestore.doc(`${spacePath}/memberships/${child.userId}`).delete();
  await handleChoreAccessChange(backend.context, { spaceId, userId: child.userId, membership: null });

  assert.equal((await fixture.getDocument('chores/chore')).assigneeId, sibling.userId);
  assert.deepEqual(
    (await fixture.getDocuments('pointEntries')).map(({ userId }) => userId),
    [undefined],
  );
  assert.equal(await fixture.tickChore('reopenChore', { user: owner, documentId: 'doneChore' }), 'applied');
  assert.equal(await fixture.tickChore('completeChore', { user: owner, documentId: 'soloChore' }), 'applied');
  await fixture.runRolloverAt('2027-03-02T00:00');
  const nextChores = (await fixture.getDocuments('chores')).filter(({ status }) => status === 'open');
  assert.deepEqual(
    nextChores.map(({ assigneeId, rotationIds }) => [assigneeId, rotationIds]),
    [[adult.userId, [adult.userId, sibling.userId]]],
  );
});

test('marks no chore missed and keeps the streak while Chores and Routines are disabled', async () => {
  const fixture = await createChoreFixture();
  await Promise.all([fixture.createChore(DAILY), fixture.createRoutine()]);
  await fixture.completeRoutine();
  const getState = async () => [await listInstances(fixture), (await fixture.getDocument('routines/routine')).streak];

  await fixture.setDisabledModules(['chores', 'routines']);
  await fixture.runRolloverAt('2027-03-10T22:00');
  await fixture.setDisabledModules([]);
  await fixture.runRolloverAt('2027-03-11T00:00');
  assert.deepEqual(await getState(), [['2027-03-01 open'], 1]);
  await fixture.runRolloverAt('2027-03-12T00:00');
  assert.deepEqual(await getState(), [['2027-03-01 missed', '2027-03-12 open'], 0]);
});

test('moves nextRolloverAt to the midnight of a new time zone', async () => {
  const { backend, spacePath, updateSpace } = await createChoreFixture();
  await updateSpace({ timeZone: 'Pacific/Auckland' });
  const { nextRolloverAt } = await backend.getDocument(spacePath);
  assert.equal(nextRolloverAt, getInstant('2027-03-02T00:00', 'Pacific/Auckland'));
});
