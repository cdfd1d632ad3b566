import { isAdultRole } from '@porchlight/common/spaces';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import EmptyState from '../../components/EmptyState.js';
import MemberField from '../../components/forms/MemberField.js';
import IconButton from '../../components/IconButton.js';
import ScreenLayout from '../../components/layout/ScreenLayout.js';
import ScreenList from '../../components/layout/ScreenList.js';
import { useContentPadding } from '../../hooks/useContentPadding.js';
import { useMembers } from '../../hooks/useMembers.js';
import { useOpenRoute } from '../../hooks/useOpenRoute.js';
import { useOverlays } from '../../hooks/useOverlays.js';
import { useSpace } from '../../hooks/useSpace.js';
import { SPACING } from '../../theme/index.js';
import RoutineCard from './RoutineCard.js';
import RoutineFormSheet from './RoutineFormSheet.js';
import { useRoutines } from './useRoutines.js';

export default function RoutineListScreen() {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const { openSheet } = useOverlays();
  const contentPadding = useContentPadding();
  const { spaceId, membership } = useSpace();
  const { members, membersById } = useMembers(spaceId);
  const { routines, today, loadState } = useRoutines();
  const [selectedUserId, setSelectedUserId] = useState(null);
  const childId = membersById.has(selectedUserId) ? selectedUserId : null;
  const childMembers = members.filter(({ role }) => role === 'child');
  const isAdult = isAdultRole(membership.role);
  const canCreate = isAdult && childMembers.length > 0;

  const handleCreate = () => openSheet(RoutineFormSheet, { childId: childId ?? childMembers[0].userId });

  function getEmptyStateProps() {
    if (!isAdult) return { message: t('routines.emptyChildMessage') };
    if (canCreate) {
      return { message: t('routines.emptyMessage'), actionLabel: t('routines.createFirst'), onAction: handleCreate };
    }
    return {
      message: t('routines.noChildrenMessage'),
      actionLabel: t('members.title'),
      onAction: () => openRoute('MemberList'),
    };
  }

  return (
    <ScreenLayout
      title={t('module.routines')}
      loadState={loadState}
      actions={canCreate && <IconButton iconName="add" isFilled label={t('routines.create')} onPress={handleCreate} />}
    >
      <ScreenList
        data={childId ? routines.filter((routine) => routine.childId === childId) : routines}
        keyExtractor={(routine) => routine.id}
        renderItem={({ item }) => (
          <RoutineCard
            routine={item}
            childName={isAdult && membersById.get(item.childId)?.displayName}
            creatorName={membersById.get(item.createdBy)?.displayName}
            today={today}
          />
        )}
        ListHeaderComponent={
          isAdult && childMembers.length > 1 ? (
            <MemberField
              label={t('routines.child')}
              isLabelHidden
              isScrollable
              members={childMembers}
              leadingOptions={[{ value: null, label: t('member.everyone') }]}
              value={childId}
              onChange={setSelectedUserId}
              style={styles.filter}
            />
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            iconName="sunny-outline"
            tone="warning"
            title={t('routines.emptyTitle')}
            {...getEmptyStateProps()}
          />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={contentPadding}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ filter: { marginBottom: SPACING.md } });
