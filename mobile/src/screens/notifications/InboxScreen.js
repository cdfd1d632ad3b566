import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import EmptyState from '../../components/EmptyState.js';
import Chip from '../../components/forms/Chip.js';
import IconButton from '../../components/IconButton.js';
import ScreenLayout from '../../components/layout/ScreenLayout.js';
import ScreenList from '../../components/layout/ScreenList.js';
import Typography from '../../components/Typography.js';
import { useDeviceTimeZone, useToday } from '../../hooks/useClock.js';
import { useCollection } from '../../hooks/useCollection.js';
import { useContentPadding } from '../../hooks/useContentPadding.js';
import { useOpenRoute } from '../../hooks/useOpenRoute.js';
import { useDocumentState, useSession } from '../../hooks/useSession.js';
import { formatRelativeDate } from '../../i18n/formatDates.js';
import { notificationHistoryDefinition } from '../../store/notificationHistory.js';
import { selectCanEditPreferences } from '../../store/notificationPreferences.js';
import { markNotificationsRead } from '../../store/notifications.js';
import { SPACING } from '../../theme/index.js';
import { buildInboxRows } from './buildInboxRows.js';
import InboxRow from './InboxRow.js';
import PermissionNotice from './PermissionNotice.js';
import { useInbox } from './useInbox.js';
import { useOpenNotification } from './useOpenNotification.js';

const FILTERS = ['all', 'unread'];

/** New rows appear at the top, where FlashList would otherwise scroll them out of view. */
const SCROLL_ANCHORING = { disabled: true };

export default function InboxScreen() {
  const { t } = useTranslation();
  const session = useSession();
  const openRoute = useOpenRoute();
  const openNotification = useOpenNotification();
  const contentPadding = useContentPadding();
  const timeZone = useDeviceTimeZone();
  const today = useToday(timeZone);
  const canEditPreferences = useDocumentState(selectCanEditPreferences);
  const history = useCollection(null, notificationHistoryDefinition);
  const { notifications, unreadIds, spacesById } = useInbox(history.documents);
  const [filter, setFilter] = useState('all');
  const rows = useMemo(
    () =>
      buildInboxRows(
        notifications.filter(({ id }) => filter === 'all' || unreadIds.has(id)),
        { unreadIds, timeZone },
      ),
    [notifications, unreadIds, filter, timeZone],
  );

  const renderRow = ({ item: { date, notification } }) =>
    notification ? (
      <InboxRow
        notification={notification}
        space={spacesById.get(notification.spaceId)}
        isUnread={unreadIds.has(notification.id)}
        timeZone={timeZone}
        onOpen={openNotification}
      />
    ) : (
      <Typography role="heading" aria-level={2} variant="label" tone="muted" style={styles.dayHeader}>
        {formatRelativeDate(date, today)}
      </Typography>
    );

  const listHeader = (
    <View style={styles.listHeader}>
      <PermissionNotice />
      {notifications.length > 0 && (
        <View style={styles.toolbar}>
          <View role="radiogroup" aria-label={t('notifications.filter')} style={styles.filters}>
            {FILTERS.map((value) => (
              <Chip
                key={value}
                role="radio"
                label={t(`notifications.filter.${value}`)}
                isSelected={filter === value}
                onPress={() => setFilter(value)}
              />
            ))}
          </View>
          <IconButton
            iconName="checkmark-done"
            tone={unreadIds.size > 0 ? 'accent' : 'muted'}
            label={t('notifications.markAllRead')}
            isDisabled={unreadIds.size === 0}
            onPress={() => markNotificationsRead(session)}
          />
        </View>
      )}
    </View>
  );

  return (
    <ScreenLayout
      title={t('notifications.title')}
      subtitle={unreadIds.size > 0 ? t('notifications.unreadCount', { count: unreadIds.size }) : undefined}
      loadState={notifications.length > 0 ? 'ready' : history.loadState}
      actions={
        canEditPreferences && (
          <IconButton
            iconName="options-outline"
            label={t('notifications.preferences')}
            onPress={() => openRoute('NotificationPreferences')}
          />
        )
      }
    >
      <ScreenList
        data={rows}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={renderRow}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        contentContainerStyle={contentPadding}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={
          <EmptyState
            iconName="notifications-outline"
            title={t('notifications.emptyTitle')}
            message={t('notifications.emptyMessage')}
          />
        }
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: SPACING.sm },
  toolbar: { flexDirection: 'row', alignItems: 'center' },
  filters: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  dayHeader: { paddingTop: SPACING.md, paddingBottom: SPACING.sm, paddingLeft: SPACING.xs },
});
