import { v5 as createNameBasedUuid } from 'uuid';
import { addDaysToDate, getDayStartInstant, getLocalDate } from '../time/index.js';
import { countChoreOccurrences, getChoreOccurrenceDate } from './choreRules.js';
import { getFirstEnabledDate } from './dayContext.js';
import { getTickTime, isTickOnTime } from './ticks.js';

const SERIES_ID_NAMESPACE = '6f0c1c52-53b7-4a0e-9d7c-0b8f6a1e4c93';

const getLatestDate = (...dates) => dates.sort().at(-1);

/**
 * An instance has the id `{seriesId}_{dueDate}`, so that a device and the server derive the same one. A first or
 * rescheduled instance starts a new series, which keeps an earlier date from colliding with an existing id.
 */
export function getSuccessorId({ id, dueDate }, nextDueDate) {
  const suffix = `_${dueDate}`;
  const seriesId = id.endsWith(suffix) ? id.slice(0, -suffix.length) : createNameBasedUuid(id, SERIES_ID_NAMESPACE);
  return `${seriesId}_${nextDueDate}`;
}

/** Each day of the rule is one turn, so the result does not depend on how often the rollover ran. */
function getRotatedAssigneeId(chore, nextDueDate) {
  const { rotationIds, assigneeId } = chore;
  if (rotationIds.length === 0) return assigneeId;
  const turnIndex = rotationIds.indexOf(assigneeId) + countChoreOccurrences(chore, nextDueDate);
  return rotationIds[turnIndex % rotationIds.length];
}

/** Returns the instance of a repeating chore on the first day of its rule on or after earliestDate. */
export function buildSuccessor(chore, earliestDate) {
  const { spaceId, createdBy, title, iconName, rrule, rotationIds, points } = chore;
  const dueDate = getChoreOccurrenceDate(chore, earliestDate);
  return {
    ...{ spaceId, createdBy, title, iconName, rrule, rotationIds, points, dueDate },
    id: getSuccessorId(chore, dueDate),
    assigneeId: getRotatedAssigneeId(chore, dueDate),
    availableDate: addDaysToDate(chore.dueDate, 1),
    status: 'open',
    doneAt: null,
    closedAt: null,
    nextDueDate: null,
    pointEntryId: null,
  };
}

/** Returns the last day on which a chore is on time. A day on which Chores was off does not count. */
function getDeadlineDate(chore, dayContext) {
  return getFirstEnabledDate(chore.dueDate, dayContext) ?? getLatestDate(chore.dueDate, dayContext.today);
}

function applyDeadline(chore, dayContext) {
  if (chore.status === 'done') return chore;
  const deadlineDate = getDeadlineDate(chore, dayContext);
  const status = deadlineDate < dayContext.today ? 'missed' : 'open';
  const isClosed = status === 'missed' && Boolean(chore.rrule);
  if (status === chore.status && isClosed === Boolean(chore.closedAt)) return chore;
  const closedAt = isClosed ? getDayStartInstant(addDaysToDate(deadlineDate, 1), dayContext.timeZone) - 1 : null;
  return { ...chore, status, closedAt };
}

function getEarliestNextDate(chore, dayContext) {
  const closedDate = getLocalDate(chore.closedAt, dayContext.timeZone);
  const lastCoveredDate = closedDate <= getDeadlineDate(chore, dayContext) ? closedDate : chore.dueDate;
  return getLatestDate(addDaysToDate(getLatestDate(chore.dueDate, lastCoveredDate), 1), dayContext.today);
}

/**
 * Returns `{ chore, successor }`: storedChore as it stands on dayContext.today (the same object if nothing changes),
 * and the next instance if one is due to be created, else null. It is idempotent.
 */
export function settleChore(storedChore, dayContext) {
  const chore = applyDeadline(storedChore, dayContext);
  if (!chore.closedAt || !chore.rrule || chore.nextDueDate) return { chore, successor: null };
  const successor = buildSuccessor(chore, getEarliestNextDate(chore, dayContext));
  return { chore: { ...chore, nextDueDate: successor.dueDate }, successor };
}

/** Passes the turn of a former member to the next one. A chore with nobody left stops repeating. */
export function removeFormerAssignees(chore, memberIds) {
  const isMember = (userId) => memberIds.includes(userId);
  if (chore.closedAt || [chore.assigneeId, ...chore.rotationIds].every(isMember)) return chore;
  const laterIds = chore.rotationIds.slice(chore.rotationIds.indexOf(chore.assigneeId) + 1);
  const assigneeId = [chore.assigneeId, ...laterIds, ...chore.rotationIds].find(isMember);
  if (!assigneeId) return { ...chore, rotationIds: [], rrule: null };
  const rotationIds = chore.rotationIds.filter(isMember);
  return { ...chore, assigneeId, rotationIds: rotationIds.length > 1 ? rotationIds : [] };
}

/** An instance cannot be completed until the due date of the one before it has passed. */
export function isChoreAvailable({ availableDate, dueDate }, date) {
  return !availableDate || availableDate <= date || dueDate <= date;
}

/** Returns why a settled chore cannot be completed by `mutation`, or null. An adult can excuse a late tick. */
export function getCompletionErrorCode(chore, { mutation, isAdult }, dayContext) {
  if (!isChoreAvailable(chore, getLocalDate(getTickTime(mutation), dayContext.timeZone))) return 'tick-too-early';
  if (isAdult || !chore.closedAt) return null;
  return isTickOnTime(mutation, getDeadlineDate(chore, dayContext), dayContext) ? null : 'tick-too-late';
}
