import { createFakePermission } from './createFakePermission.js';

/** The system's notification centre, in memory. launchTapData is the data of a tap that started the app. */
export function createFakeLocalNotifications({ permission, launchTapData } = {}) {
  const displayedById = new Map();
  const scheduledById = new Map();
  const tapHandlers = new Set();
  const displayLog = [];
  let pendingTapData = launchTapData;

  return {
    ...createFakePermission(permission),
    createChannels: async () => {},

    async display(request) {
      displayLog.push(request);
      displayedById.set(request.identifier, request);
    },
    listDisplayed: async () => [...displayedById.values()],
    dismiss: async (identifier) => displayedById.delete(identifier),
    dismissAll: async () => displayedById.clear(),

    schedule: async (request) => scheduledById.set(request.identifier, request),
    listScheduled: async () => [...scheduledById.values()].sort((left, right) => left.fireAt - right.fireAt),
    cancel: async (identifier) => scheduledById.delete(identifier),
    cancelAll: async () => scheduledById.clear(),

    onTap(handleTap) {
      tapHandlers.add(handleTap);
      if (pendingTapData) handleTap(pendingTapData);
      pendingTapData = undefined;
      return () => tapHandlers.delete(handleTap);
    },

    // The members below are for tests and the browser console.
    displayLog,
    simulateTap: (data) => tapHandlers.forEach((handleTap) => handleTap(data)),
  };
}
