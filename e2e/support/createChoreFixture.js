import { getRoutineDayId } from '@porchlight/common/chores';
import { MODULE_IDS } from '@porchlight/common/modules';
import { getInstant, getLocalDate } from '@porchlight/common/time';
import { createIsolatedBackend } from './emulators.js';

/** Returns a zone in which it is about noon, so that no midnight falls within a test on the real clock. */
export function getMiddayTimeZone() {
  const offsetHours = new Date().getUTCHours() - 12;
  return `Etc/GMT${offsetHours < 0 ? '' : '+'}${offsetHours}`;
}

/** A household on an isolated backend. Times are local times of its zone; each edit advances the clock by 1 ms. */
export async function createChoreFixture({ localTime = '2027-03-01T09:00', timeZone = 'Asia/Kathmandu' } = {}) {
  const getTime = (time) => getInstant(time, timeZone);
  const backend = createIsolatedBackend(getTime(localTime));
  const [owner, adult, child, sibling] = await Promise.all(
    ['Owner', 'Adult', 'Child', 'Sibling'].map((name) => backend.createUser(name)),
  );
  const spaceId = await backend.createSpace(owner, { timeZone, members: { adult, child: [child, sibling] } });
  const spacePath = `spaces/${spaceId}`;
  const getToday = () => getLocalDate(backend.clock.now(), timeZone);

  /** Resolves to the errorCode of a rejection, else to the status. */
  async function commitEdit(user, edit) {
    backend.advanceTime(1);
    const [{ status, errorCode }] = await backend.commitAs(user.userId, [{ spaceId, ...edit }]);
    return errorCode ?? status;
  }

  /** Runs writeDocument, then delivers its change of `path` to a trigger twice, as Cloud Functions may. */
  async function runWithTrigger(functionName, path, writeDocument) {
    const before = await backend.firestore.doc(path).get();
    await writeDocument();
    const event = { data: { before, after: await backend.firestore.doc(path).get() } };
    await backend.functions[functionName].run(event);
    await backend.functions[functionName].run(event);
  }

  function updateWithTrigger(functionName, collection, documentId, fields) {
    const path = collection === 'spaces' ? spacePath : `${spacePath}/${collection}/${documentId}`;
    return runWithTrigger(functionName, path, () =>
      commitEdit(owner, { collection, documentId, operation: 'update', fields }),
    );
  }
  const updateSpace = (fields) => updateWithTrigger('handleSpaceScheduleChange', 'spaces', spaceId, fields);

  function tickStep(stepId, { user = child, date = getToday(), isDone = true, ...overrides } = {}) {
    const target = { collection: 'routineDays', documentId: getRoutineDayId('routine', date) };
    const fields = { routineId: 'routine', date, stepId, isDone };
    return commitEdit(user, { ...target, operation: 'setRoutineStep', fields, ...overrides });
  }

  return {
    ...{ backend, owner, adult, child, sibling, spaceId, spacePath },
    ...{ getTime, commitEdit, runWithTrigger, updateWithTrigger, updateSpace, tickStep },
    getDocument: (path) => backend.getDocument(`${spacePath}/${path}`),
    getDocuments: (collection) => backend.getDocuments(`${spacePath}/${collection}`),
    setDisabledModules: (moduleIds) =>
      updateSpace({ enabledModules: MODULE_IDS.filter((id) => !moduleIds.includes(id)) }),

    /** Resolves to the balance, and throws unless the user's point entries sum to it. */
    async getPoints({ userId } = child) {
      const { points } = await backend.getDocument(`${spacePath}/memberships/${userId}`);
      const entries = (await backend.getDocuments(`${spacePath}/pointEntries`)).filter(
        (entry) => entry.userId === userId,
      );
      const entrySum = entries.reduce((sum, entry) => sum + entry.points, 0);
      if (entrySum !== points) throw new Error(`entrySum=${entrySum} differs from points=${points}`);
      return points;
    },

    runRolloverAt(time) {
      backend.setTime(getTime(time));
      return backend.runJob('runMidnightRollover');
    },

    createChore: (fields) =>
      backend.createDocuments(owner, spaceId, 'chores', [
        { id: 'chore', title: 'Feed the cat', assigneeId: child.userId, dueDate: getToday(), points: 10, ...fields },
      ]),

    tickChore: (operation, { user = child, ...overrides } = {}) =>
      commitEdit(user, { collection: 'chores', documentId: 'chore', operation, ...overrides }),

    createRoutine(fields) {
      const steps = ['dress', 'brush'].map((id) => ({ id, text: id }));
      const routine = { childId: child.userId, name: 'Morning', kind: 'morning', steps, days: [0, 1, 2, 3, 4, 5, 6] };
      return backend.createDocuments(owner, spaceId, 'routines', [{ id: 'routine', ...routine, ...fields }]);
    },

    completeRoutine: async (options) => [await tickStep('dress', options), await tickStep('brush', options)],
  };
}
