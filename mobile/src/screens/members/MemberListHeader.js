import { inviteDefinition } from '@porchlight/common/collections';
import { getInviteStatus, GROUP_SPACE_TYPES } from '@porchlight/common/spaces';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button.js';
import ListRow from '../../components/ListRow.js';
import RowGroup from '../../components/RowGroup.js';
import { useCurrentMinute } from '../../hooks/useClock.js';
import { useCollection } from '../../hooks/useCollection.js';
import { useOpenRoute } from '../../hooks/useOpenRoute.js';
import { useOverlays } from '../../hooks/useOverlays.js';
import { useSpace } from '../../hooks/useSpace.js';
import { SPACING } from '../../theme/index.js';
import BulkInviteSheet from './BulkInviteSheet.js';
import InviteSheet from './InviteSheet.js';
import NewChildProfileSheet from './NewChildProfileSheet.js';

/** The owner's ways to add members. */
export default function MemberListHeader() {
  const { t } = useTranslation();
  const { spaceId, space } = useSpace();
  const { openSheet } = useOverlays();
  const openRoute = useOpenRoute();
  const now = useCurrentMinute();
  const { documents: invites } = useCollection(spaceId, inviteDefinition);
  const openCount = invites.filter((invite) => getInviteStatus(invite, now) === 'open').length;

  return (
    <View style={styles.header}>
      <Button iconName="person-add" label={t('members.invite')} onPress={() => openSheet(InviteSheet)} />
      <RowGroup>
        {GROUP_SPACE_TYPES.includes(space.type) && (
          <ListRow
            iconName="list"
            title={t('invites.bulk')}
            subtitle={t('invites.bulkDescription')}
            hasChevron
            onPress={() => openSheet(BulkInviteSheet)}
          />
        )}
        <ListRow
          iconName="happy"
          iconTone="success"
          title={t('childProfile.add')}
          subtitle={t('childProfile.addDescription')}
          hasChevron
          onPress={() => openSheet(NewChildProfileSheet)}
        />
        <ListRow
          iconName="mail-open"
          iconTone="blue"
          title={t('invites.title')}
          subtitle={t('invites.openCount', { count: openCount })}
          hasChevron
          onPress={() => openRoute('InviteList')}
        />
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.lg, paddingBottom: SPACING.md } });
