import { createSimulatedDevice } from './createSimulatedDevice.js';
import { createSimulatedServer, SPACE_ID } from './createSimulatedServer.js';
import { installTimers } from './installTimers.js';

export const createItemFields = (text) => ({ listId: 'shopping', position: 0, text });

/** Starts one synchronized device whose list holds another member's item, `milk`. */
export async function startSimulation(testContext) {
  const timers = installTimers();
  testContext.after(() => timers.uninstall());
  const server = createSimulatedServer(timers);
  ['ana', 'ben'].forEach(server.addMember);

  function editAsPartner(documentId, operation, fields = {}) {
    timers.tick(1);
    const target = { spaceId: SPACE_ID, collection: 'listItems', documentId };
    return server.commitMutation('ben', {
      ...target,
      id: `ben-${timers.now}`,
      operation,
      fields,
      editedAt: timers.now,
    });
  }

  editAsPartner('milk', 'create', createItemFields('Milk'));
  const device = createSimulatedDevice({ server, timers, userId: 'ana' });
  await device.launch();
  await device.runAllTasks();

  return {
    timers,
    server,
    device,
    editAsPartner,

    async advanceTime(durationMs) {
      await device.runAllTasks();
      timers.tick(durationMs);
      await device.runAllTasks();
    },

    reconnectDevice() {
      device.reconnect();
      return device.runAllTasks();
    },

    getRejections: () => device.status.rejections.map(({ errorCode, typedText }) => [errorCode, typedText]),
  };
}
