import { getChoreSectionId } from '@porchlight/common/chores';
import { isAdultRole } from '@porchlight/common/spaces';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Divider from '../../components/Divider.js';
import EmptyState from '../../components/EmptyState.js';
import MemberField from '../../components/forms/MemberField.js';
import IconButton from '../../components/IconButton.js';
import ScreenLayout from '../../components/layout/ScreenLayout.js';
import ScreenList from '../../components/layout/ScreenList.js';
import { useContentPadding } from '../../hooks/useContentPadding.js';
import { useMembers } from '../../hooks/useMembers.js';
import { useOverlays } from '../../hooks/useOverlays.js';
import { useQuickAddRequest } from '../../hooks/useQuickAddRequest.js';
import { useSpace } from '../../hooks/useSpace.js';
import { useSuppressNotifications } from '../../hooks/useSuppressNotifications.js';
import ChoreFormSheet from './ChoreFormSheet.js';
import ChoreRow from './ChoreRow.js';
import ListHeading from './ListHeading.js';
import { useChores } from './useChores.js';

/** Returns a heading `{ id, sectionId }` followed by its chores, for each section that has any. */
function buildListItems(chores, assigneeId, dayContext) {
  const choresBySectionId = { overdue: [], today: [], upcoming: [], past: [] };
  for (const chore of chores) {
    if (!assigneeId || chore.assigneeId === assigneeId)
      choresBySectionId[getChoreSectionId(chore, dayContext)].push(chore);
  }
  choresBySectionId.past.reverse();
  return Object.entries(choresBySectionId).flatMap(([sectionId, sectionChores]) =>
    sectionChores.length > 0 ? [{ id: `/${sectionId}`, sectionId }, ...sectionChores] : [],
  );
}

export default function ChoreListScreen() {
  const { t } = useTranslation();
  const { spaceId, membership } = useSpace();
  const { openSheet } = useOverlays();
  const contentPadding = useContentPadding();
  const { members, membersById } = useMembers(spaceId);
  const { chores, dayContext, loadState } = useChores();
  const [selectedUserId, setSelectedUserId] = useState(null);
  const assigneeId = membersById.has(selectedUserId) ? selectedUserId : null;
  const items = useMemo(() => buildListItems(chores, assigneeId, dayContext), [chores, assigneeId, dayContext]);
  const isAdult = isAdultRole(membership.role);
  useSuppressNotifications(`spaces/${spaceId}/chores`);

  const handleCreate = () => openSheet(ChoreFormSheet, { assigneeId });
  useQuickAddRequest(isAdult ? handleCreate : undefined);

  function renderItem({ item }) {
    const { sectionId } = item;
    if (sectionId) {
      return (
        <ListHeading title={t(`chores.section.${sectionId}`)} tone={sectionId === 'overdue' ? 'error' : 'muted'} />
      );
    }
    const caption = isAdult && (membersById.get(item.assigneeId)?.displayName ?? t('member.former'));
    return (
      <>
        <ChoreRow chore={item} dayContext={dayContext} caption={caption} hasEditColumn={isAdult} />
        <Divider />
      </>
    );
  }

  return (
    <ScreenLayout
      title={t('module.chores')}
      loadState={loadState}
      actions={isAdult && <IconButton iconName="add" isFilled label={t('chores.create')} onPress={handleCreate} />}
    >
      <ScreenList
        data={items}
        keyExtractor={(item) => item.id}
        getItemType={(item) => (item.sectionId ? 'heading' : 'chore')}
        renderItem={renderItem}
        ListHeaderComponent={
          isAdult && members.length > 1 ? (
            <MemberField
              label={t('chores.filter')}
              isLabelHidden
              isScrollable
              members={members}
              leadingOptions={[{ value: null, label: t('member.everyone') }]}
              value={assigneeId}
              onChange={setSelectedUserId}
            />
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            iconName="checkbox-outline"
            tone="information"
            title={t('chores.emptyTitle')}
            message={isAdult ? t('chores.emptyMessage') : t('chores.emptyAssigneeMessage')}
            actionLabel={t('chores.createFirst')}
            onAction={isAdult ? handleCreate : undefined}
          />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={contentPadding}
      />
    </ScreenLayout>
  );
}
