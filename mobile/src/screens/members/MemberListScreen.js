import { useTranslation } from 'react-i18next';
import Avatar from '../../components/Avatar.js';
import Button from '../../components/Button.js';
import ScreenLayout from '../../components/layout/ScreenLayout.js';
import ScreenScrollView from '../../components/layout/ScreenScrollView.js';
import ListRow from '../../components/ListRow.js';
import Pill from '../../components/Pill.js';
import RowGroup from '../../components/RowGroup.js';
import { useMembers } from '../../hooks/useMembers.js';
import { useOverlays } from '../../hooks/useOverlays.js';
import { useSpace } from '../../hooks/useSpace.js';
import InviteSheet from './InviteSheet.js';

export default function MemberListScreen() {
  const { t } = useTranslation();
  const { spaceId, membership } = useSpace();
  const { members, loadState } = useMembers(spaceId);
  const { openSheet } = useOverlays();
  return (
    <ScreenLayout title={t('members.title')} loadState={loadState}>
      <ScreenScrollView>
        {membership.role === 'owner' && (
          <Button iconName="person-add" label={t('members.invite')} onPress={() => openSheet(InviteSheet)} />
        )}
        <RowGroup role="list">
          {members.map((member) => (
            <ListRow
              key={member.id}
              role="listitem"
              leading={<Avatar member={member} size={48} />}
              title={member.displayName}
              subtitle={member.userId === membership.userId && t('member.you')}
              trailing={<Pill label={t(`role.${member.role}`)} />}
            />
          ))}
        </RowGroup>
      </ScreenScrollView>
    </ScreenLayout>
  );
}
