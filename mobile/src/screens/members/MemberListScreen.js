import { FlashList } from '@shopify/flash-list';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import Divider from '../../components/Divider.js';
import ScreenLayout from '../../components/layout/ScreenLayout.js';
import { useContentPadding } from '../../hooks/useContentPadding.js';
import { useMembers } from '../../hooks/useMembers.js';
import { useOverlays } from '../../hooks/useOverlays.js';
import { useSpace } from '../../hooks/useSpace.js';
import MemberListHeader from './MemberListHeader.js';
import MemberRow from './MemberRow.js';
import MemberSheet from './MemberSheet.js';

export default function MemberListScreen() {
  const { t } = useTranslation();
  const { spaceId, membership } = useSpace();
  const { members, loadState } = useMembers(spaceId);
  const { openSheet } = useOverlays();
  const contentPadding = useContentPadding();
  const isOwner = membership.role === 'owner';
  const openMember = useCallback((member) => openSheet(MemberSheet, { initialMember: member }), [openSheet]);

  return (
    <ScreenLayout
      title={t('members.title')}
      subtitle={members.length > 0 && t('spaces.memberCount', { count: members.length })}
      loadState={loadState}
    >
      <FlashList
        data={members}
        keyExtractor={(member) => member.userId}
        contentContainerStyle={contentPadding}
        ListHeaderComponent={isOwner ? MemberListHeader : null}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => (
          <MemberRow member={item} isSelf={item.userId === membership.userId} onOpen={isOwner ? openMember : null} />
        )}
      />
    </ScreenLayout>
  );
}
