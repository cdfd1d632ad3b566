import { getRoutineDayId } from '@porchlight/common/chores';
import { routineDayDefinition, routineDefinition } from '@porchlight/common/collections';
import { LIMITS } from '@porchlight/common/limits';
import { buildCommandEdit, createDocument, deleteDocuments, enqueueEdits, updateDocument } from './documents.js';
import { AppError } from './errors.js';

export function saveRoutine(session, { spaceId, routine }, fields) {
  if (routine) updateDocument(session, routineDefinition, routine, fields);
  else createDocument(session, routineDefinition, spaceId, fields);
}

export function deleteRoutine(session, routine) {
  return deleteDocuments(session, routineDefinition, [routine]);
}

export function setRoutinePauses(session, routine, pauses) {
  const limit = LIMITS.pausesPerRoutine;
  if (pauses.length > limit) throw new AppError('too-many-pauses', { params: { limit } });
  updateDocument(session, routineDefinition, routine, { pauses });
}

/** Resolves to whether the tick is stored on the device. */
export function setRoutineStep(session, { spaceId, routineId, stepId }, { date, isDone, tickedAt }) {
  const target = { spaceId, id: getRoutineDayId(routineId, date) };
  return enqueueEdits(session, [
    buildCommandEdit(routineDayDefinition, target, 'setRoutineStep', { routineId, date, stepId, isDone, tickedAt }),
  ]);
}
