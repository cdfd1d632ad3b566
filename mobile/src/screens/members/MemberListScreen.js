import { sortMembersByRole } from '@porchlight/common/spaces';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import Divider from '../../components/Divider.js';
import ScreenLayout from '../../components/layout/ScreenLayout.js';
import ScreenList from '../../components/layout/ScreenList.js';
import { useContentPadding } from '../../hooks/useContentPadding.js';
import { useMembers } from '../../hooks/useMembers.js';
import { useOverlays } from '../../hooks/useOverlays.js';
import { useSpace } from '../../hooks/useSpace.js';
import MemberListHeader from './MemberListHeader.js';
import MemberRow from './MemberRow.js';
import MemberSheet from './MemberSheet.js';

/** A new owner's header is inserted at the top, where a maintained scroll position would leave it out of view. */
const SCROLL_POSITION_OPTIONS = { disabled: true };

/** The rows of a member who is not the owner are list items, and none of them takes the focus. */
const READ_ONLY_LIST_PROPS = { role: 'list', tabIndex: 0 };

export default function MemberListScreen() {
  const { t } = useTranslation();
  const { spaceId, membership } = useSpace();
  const { members, loadState } = useMembers(spaceId);
  const sortedMembers = useMemo(() => sortMembersByRole(members), [members]);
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
      <ScreenList
        data={sortedMembers}
        keyExtractor={(member) => member.userId}
        maintainVisibleContentPosition={SCROLL_POSITION_OPTIONS}
        {...(!isOwner && READ_ONLY_LIST_PROPS)}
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
