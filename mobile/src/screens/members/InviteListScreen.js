import { inviteDefinition } from '@porchlight/common/collections';
import { getInviteStatus } from '@porchlight/common/spaces';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState.js';
import IconButton from '../../components/IconButton.js';
import ScreenLayout from '../../components/layout/ScreenLayout.js';
import ScreenList from '../../components/layout/ScreenList.js';
import { useCurrentMinute } from '../../hooks/useClock.js';
import { useCollection } from '../../hooks/useCollection.js';
import { useContentPadding } from '../../hooks/useContentPadding.js';
import { useMembers } from '../../hooks/useMembers.js';
import { useOverlays } from '../../hooks/useOverlays.js';
import { useSpace } from '../../hooks/useSpace.js';
import { selectListedInvites } from '../../store/invites.js';
import BulkInviteSheet from './BulkInviteSheet.js';
import InviteCard from './InviteCard.js';
import InviteSheet from './InviteSheet.js';

/** A new invite is inserted at the top, where a maintained scroll position would leave it out of view. */
const SCROLL_POSITION_OPTIONS = { disabled: true };

export default function InviteListScreen() {
  const { t } = useTranslation();
  const { spaceId } = useSpace();
  const { openSheet } = useOverlays();
  const { documents, loadState } = useCollection(spaceId, inviteDefinition);
  const { membersById } = useMembers(spaceId);
  const contentPadding = useContentPadding();
  const now = useCurrentMinute();
  const invites = useMemo(() => selectListedInvites(documents), [documents]);
  const usedCount = invites.filter(({ usedBy }) => usedBy).length;

  return (
    <ScreenLayout
      title={t('invites.title')}
      subtitle={invites.length > 0 && t('invites.progress', { usedCount, totalCount: invites.length })}
      loadState={loadState}
      actions={
        <>
          <IconButton iconName="list" label={t('invites.bulk')} onPress={() => openSheet(BulkInviteSheet)} />
          <IconButton isFilled iconName="add" label={t('members.invite')} onPress={() => openSheet(InviteSheet)} />
        </>
      }
    >
      <ScreenList
        data={invites}
        keyExtractor={(invite) => invite.code}
        contentContainerStyle={contentPadding}
        maintainVisibleContentPosition={SCROLL_POSITION_OPTIONS}
        renderItem={({ item }) => (
          <InviteCard
            invite={item}
            status={getInviteStatus(item, now)}
            memberName={membersById.get(item.usedBy)?.displayName}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            iconName="mail-open-outline"
            title={t('invites.emptyTitle')}
            message={t('invites.emptyMessage')}
            actionLabel={t('members.createCode')}
            onAction={() => openSheet(InviteSheet)}
          />
        }
      />
    </ScreenLayout>
  );
}
