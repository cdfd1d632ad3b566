import { isTombstone } from '../collections/documents.js';
import { LIMITS } from '../limits/index.js';
import { getLocalDate } from '../time/index.js';

// A tick is a completeChore, reopenChore or setRoutineStep command. The latest tick wins, whatever the arrival order.

export function getTickTime({ fields, editedAt }) {
  return Math.min(fields.tickedAt ?? editedAt, editedAt);
}

export function getRoutineDayId(routineId, date) {
  return `${routineId}_${date}`;
}

/**
 * Whether a tick counts for `date`: it was made before that day ended, and arrived within LIMITS.tickDelayMs of being
 * queued. The iOS widget holds a tap until the app next runs, for up to LIMITS.widgetTapDelayMs.
 */
export function isTickOnTime(mutation, date, { now, timeZone }) {
  const tickTime = getTickTime(mutation);
  return (
    getLocalDate(tickTime, timeZone) <= date &&
    now - mutation.editedAt <= LIMITS.tickDelayMs &&
    now - tickTime <= LIMITS.widgetTapDelayMs
  );
}

/** Whether `chore` is the server's tombstone of an instance that an undo withdrew. It is created again when due. */
export function isWithdrawnInstance(chore) {
  return isTombstone(chore) && !chore.updatedBy;
}

/** Returns the fields that a chore tick changes, or null if the chore has a tick that is at least as recent. */
export function getChoreTickFields(chore, mutation) {
  const tickTime = getTickTime(mutation);
  if (tickTime <= (chore?.fieldEditedAt?.status ?? 0)) return null;
  const fieldEditedAt = { ...chore?.fieldEditedAt, status: tickTime };
  const isDone = mutation.operation === 'completeChore';
  if (isDone === (chore?.status === 'done')) return { fieldEditedAt };
  const doneAt = isDone ? tickTime : null;
  // Never stored on the server, so it lasts until a listener delivers the chore, and with it the new balance.
  const unsettledAwardCount = (chore?.unsettledAwardCount ?? 0) + (isDone ? 1 : -1);
  return { status: isDone ? 'done' : 'open', doneAt, closedAt: doneAt, fieldEditedAt, unsettledAwardCount };
}

/** Returns the fields that a step tick changes, or null if the step has a tick that is at least as recent. */
export function getStepTickFields(routineDay, mutation) {
  const { routineId, date, stepId, isDone } = mutation.fields;
  const tickTime = getTickTime(mutation);
  const editTimeKey = `step:${stepId}`;
  if (tickTime <= (routineDay?.fieldEditedAt[editTimeKey] ?? 0)) return null;
  const otherStepIds = (routineDay?.doneStepIds ?? []).filter((id) => id !== stepId);
  return {
    routineId,
    date,
    doneStepIds: isDone ? [...otherStepIds, stepId] : otherStepIds,
    isComplete: isDone && Boolean(routineDay?.isComplete),
    fieldEditedAt: { ...routineDay?.fieldEditedAt, [editTimeKey]: tickTime },
  };
}
