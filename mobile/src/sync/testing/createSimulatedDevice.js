import { listItemDefinition } from '@porchlight/common/collections';
import { createScopedStorage } from '../createScopedStorage.js';
import { createSyncEngine } from '../createSyncEngine.js';
import { getSourceKey } from '../sources.js';
import { createMemoryStorage } from './createMemoryStorage.js';
import { SPACE_ID } from './createSimulatedServer.js';
import { createSimulatedTransport } from './createSimulatedTransport.js';

const ITEMS_SOURCE = { spaceId: SPACE_ID, definition: listItemDefinition };
const NETWORK_TASK_KINDS = ['probe', 'request', 'response', 'snapshot'];

export const flushMicrotasks = () => new Promise(setImmediate);

/**
 * The real sync engine of one member, subscribed to the list items. Every storage operation and network message waits
 * in a task list, so the test decides the interleaving. Tasks whose kind is in `blockedKinds` hang.
 */
export function createSimulatedDevice({ server, timers, userId, onItemsChange }) {
  const asyncStorage = createMemoryStorage();
  let tasks = [];
  let launchCount = 0;
  let idCount = 0;

  function createEngine() {
    const launchNumber = launchCount;
    const bindToLaunch =
      (handle) =>
      (...args) =>
        launchNumber === launchCount && handle(...args);
    const addTask = bindToLaunch((kind, run, details) => tasks.push({ kind, run, ...details }));
    const deferOperation = (name) => (argument) =>
      new Promise((resolve) => addTask('storage', () => resolve(asyncStorage[name](argument)), { name, argument }));
    const operationNames = ['getAllKeys', 'multiGet', 'multiSet', 'multiRemove'];
    return createSyncEngine({
      userId,
      transport: createSimulatedTransport({ server, userId, timers, addTask }),
      storage: createScopedStorage(Object.fromEntries(operationNames.map((name) => [name, deferOperation(name)])), ''),
      clock: { now: () => timers.now + device.clockErrorMs, getMonotonicTime: () => timers.now },
      createId: () => `${userId}-${++idCount}`,
      handlers: {
        onViewsChange: bindToLaunch((viewsByKey) => {
          Object.assign(device.views, viewsByKey);
          const view = viewsByKey[getSourceKey(ITEMS_SOURCE)];
          if (view?.isLoaded) onItemsChange?.(view.documentsById);
        }),
        onStatusChange: bindToLaunch((status) => (device.status = status)),
        onSpaceRemoved() {},
        onSessionExpired() {},
        onUnexpectedError: (error) => device.errors.push(error.message),
      },
    });
  }

  const device = {
    userId,
    asyncStorage,
    clockErrorMs: 0,
    blockedKinds: [],
    errors: [],
    getItems: () => device.views[getSourceKey(ITEMS_SOURCE)].documentsById,
    getTexts: () => [...device.getItems().values()].map(({ text }) => text).sort(),
    getNextMutationId: () => `${userId}-${idCount + 1}`,

    editItem: (documentId, operation, fields = {}) =>
      device.engine.enqueueMutations([{ spaceId: SPACE_ID, collection: 'listItems', documentId, operation, fields }]),

    /** Runs one of the tasks that are not blocked, and resolves to false if there is none. */
    async runTask(index = 0, blockedKinds = device.blockedKinds) {
      const readyTasks = tasks.filter(({ kind }) => !blockedKinds.includes(kind));
      if (readyTasks.length === 0) return false;
      const [task] = tasks.splice(tasks.indexOf(readyTasks[index % readyTasks.length]), 1);
      task.run();
      await flushMicrotasks();
      return true;
    },

    async runAllTasks(blockedKinds) {
      await flushMicrotasks();
      while (await device.runTask(0, blockedKinds));
    },

    runStorageTasks: () => device.runAllTasks(NETWORK_TASK_KINDS),

    dropResponses() {
      tasks = tasks.filter(({ kind }) => kind !== 'response');
    },

    /** With isReported=false the OS sends no event, and the connection only hangs. */
    disconnect({ isReported = true } = {}) {
      device.blockedKinds = NETWORK_TASK_KINDS;
      if (isReported) device.engine.markOffline();
    },

    reconnect() {
      device.blockedKinds = [];
      device.engine.reconnect();
    },

    /**
     * Kills the app, if it runs, and starts it without a network round trip. A storage write in progress applies only
     * its first writtenRowCount rows. Requests that have left the device still arrive.
     */
    async launch({ writtenRowCount = 0 } = {}) {
      const write = tasks.find(({ name }) => name === 'multiSet' || name === 'multiRemove');
      launchCount += 1;
      if (write) await Promise.allSettled([asyncStorage[write.name](write.argument.slice(0, writtenRowCount))]);
      device.engine?.stop();
      tasks = tasks.filter(({ kind }) => kind === 'request');
      device.views = {};
      device.engine = createEngine();
      const starting = device.engine.loadState().then(() => {
        device.engine.connectToServer();
        device.engine.subscribeToSource(ITEMS_SOURCE);
      });
      await Promise.all([starting, device.runStorageTasks()]);
    },
  };
  return device;
}
