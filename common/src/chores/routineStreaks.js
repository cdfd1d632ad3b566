import { addDaysToDate, getLocalDate, getWeekdayIndex } from '../time/index.js';
import { getFirstEnabledDate } from './dayContext.js';
import { findPause, ROUTINE_HISTORY_DAY_COUNT } from './routinePauses.js';
import { getRoutineDayId } from './ticks.js';

// `routine.history` is `{ settledDate, base, days }`. `days` has one `{ date, stepIds, isRequired, isComplete }` for
// each recent scheduled day up to settledDate, fixed when that day ended, so that no later edit rewrites it. `base` is
// the `{ streak, lastCompletedDate }` before the first of them.

function isRoutineScheduled(routine, date) {
  return routine.days.includes(getWeekdayIndex(date)) && !findPause(routine, date);
}

/** A completed day stays complete when a step is added afterwards. */
function isEveryStepDone(stepIds, { isComplete, doneStepIds }) {
  return isComplete || stepIds.every((stepId) => doneStepIds.includes(stepId));
}

/** childId is immutable, so its edit time is when the routine was created, also offline. */
function getCreationDate(routine, { timeZone }) {
  return getLocalDate(routine.fieldEditedAt?.childId ?? 0, timeZone);
}

/** Returns the record of a date after history.settledDate, or null if the date is unscheduled. */
function buildDayRecord(routine, date, routineDay, dayContext) {
  // A device holds only the last few routineDays.
  const wasCompleted = routineDay ? routineDay.isComplete : routine.lastCompletedDate === date;
  if (!wasCompleted && !isRoutineScheduled(routine, date)) return null;
  const stepIds = routine.steps.map(({ id }) => id);
  return {
    date,
    stepIds,
    isRequired: date > getCreationDate(routine, dayContext) && getFirstEnabledDate(date, dayContext) === date,
    isComplete: wasCompleted || Boolean(routineDay && isEveryStepDone(stepIds, routineDay)),
  };
}

/** Only a late tick, a pause or a late switch-off of the module changes a settled day. */
function updateDayRecord(routine, { date, stepIds, isRequired, isComplete }, routineDay, dayContext) {
  return {
    date,
    stepIds,
    isRequired: isRequired && !findPause(routine, date) && getFirstEnabledDate(date, dayContext) === date,
    isComplete: routineDay ? isEveryStepDone(stepIds, routineDay) : isComplete,
  };
}

function addDayToStreak({ streak, lastCompletedDate }, { date, isRequired, isComplete }) {
  if (isComplete) return { streak: streak + 1, lastCompletedDate: date };
  return { streak: isRequired ? 0 : streak, lastCompletedDate };
}

function createHistory(routine, dayContext) {
  const { streak, lastCompletedDate } = routine;
  const firstDates = [
    getCreationDate(routine, dayContext),
    addDaysToDate(dayContext.today, -ROUTINE_HISTORY_DAY_COUNT),
  ];
  const settledDate = lastCompletedDate ?? addDaysToDate(firstDates.sort().at(-1), -1);
  return { settledDate, base: { streak, lastCompletedDate }, days: [] };
}

/**
 * Returns the `streak`, `lastCompletedDate` and `history` of a routine on dayContext.today, and todayRecord (null on
 * an unscheduled day). routineDaysById must hold the days that changed since history was written. It is idempotent.
 */
export function settleRoutine(routine, routineDaysById, dayContext) {
  const { today } = dayContext;
  const getRoutineDay = (date) => routineDaysById.get(getRoutineDayId(routine.id, date));
  const history = routine.history ?? createHistory(routine, dayContext);

  // A move to an earlier time zone can make a settled date today again.
  const storedRecords = history.days.filter(({ date }) => date < today);
  const newRecords = [];
  for (let date = addDaysToDate(history.settledDate, 1); date < today; date = addDaysToDate(date, 1)) {
    newRecords.push(buildDayRecord(routine, date, getRoutineDay(date), dayContext));
  }
  const records = [...storedRecords, ...newRecords.filter(Boolean)].map((record) =>
    updateDayRecord(routine, record, getRoutineDay(record.date), dayContext),
  );

  const firstKeptDate = addDaysToDate(today, -ROUTINE_HISTORY_DAY_COUNT);
  const base = records.filter(({ date }) => date < firstKeptDate).reduce(addDayToStreak, history.base);
  const days = records.filter(({ date }) => date >= firstKeptDate);
  const todayRecord = buildDayRecord(routine, today, getRoutineDay(today), dayContext);
  return {
    ...(todayRecord?.isComplete ? [...days, todayRecord] : days).reduce(addDayToStreak, base),
    history: { settledDate: addDaysToDate(today, -1), base, days },
    todayRecord,
  };
}

/** Returns a routine as screens and widgets show it: settled, with `isDone` on each step for today. */
export function projectRoutine(routine, routineDaysById, dayContext) {
  const doneStepIds = routineDaysById.get(getRoutineDayId(routine.id, dayContext.today))?.doneStepIds ?? [];
  return {
    ...routine,
    ...settleRoutine(routine, routineDaysById, dayContext),
    todaySteps: routine.steps.map((step) => ({ ...step, isDone: doneStepIds.includes(step.id) })),
  };
}

const KIND_ORDER = ['morning', 'other', 'bedtime'];

/** In the order of the day. */
export function compareRoutines(left, right) {
  const kindDifference = KIND_ORDER.indexOf(left.kind) - KIND_ORDER.indexOf(right.kind);
  return kindDifference || (`${left.childId}/${left.id}` < `${right.childId}/${right.id}` ? -1 : 1);
}
