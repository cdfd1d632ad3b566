import { createDayContext, getModuleDisabledRanges } from '@porchlight/common/chores';
import { getNextMidnightInstant } from '@porchlight/common/time';
import { readPages } from '../firestore/readPages.js';
import { reconcileChore } from './choreDocuments.js';
import { reconcileRoutine } from './routineDocuments.js';
import { updateChangedFields } from './storedDocuments.js';

const CONCURRENT_SPACE_COUNT = 20;
const MAX_DISABLED_RANGE_COUNT = 50;

/** Keeps each module's latest ranges; every open chore and routine was settled long after the others ended. */
function getStoredRanges(space, now) {
  const ranges = getModuleDisabledRanges(space, now);
  return ranges.filter((range, index) => ranges[index + MAX_DISABLED_RANGE_COUNT]?.moduleId !== range.moduleId);
}

function updateSpace(firestore, spaceRef, getFields) {
  return firestore.runTransaction(async (transaction) => {
    const space = (await transaction.get(spaceRef)).data();
    if (space) updateChangedFields(transaction, spaceRef, space, getFields(space));
  });
}

/** Reads only the overdue open chores and the routines. nextRolloverAt moves last, so a failed run is repeated. */
async function rollOverSpace({ firestore, clock }, spaceSnapshot) {
  const { ref: spaceRef } = spaceSnapshot;
  const now = clock.now();
  const [choreDayContext, routineDayContext] = ['chores', 'routines'].map((moduleId) =>
    createDayContext(spaceSnapshot.data(), moduleId, now),
  );
  const [chores, routines] = await Promise.all([
    spaceRef.collection('chores').where('status', '==', 'open').where('dueDate', '<', choreDayContext.today).get(),
    spaceRef.collection('routines').where('deletedAt', '==', null).get(),
  ]);
  await Promise.all([
    ...chores.docs.map(({ ref }) => reconcileChore(firestore, ref, choreDayContext)),
    ...routines.docs.map(({ ref }) => reconcileRoutine(firestore, ref, routineDayContext)),
  ]);
  await updateSpace(firestore, spaceRef, (space) => ({
    nextRolloverAt: getNextMidnightInstant(now, space.timeZone),
    moduleDisabledRanges: getStoredRanges(space, now),
  }));
}

/** A space that fails does not block the others. */
export async function rollOverDueSpaces(context) {
  const dueQuery = context.firestore
    .collection('spaces')
    .where('nextRolloverAt', '<=', context.clock.now())
    .orderBy('nextRolloverAt');
  const errors = [];
  for await (const snapshots of readPages(dueQuery, CONCURRENT_SPACE_COUNT)) {
    const results = await Promise.allSettled(snapshots.map((snapshot) => rollOverSpace(context, snapshot)));
    errors.push(...results.filter(({ status }) => status === 'rejected').map(({ reason }) => reason));
  }
  if (errors.length > 0) throw new AggregateError(errors, `Rollover failed for spaceCount=${errors.length}`);
}

function getScheduleKey({ timeZone, enabledModules }) {
  return [timeZone, enabledModules.includes('chores'), enabledModules.includes('routines')].join();
}

/** Follows a new time zone, and Chores or Routines being switched. It reads the current space, not the event's. */
export async function handleSpaceScheduleChange({ data: { before, after } }, context) {
  if (getScheduleKey(before.data()) === getScheduleKey(after.data())) return;
  const spaceSnapshot = await context.firestore.doc(after.ref.path).get();
  if (spaceSnapshot.exists) await rollOverSpace(context, spaceSnapshot);
}
