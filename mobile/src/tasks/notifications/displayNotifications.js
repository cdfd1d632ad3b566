import { membershipDefinition } from '@porchlight/common/collections';
import { INBOX_LINK_PATH } from '@porchlight/common/notifications';
import { describeNotification } from '../../i18n/describeNotification.js';
import { i18n } from '../../i18n/index.js';
import { getUnreadNotifications, NOTIFICATION_SOURCE } from '../../store/notifications.js';
import { selectSpace, selectSpaceAccess } from '../../store/spaces.js';
import { getView, selectView, subscribeToSource } from '../../store/views.js';
import { waitForState } from '../../store/waitForState.js';

const MAX_DISPLAYED_PER_RUN = 5;
const NAME_TIMEOUT_MS = 4000;
const SUMMARY_IDENTIFIER = 'summary';

const getUnreadIds = (session) => new Set(getUnreadNotifications(session).map(({ id }) => id));

/** Resolves to `{ space, memberships }`. It waits for the server only if the device lacks the space or the actor. */
async function loadNames(session, { spaceId, actorId }) {
  const source = { spaceId, definition: membershipDefinition };
  const selectNames = (state) => ({
    space: selectSpace(state, spaceId),
    memberships: selectView(state, source),
  });
  function hasNames(state) {
    const { space, memberships } = selectNames(state);
    return Boolean(space) && (!actorId || memberships.documentsById.has(actorId));
  }
  const unsubscribe = subscribeToSource(session, source);
  await waitForState(session.documentStore, hasNames, NAME_TIMEOUT_MS);
  unsubscribe();
  return selectNames(session.documentStore.getState());
}

/** Displays the unread ones of `notifications` (oldest first). A burst shows its newest few and one summary. */
export async function displayNotifications(session, notifications, { isStopped }) {
  const { userId, documentStore, services } = session;
  const { localNotifications, clock, getLocaleSettings } = services;
  const unreadIds = getUnreadIds(session);
  const candidates = notifications.filter(
    ({ id, spaceId }) => unreadIds.has(id) && selectSpaceAccess(documentStore.getState(), spaceId) !== 'denied',
  );
  const newestCandidates = candidates.slice(-MAX_DISPLAYED_PER_RUN);
  const nameSets = await Promise.all(newestCandidates.map((notification) => loadNames(session, notification)));
  if (isStopped()) return;

  if (candidates.length > newestCandidates.length) {
    await localNotifications.display({
      identifier: SUMMARY_IDENTIFIER,
      channelId: 'updates',
      title: i18n.t('notifications.summaryTitle', { count: candidates.length - newestCandidates.length }),
      body: i18n.t('notifications.summaryBody'),
      data: { userId, linkPath: INBOX_LINK_PATH },
    });
  }
  const reader = { now: clock.now(), timeZone: getLocaleSettings().timeZone };
  for (const [index, notification] of newestCandidates.entries()) {
    const { id, spaceId, linkPath } = notification;
    if (!nameSets[index].space || !getUnreadIds(session).has(id)) continue;
    await localNotifications.display({
      identifier: id,
      channelId: 'updates',
      ...describeNotification(notification, { ...nameSets[index], ...reader }),
      data: { userId, spaceId, linkPath, notificationId: id },
    });
  }
}

/** Removes from the system's list whatever has been read or deleted since, on any device. */
export async function dismissReadNotifications(session) {
  if (!getView(session, NOTIFICATION_SOURCE).isSynced) return;
  const { localNotifications } = session.services;
  const displayedRequests = await localNotifications.listDisplayed();
  const unreadIds = getUnreadIds(session);
  const isRead = ({ identifier, data }) =>
    identifier === SUMMARY_IDENTIFIER
      ? unreadIds.size === 0
      : data.notificationId && !unreadIds.has(data.notificationId);
  await Promise.all(displayedRequests.filter(isRead).map(({ identifier }) => localNotifications.dismiss(identifier)));
}
