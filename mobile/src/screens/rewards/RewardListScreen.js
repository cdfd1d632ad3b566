import { compareRewards, getPointBalance, selectCurrentRedemptions } from '@porchlight/common/chores';
import { redemptionDefinition, rewardDefinition } from '@porchlight/common/collections';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import EmptyState from '../../components/EmptyState.js';
import MemberField from '../../components/forms/MemberField.js';
import IconButton from '../../components/IconButton.js';
import ScreenLayout from '../../components/layout/ScreenLayout.js';
import ScreenList from '../../components/layout/ScreenList.js';
import { useCollection } from '../../hooks/useCollection.js';
import { useContentPadding } from '../../hooks/useContentPadding.js';
import { useMembers } from '../../hooks/useMembers.js';
import { useOpenRoute } from '../../hooks/useOpenRoute.js';
import { useOverlays } from '../../hooks/useOverlays.js';
import { useSpace } from '../../hooks/useSpace.js';
import { useSuppressNotifications } from '../../hooks/useSuppressNotifications.js';
import { SPACING } from '../../theme/index.js';
import { useChores } from '../chores/useChores.js';
import BalanceCard from './BalanceCard.js';
import RequestSection from './RequestSection.js';
import RewardCard from './RewardCard.js';
import RewardFormSheet from './RewardFormSheet.js';

const MAX_REQUEST_CARD_COUNT = 20;

export default function RewardListScreen() {
  const { t } = useTranslation();
  const { spaceId, membership } = useSpace();
  const { members } = useMembers(spaceId);
  const openRoute = useOpenRoute();
  const { openSheet } = useOverlays();
  const contentPadding = useContentPadding();
  const { chores, dayContext } = useChores();
  const { documents: redemptions } = useCollection(spaceId, redemptionDefinition);
  const { documents, loadState } = useCollection(spaceId, rewardDefinition);
  const rewards = useMemo(() => [...documents].sort(compareRewards), [documents]);
  const [selectedUserId, setSelectedUserId] = useState(null);
  const childMembers = membership.role === 'child' ? [membership] : members.filter(({ role }) => role === 'child');
  const child = childMembers.find(({ userId }) => userId === selectedUserId) ?? childMembers[0];
  const points = child && getPointBalance(child, chores);
  const redemptionsByRewardId = selectCurrentRedemptions(redemptions, { childId: child?.userId, now: dayContext.now });
  const isOwner = membership.role === 'owner';
  const approverName = isOwner ? undefined : members.find(({ role }) => role === 'owner')?.displayName;
  useSuppressNotifications(`spaces/${spaceId}/rewards`);

  const handleCreate = () => openSheet(RewardFormSheet);

  const header = (
    <View style={styles.header}>
      <RequestSection maxCardCount={MAX_REQUEST_CARD_COUNT} />
      {childMembers.length > 1 && (
        <MemberField
          label={t('routines.child')}
          isLabelHidden
          isScrollable
          members={childMembers}
          value={child.userId}
          onChange={setSelectedUserId}
        />
      )}
      {child && (
        <BalanceCard
          points={points}
          caption={t('rewards.historyOf', { name: child.displayName })}
          onPress={() => openRoute('PointHistory', { userId: child.userId })}
        />
      )}
    </View>
  );

  return (
    <ScreenLayout
      title={t('module.rewards')}
      loadState={loadState}
      actions={isOwner && <IconButton iconName="add" isFilled label={t('rewards.create')} onPress={handleCreate} />}
    >
      <ScreenList
        data={rewards}
        keyExtractor={(reward) => reward.id}
        renderItem={({ item }) => (
          <RewardCard
            reward={item}
            childId={child?.userId}
            points={points}
            redemption={redemptionsByRewardId.get(item.id)}
            approverName={approverName}
            dayContext={dayContext}
            canEdit={isOwner}
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState
            iconName="gift-outline"
            title={t('rewards.emptyTitle')}
            message={isOwner ? t('rewards.emptyOwnerMessage') : t('rewards.emptyMessage')}
            actionLabel={t('rewards.createFirst')}
            onAction={isOwner ? handleCreate : undefined}
          />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={contentPadding}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.md } });
