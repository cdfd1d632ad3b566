import { MINUTE_MS } from '@porchlight/common/limits';
import { limitBacklog } from './limitBacklog.js';
import { getNextCursor, hasDocumentBeforeCursor, planQuery } from './queryPlans.js';
import { getSourceKey, ownMembershipDefinition } from './sources.js';

/** A listener outlives its last subscriber, so that returning to a screen costs no reads. */
const IDLE_TIMEOUT_MS = 5 * MINUTE_MS;

/** Keeps one Firestore listener for each source that has subscribers, and feeds its snapshots to the cache. */
export function createSubscriptions({
  userId,
  transport,
  cache,
  connection,
  clock,
  onStateChange,
  onListenerError,
  onIdle,
}) {
  const subscriptionsByKey = new Map();

  /** Returns undefined while the membership is unknown, and null if it may not read the source. */
  function getReadPlan({ spaceId, definition }) {
    const context = { userId, spaceId, now: clock.now() };
    if (spaceId === null || definition === ownMembershipDefinition) return definition.getReadPlan(context);
    const membership = cache.getEntry({ spaceId, definition: ownMembershipDefinition }).documentsById.get(userId);
    if (!membership) return undefined;
    return definition.readerRoles.includes(membership.role) ? definition.getReadPlan({ ...context, membership }) : null;
  }

  function setListenerState(subscription, listenerState) {
    if (subscription.listenerState === listenerState) return;
    subscription.listenerState = listenerState;
    onStateChange(subscription.source);
  }

  function closeListener(subscription) {
    subscription.stopListening?.();
    subscription.stopListening = null;
    setListenerState(subscription, 'closed');
  }

  function openListener(subscription) {
    const { source } = subscription;
    const serverTime = connection.getFetchedServerTime();
    const { isLoaded, cursor } = cache.getEntry(source);
    const isCurrent = subscriptionsByKey.get(getSourceKey(source)) === subscription;
    if (subscription.stopListening || !isCurrent || !isLoaded || !connection.isOnline()) return;
    const readPlan = getReadPlan(source);
    const getCachedDocuments = () => new Set(cache.getEntry(source).documentsById.values());
    if (!readPlan) {
      if (readPlan === null)
        cache.applyServerChanges(source, new Map(), { replacedDocuments: getCachedDocuments(), isSynced: true });
      setListenerState(subscription, 'closed');
      return;
    }

    const { query, replacesCache, isFullDownload } = planQuery(readPlan, { cursor, serverTime });
    let replacedDocuments = replacesCache ? getCachedDocuments() : null;
    const path = source.definition.getCollectionPath({ spaceId: source.spaceId, userId });
    subscription.stopListening = transport.listenToDocuments(
      { path, ...query },
      {
        onServerSnapshot(snapshotChanges, { hasPendingWrites } = {}) {
          connection.recordContact();
          const { changesById, hasGap } = limitBacklog(snapshotChanges, readPlan.backlogLimit);
          if (hasGap) replacedDocuments ??= getCachedDocuments();
          // The SDK fills the updatedAt of an unconfirmed setDoc from the device clock.
          const nextCursor =
            readPlan.mode === 'delta' && !hasPendingWrites
              ? getNextCursor(cache.getEntry(source).cursor, changesById, serverTime)
              : undefined;
          cache.applyServerChanges(source, changesById, { cursor: nextCursor, replacedDocuments, isSynced: true });
          replacedDocuments = null;
          if (!subscription.stopListening) return;
          // The SDK holds a listener's result in memory, and Firestore bills all of it again after 30 minutes offline.
          if (isFullDownload && hasDocumentBeforeCursor(changesById, nextCursor)) reopenListener(subscription);
          else setListenerState(subscription, 'live');
        },
        onCacheSnapshot() {
          if (subscription.listenerState === 'live') connection.verifyConnection();
          setListenerState(subscription, 'waiting');
        },
        onError(error) {
          subscription.stopListening = null;
          setListenerState(subscription, 'failed');
          onListenerError(source, error);
        },
      },
    );
    setListenerState(subscription, 'waiting');
  }

  function reopenListener(subscription) {
    subscription.stopListening?.();
    subscription.stopListening = null;
    openListener(subscription);
  }

  function removeSubscription(subscription) {
    clearTimeout(subscription.idleTimer);
    closeListener(subscription);
    subscriptionsByKey.delete(getSourceKey(subscription.source));
  }

  function releaseSubscription(subscription) {
    subscription.subscriberCount -= 1;
    if (subscription.subscriberCount > 0 || !subscriptionsByKey.has(getSourceKey(subscription.source))) return;
    const expireSubscription = () => {
      removeSubscription(subscription);
      onIdle(subscription.source);
    };
    if (subscription.source.definition.isEphemeral) expireSubscription();
    else subscription.idleTimer = setTimeout(expireSubscription, IDLE_TIMEOUT_MS);
  }

  return {
    /** Loads the source from the device and keeps it current until the returned function is called. */
    subscribeToSource(source) {
      const sourceKey = getSourceKey(source);
      let subscription = subscriptionsByKey.get(sourceKey);
      if (!subscription) {
        subscription = { source, subscriberCount: 0 };
        subscriptionsByKey.set(sourceKey, subscription);
        setListenerState(subscription, 'waiting');
      }
      subscription.subscriberCount += 1;
      clearTimeout(subscription.idleTimer);
      cache.loadSource(source).then(() => openListener(subscription));
      return () => releaseSubscription(subscription);
    },

    /** Returns 'waiting' (for a server snapshot), 'live', 'failed' or 'closed'. */
    getListenerState: (source) => subscriptionsByKey.get(getSourceKey(source))?.listenerState ?? 'closed',
    isAnyListenerWaiting: () =>
      [...subscriptionsByKey.values()].some(({ listenerState }) => listenerState === 'waiting'),
    openListeners: () => subscriptionsByKey.forEach(openListener),

    /** Downloads a loaded source again, now or when it is next subscribed. Its cache is shown meanwhile. */
    reloadSource(source) {
      cache.resetCursor(source);
      const subscription = subscriptionsByKey.get(getSourceKey(source));
      if (subscription) reopenListener(subscription);
    },

    closeSpaceListeners(spaceId, keptDefinitions) {
      for (const subscription of subscriptionsByKey.values()) {
        const { source } = subscription;
        if (source.spaceId === spaceId && !keptDefinitions.includes(source.definition)) closeListener(subscription);
      }
    },

    close: () => subscriptionsByKey.forEach(removeSubscription),
  };
}
