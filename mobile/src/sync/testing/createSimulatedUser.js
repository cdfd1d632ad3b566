import { createSimulatedDevice } from './createSimulatedDevice.js';

const FIELD_NAMES = ['text', 'qty'];
const RESTART_DURATION_MS = 400;
const selectElement = (elements, index) => elements[index % elements.length];

/**
 * Performs the actions of a schedule on one device. Appends a record of each edit to `edits`, and a description of
 * each value that returns to the screen to `flickers`. An edit writes its own mutation id as the value.
 */
export function createSimulatedUser({ server, timers, userId, edits, flickers }) {
  const device = createSimulatedDevice({ server, timers, userId, onItemsChange: detectFlicker });
  const deletions = [];
  let shownItems = new Map();
  let replacedValues = new Set();
  let hasSteadyClock = true;
  let hasHadFullStorage = false;

  const hasOperation = (id, name) => edits.some(({ documentId, operation }) => documentId === id && operation === name);

  /** An Undo, and the rollback of an edit that could not be stored, bring an old value back by design. */
  function detectFlicker(items) {
    for (const [id, item] of hasHadFullStorage ? [] : shownItems) {
      if (!items.has(id) && !hasOperation(id, 'delete')) flickers.push(`${id} disappeared on ${userId}`);
      FIELD_NAMES.filter((name) => items.get(id)?.[name] !== item[name]).forEach((name) =>
        replacedValues.add(`${name}=${item[name]}`),
      );
    }
    for (const [id, item] of hasHadFullStorage ? [] : items) {
      const isOutdated = FIELD_NAMES.some((name) => replacedValues.has(`${name}=${item[name]}`));
      if (isOutdated && !hasOperation(id, 'restore')) flickers.push(`${id} showed a replaced value on ${userId}`);
    }
    shownItems = items;
  }

  function makeEdit(documentId, operation, fields, predecessor) {
    const id = device.getNextMutationId();
    const edit = { id, device, documentId, operation, predecessor, trueTime: timers.now, hasSteadyClock };
    edits.push(edit);
    device.editItem(documentId, operation, fields).then((isStored) => (edit.isStored = isStored));
    return id;
  }

  const actions = {
    createItem() {
      const id = device.getNextMutationId();
      makeEdit(id, 'create', { listId: 'shopping', position: 0, text: id, qty: id });
    },
    updateItem({ index, flag }) {
      const item = selectElement([...device.getItems().values()], index);
      const name = FIELD_NAMES[Number(flag)];
      if (item) makeEdit(item.id, 'update', { [name]: device.getNextMutationId() }, { name, id: item[name] });
    },
    deleteItem({ index }) {
      const item = selectElement([...device.getItems().values()], index);
      if (item) deletions.push({ item, id: makeEdit(item.id, 'delete', {}, { id: item.id }) });
    },
    undoDeletion() {
      if (deletions.length === 0) return;
      const { item, id } = deletions.pop();
      makeEdit(item.id, 'restore', { listId: 'shopping', position: 0, text: item.text, qty: item.qty }, { id });
    },
    async runTasks({ taskIndexes }) {
      for (const index of taskIndexes) await device.runTask(index);
    },
    runStorageTasks: () => device.runStorageTasks(),
    runAllTasks: () => device.runAllTasks(),
    delaySnapshots: () => device.runAllTasks([...device.blockedKinds, 'snapshot']),
    disconnect: ({ flag }) => device.disconnect({ isReported: flag }),
    reconnect: () => device.reconnect(),
    async loseResponses() {
      await device.runAllTasks([...device.blockedKinds, 'response']);
      device.dropResponses();
    },
    repeatDelivery({ index }) {
      const delivery = selectElement(server.deliveries, index);
      server.commitMutation(delivery.userId, delivery.mutation);
    },
    killApp({ index }) {
      timers.tick(RESTART_DURATION_MS);
      // Another member's edit may not have reached the stored cache, but this user's stored edits must stay visible.
      const storedUpdates = edits.filter(
        (edit) => edit.device === device && edit.isStored && edit.operation === 'update',
      );
      replacedValues = new Set(storedUpdates.map(({ predecessor }) => `${predecessor.name}=${predecessor.id}`));
      shownItems = new Map();
      deletions.length = 0;
      return device.launch({ writtenRowCount: index % 3 });
    },
    setClock({ clockErrorMs }) {
      device.clockErrorMs = clockErrorMs;
      hasSteadyClock = false;
    },
    setStorageFull({ flag, index }) {
      hasHadFullStorage ||= flag;
      device.asyncStorage.faults.capacity = flag ? (index % 2) * device.asyncStorage.getUsedLength() : Infinity;
    },
    advanceTime: ({ index }) => timers.tick(selectElement([1, 1000, 6000, 31_000, 90_000], index)),
  };
  return { device, actions };
}
