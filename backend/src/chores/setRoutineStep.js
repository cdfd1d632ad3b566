import { getRoutineDayId, getStepTickFields, isTickOnTime, settleRoutine } from '@porchlight/common/chores';
import { addSyncFields } from '../firestore/documents.js';
import { readRoutineDays, updateStreakFields } from './routineDocuments.js';
import { fetchDayContext, getTickPermissionErrorCode, readSnapshot } from './storedDocuments.js';

const rejectMutation = (errorCode) => ({ status: 'rejected', errorCode });

function findDayRecord({ history, todayRecord }, date) {
  return [...(history?.days ?? []), todayRecord].find((record) => record?.date === date);
}

function isKnownStep(routine, { date, stepId }) {
  return routine.steps.some(({ id }) => id === stepId) || findDayRecord(routine, date)?.stepIds.includes(stepId);
}

/** Handles the command setRoutineStep. A tick on an unscheduled day is stored and leaves the streak alone. */
export async function setRoutineStep(mutation, context) {
  const { firestore, membership } = context;
  const { spaceId, documentId, fields } = mutation;
  const { routineId, date } = fields;
  if (documentId !== getRoutineDayId(routineId, date)) return rejectMutation('invalid-document');
  const spaceRef = firestore.doc(`spaces/${spaceId}`);
  const routineRef = spaceRef.collection('routines').doc(routineId);
  const dayContext = await fetchDayContext(context, spaceId, 'routines');

  return firestore.runTransaction(async (transaction) => {
    const routine = readSnapshot(await transaction.get(routineRef));
    const permissionErrorCode = getTickPermissionErrorCode(routine, 'childId', membership);
    if (permissionErrorCode) return rejectMutation(permissionErrorCode);

    const routineDaysById = await readRoutineDays(transaction, spaceRef, { routine, dayContext, extraDates: [date] });
    const storedDay = routineDaysById.get(documentId);
    const changedFields = getStepTickFields(storedDay, mutation);
    if (!changedFields) return { status: 'superseded', document: storedDay };
    if (date > dayContext.today) return rejectMutation('tick-too-early');
    if (!isTickOnTime(mutation, date, dayContext)) return rejectMutation('tick-too-late');
    if (!isKnownStep(routine, fields)) return rejectMutation('document-deleted');

    const tickedDay = { ...storedDay, ...changedFields, spaceId, childId: routine.childId };
    const settledRoutine = settleRoutine(routine, routineDaysById.set(documentId, tickedDay), dayContext);
    const document = { ...tickedDay, isComplete: Boolean(findDayRecord(settledRoutine, date)?.isComplete) };
    transaction.set(spaceRef.collection('routineDays').doc(documentId), addSyncFields(document));
    updateStreakFields(transaction, routineRef, routine, settledRoutine);
    return { status: 'applied', document };
  });
}
