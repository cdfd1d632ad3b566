import {
  compareRoutines,
  createDayContext,
  projectChores,
  projectRoutine,
  selectTodayChores,
} from '@porchlight/common/chores';
import { choreDefinition, routineDayDefinition, routineDefinition } from '@porchlight/common/collections';
import { addDaysToDate, getDayStartInstant, getLocalDate } from '@porchlight/common/time';
import { i18n } from '../../i18n/index.js';
import { selectOwnMembership, selectSpaces } from '../../store/spaces.js';
import { selectView } from '../../store/views.js';

// A widget model holds only strings, numbers, booleans, arrays and plain objects: iOS stores it in UserDefaults, which
// rejects null. It names no person and no space, because other Android apps can read the rendered widget.

const TIMELINE_DAY_OFFSETS = [1, 2, 3, 4, 5, 6, 7];

function selectWidgetSpaces(state) {
  const spaces = selectSpaces(state);
  const isChildIn = ({ id }) => selectOwnMembership(state, id).role === 'child';
  return {
    choreSpaces: spaces.filter(({ enabledModules }) => enabledModules.includes('chores')),
    routineSpaces: spaces.filter((space) => space.enabledModules.includes('routines') && isChildIn(space)),
  };
}

/** Returns the sources that must be loaded before a model is built. */
export function selectWidgetSources(state) {
  const { choreSpaces, routineSpaces } = selectWidgetSpaces(state);
  const getSources = (spaces, definition) => spaces.map(({ id: spaceId }) => ({ spaceId, definition }));
  return [
    ...getSources(choreSpaces, choreDefinition),
    ...getSources(routineSpaces, routineDefinition),
    ...getSources(routineSpaces, routineDayDefinition),
  ];
}

function buildChoreRows(state, space, { userId, now }) {
  const dayContext = createDayContext(space, 'chores', now);
  const view = selectView(state, { spaceId: space.id, definition: choreDefinition });
  const documents = view.documents.filter(
    (chore) => chore.assigneeId === userId || chore.rotationIds?.includes(userId),
  );
  return selectTodayChores(projectChores({ ...view, documents }, dayContext), userId, dayContext).map(
    ({ id, title, status, sourceChoreId }) => ({
      key: `${space.id}/${id}`,
      title,
      isDone: status === 'done',
      action: { kind: 'chore', userId, spaceId: space.id, id, ...(sourceChoreId && { sourceChoreId }) },
    }),
  );
}

function selectRoutines(state, space, now) {
  const dayContext = createDayContext(space, 'routines', now);
  const { documentsById } = selectView(state, { spaceId: space.id, definition: routineDayDefinition });
  const { documents } = selectView(state, { spaceId: space.id, definition: routineDefinition });
  return documents.map((routine) => projectRoutine(routine, documentsById, dayContext));
}

function buildStepRows({ spaceId, id: routineId, todayRecord, todaySteps }, userId) {
  return (todayRecord ? todaySteps : []).map(({ id: stepId, text, isDone }) => ({
    key: `${spaceId}/${routineId}/${stepId}`,
    title: text,
    isDone,
    action: { kind: 'step', userId, spaceId, routineId, stepId },
  }));
}

/** `messages` has the text of every state without rows, because the iOS widget reaches allDone by itself. */
function buildModel(state, { rows = [], routines = [] } = {}) {
  return {
    state,
    title: state === 'signedOut' ? i18n.t('app.name') : i18n.t('date.today'),
    messages: {
      signedOut: i18n.t('widget.signedOut'),
      empty: i18n.t('widget.empty'),
      allDone: i18n.t('widget.allDone'),
      expired: i18n.t('widget.expired'),
    },
    labels: { streak: i18n.t('widget.streak'), done: i18n.t('action.done') },
    rows,
    hasStreak: routines.length > 0,
    streak: Math.max(0, ...routines.map(({ streak }) => streak)),
    /** What each unfinished routine's streak becomes once its rows are done. */
    nextStreaks: routines
      .filter(({ todayRecord }) => todayRecord && !todayRecord.isComplete)
      .map(({ id, streak }) => ({ routineId: id, streak: streak + 1 })),
  };
}

export function buildSignedOutModel() {
  return buildModel('signedOut');
}

/** Returns what the widget shows at `now`. Its state is 'signedOut', 'empty', 'allDone' or 'tasks'. */
export function buildWidgetModel(state, { userId, now }) {
  const { choreSpaces, routineSpaces } = selectWidgetSpaces(state);
  const routines = routineSpaces.flatMap((space) => selectRoutines(state, space, now)).sort(compareRoutines);
  const getStepRows = (isBedtime) =>
    routines
      .filter(({ kind }) => (kind === 'bedtime') === isBedtime)
      .flatMap((routine) => buildStepRows(routine, userId));
  const choreRows = choreSpaces.flatMap((space) => buildChoreRows(state, space, { userId, now }));
  const rows = [...getStepRows(false), ...choreRows, ...getStepRows(true)];
  if (rows.length === 0) return buildModel('empty', { routines });
  return buildModel(rows.every(({ isDone }) => isDone) ? 'allDone' : 'tasks', { rows, routines });
}

/**
 * Returns `{ startsAt, model }` for `now` and for each midnight of the coming week in the user's spaces. iOS shows the
 * last entry indefinitely, so that one has the state 'expired' and no rows.
 */
export function buildWidgetTimeline(state, { userId, now }) {
  const midnights = selectSpaces(state).flatMap(({ timeZone }) =>
    TIMELINE_DAY_OFFSETS.map((offset) =>
      getDayStartInstant(addDaysToDate(getLocalDate(now, timeZone), offset), timeZone),
    ),
  );
  const futureEntries = [...new Set(midnights)]
    .sort((left, right) => left - right)
    .map((startsAt, index, { length: entryCount }) => {
      if (index === entryCount - 1) return { startsAt, model: buildModel('expired') };
      const model = buildWidgetModel(state, { userId, now: startsAt });
      // A future streak of 0 assumes that nothing is ticked until then, so it is not shown.
      return { startsAt, model: { ...model, ...(model.streak === 0 && { hasStreak: false }) } };
    });
  return [{ startsAt: now, model: buildWidgetModel(state, { userId, now }) }, ...futureEntries];
}
