import { addDaysToDate, getDayStartInstant } from '../time/index.js';
import { settleChore } from './choreInstances.js';
import { isWithdrawnInstance } from './ticks.js';

const RECENT_DAY_COUNT = 6;

const settlementsByChore = new WeakMap();

/** Keeps the identity of a derived chore between calls, so that its row does not render again. */
function settleChoreOnce(chore, dayContext) {
  if (settlementsByChore.get(chore)?.dayContext !== dayContext) {
    const { chore: settledChore, successor } = settleChore(chore, dayContext);
    const derivedSuccessor = successor && { ...successor, sourceChoreId: chore.id };
    settlementsByChore.set(chore, { dayContext, chore: settledChore, successor: derivedSuccessor });
  }
  return settlementsByChore.get(chore);
}

function compareChores(left, right) {
  const fieldName = ['dueDate', 'title', 'id'].find((name) => left[name] !== right[name]);
  return left[fieldName] < right[fieldName] ? -1 : 1;
}

/**
 * Returns the unfinished and recently closed chores as the rollover leaves them on dayContext.today, by due date. An
 * instance that the device has not received yet is derived, and has a sourceChoreId. A pending tick of such an
 * instance is a document without a dueDate in `view`.
 */
export function projectChores({ documents, documentsById, tombstones }, dayContext) {
  const recentStart = getDayStartInstant(addDaysToDate(dayContext.today, -RECENT_DAY_COUNT), dayContext.timeZone);
  const isRecent = ({ status, closedAt }) => (closedAt ? closedAt >= recentStart : status !== 'done');
  const deletedIds = new Set(tombstones.filter((tombstone) => !isWithdrawnInstance(tombstone)).map(({ id }) => id));

  function projectChore(storedChore) {
    const { chore, successor } = settleChoreOnce(storedChore, dayContext);
    const knownFields = documentsById.get(successor?.id);
    if (!successor || knownFields?.dueDate || deletedIds.has(successor.id)) return [chore];
    return [chore, ...projectChore(knownFields ? { ...successor, ...knownFields } : successor)];
  }

  return documents
    .filter((chore) => chore.dueDate && (isRecent(chore) || chore.isPending))
    .flatMap(projectChore)
    .filter(isRecent)
    .sort(compareChores);
}

/** Returns 'overdue', 'today', 'upcoming' or 'past' for a projected chore. One that was done today does not move. */
export function getChoreSectionId({ status, dueDate, closedAt }, { today, timeZone }) {
  if (closedAt && closedAt < getDayStartInstant(today, timeZone)) return 'past';
  if (dueDate === today || (dueDate < today && status === 'open')) return 'today';
  return dueDate < today ? 'overdue' : 'upcoming';
}

/** Returns the projected chores that userId has to do today, or has done today. */
export function selectTodayChores(chores, userId, dayContext) {
  return chores.filter(
    (chore) => chore.assigneeId === userId && ['overdue', 'today'].includes(getChoreSectionId(chore, dayContext)),
  );
}

/** Returns a member's points, including the ticks in the projected `chores` that the membership does not reflect yet. */
export function getPointBalance({ userId, points }, chores) {
  const unsettledPoints = chores
    .filter((chore) => chore.unsettledAwardCount && chore.assigneeId === userId)
    .reduce((sum, chore) => sum + chore.unsettledAwardCount * chore.points, 0);
  return Math.max(0, points + unsettledPoints);
}
