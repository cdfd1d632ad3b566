import { pointEntryDefinition } from '@porchlight/common/collections';
import { isAdultRole } from '@porchlight/common/spaces';
import { getLocalDate } from '@porchlight/common/time';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Divider from '../../components/Divider.js';
import EmptyState from '../../components/EmptyState.js';
import ScreenLayout from '../../components/layout/ScreenLayout.js';
import ScreenList from '../../components/layout/ScreenList.js';
import ListRow from '../../components/ListRow.js';
import Typography from '../../components/Typography.js';
import { useToday } from '../../hooks/useClock.js';
import { useCollection } from '../../hooks/useCollection.js';
import { useContentPadding } from '../../hooks/useContentPadding.js';
import { useMembers } from '../../hooks/useMembers.js';
import { useSpace } from '../../hooks/useSpace.js';
import { formatRelativeDate } from '../../i18n/formatDates.js';
import { SPACING } from '../../theme/index.js';
import BalanceCard from './BalanceCard.js';

const KIND_ICONS = {
  chore: { iconName: 'checkmark-circle', iconTone: 'success' },
  undo: { iconName: 'arrow-undo', iconTone: 'muted' },
  reward: { iconName: 'gift', iconTone: 'accent' },
};

function PointEntryRow({ entry: { kind, title, points, occurredAt }, today, timeZone }) {
  const { t } = useTranslation();
  return (
    <ListRow
      {...KIND_ICONS[kind]}
      title={title}
      subtitle={t(`rewards.entry.${kind}`, { date: formatRelativeDate(getLocalDate(occurredAt, timeZone), today) })}
      trailing={
        <Typography variant="cardTitle" tone={points > 0 ? 'success' : 'text'}>
          {points > 0 ? `+${points}` : `−${-points}`}
        </Typography>
      }
    />
  );
}

export default function PointHistoryScreen({ route }) {
  const { t } = useTranslation();
  const contentPadding = useContentPadding();
  const { spaceId, space, membership } = useSpace();
  const today = useToday(space.timeZone);
  const userId = isAdultRole(membership.role) ? route.params.userId : membership.userId;
  const member = useMembers(spaceId).membersById.get(userId);
  const { documents, loadState } = useCollection(spaceId, pointEntryDefinition);
  const entries = useMemo(
    () =>
      documents.filter((entry) => entry.userId === userId).sort((left, right) => right.occurredAt - left.occurredAt),
    [documents, userId],
  );
  const totalPoints = useMemo(() => entries.reduce((sum, { points }) => sum + points, 0), [entries]);

  return (
    <ScreenLayout title={t('rewards.history')} loadState={loadState}>
      <ScreenList
        data={entries}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item }) => <PointEntryRow entry={item} today={today} timeZone={space.timeZone} />}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          entries.length > 0 ? <BalanceCard points={totalPoints} caption={member?.displayName} /> : null
        }
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={
          <EmptyState
            iconName="star-outline"
            tone="warning"
            title={t('rewards.historyEmptyTitle')}
            message={t('rewards.historyEmptyMessage')}
          />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={contentPadding}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACING.sm } });
