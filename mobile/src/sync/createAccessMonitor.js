import { spaceDefinition, userDefinition } from '@porchlight/common/collections';
import { ownMembershipDefinition, USER_SOURCE } from './sources.js';

const SPACE_SUMMARY_DEFINITIONS = [ownMembershipDefinition, spaceDefinition];

const getSummarySources = (spaceId) => SPACE_SUMMARY_DEFINITIONS.map((definition) => ({ spaceId, definition }));
const getAccessLevel = ({ role, canViewMap }) => `${role}/${canViewMap}`;

/**
 * Follows the user's spaces and their own membership in each, and erases what they may no longer read.
 * Calls onSpaceRemoved({ spaceId, spaceName }) once for each membership that ends.
 */
export function createAccessMonitor({ userId, cache, subscriptions, onSpaceRemoved }) {
  const unsubscribersBySpaceId = new Map();
  const accessLevelsBySpaceId = new Map();

  const getSpaceIds = () => cache.getEntry(USER_SOURCE).documentsById.get(userId)?.spaceIds ?? [];

  function resetSpace(spaceId, keptDefinitions) {
    subscriptions.closeSpaceListeners(spaceId, keptDefinitions);
    cache.eraseSpace(spaceId, keptDefinitions);
  }

  function removeSpace(spaceId, keptDefinitions, { hasUnsentEdits = false } = {}) {
    const spaceName = cache.getEntry({ spaceId, definition: spaceDefinition }).documentsById.get(spaceId)?.name;
    const wasMember = accessLevelsBySpaceId.delete(spaceId);
    resetSpace(spaceId, keptDefinitions);
    if (wasMember || hasUnsentEdits) onSpaceRemoved({ spaceId, spaceName });
  }

  function handleUserChange() {
    const spaceIds = getSpaceIds();
    for (const [spaceId, unsubscribers] of unsubscribersBySpaceId) {
      if (spaceIds.includes(spaceId)) continue;
      unsubscribersBySpaceId.delete(spaceId);
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      removeSpace(spaceId, []);
    }
    for (const spaceId of spaceIds.filter((id) => !unsubscribersBySpaceId.has(id))) {
      unsubscribersBySpaceId.set(spaceId, getSummarySources(spaceId).map(subscriptions.subscribeToSource));
    }
  }

  function handleMembershipChange(source) {
    const { spaceId } = source;
    const { documentsById, isSynced } = cache.getEntry(source);
    const membership = documentsById.get(userId);
    if (!membership) {
      if (isSynced) removeSpace(spaceId, [ownMembershipDefinition]);
      return;
    }
    const previousAccessLevel = accessLevelsBySpaceId.get(spaceId);
    if (previousAccessLevel === getAccessLevel(membership)) return;
    accessLevelsBySpaceId.set(spaceId, getAccessLevel(membership));
    if (previousAccessLevel) resetSpace(spaceId, SPACE_SUMMARY_DEFINITIONS);
    subscriptions.openListeners();
  }

  return {
    /** Resolves once the user, their spaces and their memberships are loaded from the device. */
    async loadSpaces() {
      subscriptions.subscribeToSource(USER_SOURCE);
      await cache.loadSource(USER_SOURCE);
      await Promise.all(getSpaceIds().flatMap(getSummarySources).map(cache.loadSource));
      // Rows outlive their space if the cached user document was lost before a removal was seen.
      const storedSpaceIds = await cache.listStoredSpaceIds();
      storedSpaceIds
        .filter((spaceId) => !getSpaceIds().includes(spaceId))
        .forEach((spaceId) => resetSpace(spaceId, []));
    },

    handleCacheChange(source) {
      if (source.definition === userDefinition) handleUserChange();
      if (source.definition === ownMembershipDefinition) handleMembershipChange(source);
    },

    /** For a removal that commitMutations reports before the membership listener does. */
    handleMissingMembership(spaceId) {
      removeSpace(spaceId, [], { hasUnsentEdits: true });
      subscriptions.openListeners();
    },
  };
}
