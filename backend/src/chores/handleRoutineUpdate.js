import { getLocalDate } from '@porchlight/common/time';
import { reconcileRoutine } from './routineDocuments.js';
import { fetchDayContext, isLiveDocument } from './storedDocuments.js';

const getScheduleKey = ({ steps, days, pauses }) => JSON.stringify([steps?.map(({ id }) => id), days, pauses]);

/** Recomputes the streak after an edit. Days that ended before the edit are settled by the version before it. */
export async function handleRoutineUpdate({ data: { before, after } }, context) {
  const { firestore } = context;
  const [previousRoutine, routine] = [before.data(), after.data()];
  if (getScheduleKey(previousRoutine) === getScheduleKey(routine)) return;
  const dayContext = await fetchDayContext(context, routine.spaceId, 'routines');
  if (!dayContext) return;
  const editDate = getLocalDate(Math.min(routine.editedAt, dayContext.now), dayContext.timeZone);
  const previousVersion = isLiveDocument(previousRoutine) && {
    steps: previousRoutine.steps,
    days: previousRoutine.days,
    dayContext: { ...dayContext, today: editDate },
  };
  await reconcileRoutine(firestore, firestore.doc(after.ref.path), dayContext, previousVersion);
}
