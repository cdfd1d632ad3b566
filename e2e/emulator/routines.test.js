import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createChoreFixture } from '../support/createChoreFixture.js';

/** The routine is complete on Monday 1 March. */
async function createStreakFixture(routineFields) {
  const fixture = await createChoreFixture({ timeZone: 'America/Los_Angeles' });
  await fixture.createRoutine(routineFields);
  await fixture.completeRoutine();
  return {
    ...fixture,
    getStreak: async () => (await fixture.getDocument('routines/routine')).streak,
    updateRoutine: (fields) => fixture.updateWithTrigger('handleRoutineUpdate', 'routines', 'routine', fields),
  };
}

test('extends the streak once a day, whatever is repeated, undone or delivered out of order', async () => {
  const { backend, adult, sibling, completeRoutine, tickStep, getStreak } = await createStreakFixture();
  await completeRoutine({ user: adult });
  assert.equal(await getStreak(), 1);
  const editedAt = backend.clock.now();
  await tickStep('brush', { isDone: false });
  assert.equal(await tickStep('brush', { editedAt }), 'superseded');
  assert.equal(await tickStep('brush', { user: sibling }), 'not-assignee');
  assert.equal(await tickStep('brush', { date: '2027-03-02' }), 'tick-too-early');
  assert.equal(await tickStep('unknownStep'), 'document-deleted');
  assert.equal(await getStreak(), 0);
  await tickStep('brush');
  assert.equal(await getStreak(), 1);
});

test('repairs the streak with ticks from before midnight that arrive after later days', async () => {
  const { completeRoutine, tickStep, runRolloverAt, getTime, getStreak } = await createStreakFixture();
  await runRolloverAt('2027-03-03T08:00');
  assert.equal(await getStreak(), 0);
  await completeRoutine();
  await runRolloverAt('2027-03-04T08:00');
  assert.equal(await tickStep('dress', { date: '2027-03-02' }), 'tick-too-late');
  await completeRoutine({ date: '2027-03-02', editedAt: getTime('2027-03-02T23:59') });
  assert.equal(await getStreak(), 3);
});

test('evaluates past days by the earlier steps and days when an edit precedes the rollover', async () => {
  const { backend, getTime, updateRoutine, runRolloverAt, getStreak } = await createStreakFixture({ days: [1] });
  backend.setTime(getTime('2027-03-03T00:05'));
  await updateRoutine({ days: [1, 2, 3], steps: [{ id: 'newStep', text: 'Shoes on' }] });
  await runRolloverAt('2027-03-03T00:15');
  assert.equal(await getStreak(), 1);
  await runRolloverAt('2027-03-04T00:00');
  await updateRoutine({ days: [1] });
  assert.equal(await getStreak(), 0);
});

test('restores the streak when a pause covers the missed days', async () => {
  const { updateRoutine, runRolloverAt, completeRoutine, getStreak } = await createStreakFixture();
  await runRolloverAt('2027-03-05T08:00');
  await updateRoutine({ pauses: ['2027-03-02/2027-03-08'] });
  await runRolloverAt('2027-03-09T08:00');
  await completeRoutine();
  assert.equal(await getStreak(), 2);
});
