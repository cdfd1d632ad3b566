import { getRoutineDayId, settleRoutine } from '@porchlight/common/chores';
import { addDaysToDate } from '@porchlight/common/time';
import { isLiveDocument, readSnapshot, updateChangedFields } from './storedDocuments.js';

/**
 * Resolves to the routineDays of extraDates and of the unsettled dates that can have ticks, by id. Every tick settles
 * its routine, so those are the day after settledDate, and yesterday and today if the time zone changed.
 */
export async function readRoutineDays(transaction, spaceRef, { routine, dayContext: { today }, extraDates = [] }) {
  const firstUnsettledDate = routine.history ? addDaysToDate(routine.history.settledDate, 1) : today;
  const dates = [...new Set([firstUnsettledDate, addDaysToDate(today, -1), today, ...extraDates])];
  const snapshots = await transaction.getAll(
    ...dates.map((date) => spaceRef.collection('routineDays').doc(getRoutineDayId(routine.id, date))),
  );
  return new Map(snapshots.filter(({ exists }) => exists).map((snapshot) => [snapshot.id, snapshot.data()]));
}

export function updateStreakFields(transaction, reference, storedRoutine, { streak, lastCompletedDate, history }) {
  updateChangedFields(transaction, reference, storedRoutine, { streak, lastCompletedDate, history });
}

/**
 * Brings one stored routine up to date. It is idempotent. After an edit, `previousVersion` is the
 * `{ steps, days, dayContext }` by which the days that had ended before the edit are settled.
 */
export function reconcileRoutine(firestore, reference, dayContext, previousVersion) {
  return firestore.runTransaction(async (transaction) => {
    const storedRoutine = readSnapshot(await transaction.get(reference));
    if (!isLiveDocument(storedRoutine)) return;
    const spaceRef = reference.parent.parent;
    const routineDaysById = await readRoutineDays(transaction, spaceRef, { routine: storedRoutine, dayContext });
    const routine = { ...storedRoutine };
    if (previousVersion && !(routine.history?.settledDate >= previousVersion.dayContext.today)) {
      const { dayContext: editDayContext, ...previousFields } = previousVersion;
      routine.history = settleRoutine({ ...routine, ...previousFields }, routineDaysById, editDayContext).history;
    }
    updateStreakFields(transaction, reference, storedRoutine, settleRoutine(routine, routineDaysById, dayContext));
  });
}
