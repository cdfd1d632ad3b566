import { spaceDefinition } from '@porchlight/common/collections';
import { describeTimeZone } from '@porchlight/common/timeZoneSearch';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import FeatureSlot from '../../components/FeatureSlot.js';
import ScreenLayout from '../../components/layout/ScreenLayout.js';
import ScreenScrollView from '../../components/layout/ScreenScrollView.js';
import ListRow from '../../components/ListRow.js';
import Pill from '../../components/Pill.js';
import RowGroup from '../../components/RowGroup.js';
import SpaceAvatar from '../../components/SpaceAvatar.js';
import Typography from '../../components/Typography.js';
import { useOpenRoute } from '../../hooks/useOpenRoute.js';
import { useOverlays } from '../../hooks/useOverlays.js';
import { useSession } from '../../hooks/useSession.js';
import { useSpace } from '../../hooks/useSpace.js';
import { removeMember } from '../../store/members.js';
import { updateSpace } from '../../store/spaces.js';
import { SPACING } from '../../theme/index.js';
import { useConfirmedAction } from '../members/useConfirmedAction.js';
import NameSheet from './NameSheet.js';
import TimeZoneSheet from './TimeZoneSheet.js';

function OwnerRows() {
  const { t, i18n } = useTranslation();
  const session = useSession();
  const { space } = useSpace();
  const { openSheet } = useOverlays();
  const openRoute = useOpenRoute();

  function openNameSheet() {
    openSheet(NameSheet, {
      title: t('spaceSettings.rename'),
      explanation: t('spaceSettings.renameExplanation'),
      nameSchema: spaceDefinition.schema.entries.name,
      initialName: space.name,
      onSave: (name) => updateSpace(session, space, { name }),
    });
  }

  return (
    <RowGroup>
      <ListRow
        iconName="pencil"
        title={t('spaceSettings.rename')}
        subtitle={space.name}
        hasChevron
        onPress={openNameSheet}
      />
      <ListRow
        iconName="globe"
        iconTone="blue"
        title={t('spaceSettings.timeZone')}
        subtitle={describeTimeZone(space.timeZone, i18n.language)}
        hasChevron
        onPress={() => openSheet(TimeZoneSheet)}
      />
      <ListRow
        iconName="key"
        iconTone="warning"
        title={t('members.transfer')}
        subtitle={t('spaceSettings.transferHint')}
        hasChevron
        onPress={() => openRoute('MemberList')}
      />
    </RowGroup>
  );
}

function MemberRows() {
  const { t, i18n } = useTranslation();
  const session = useSession();
  const { space, membership } = useSpace();
  const [handleLeave, isLeaving] = useConfirmedAction(
    {
      title: t('spaceSettings.leaveTitle', { spaceName: space.name }),
      message: t('spaceSettings.leaveMessage'),
      confirmLabel: t('spaceSettings.leaveConfirm'),
      iconName: 'exit-outline',
    },
    () => removeMember(session, membership),
  );

  return (
    <>
      <RowGroup>
        <ListRow
          iconName="globe"
          iconTone="blue"
          title={t('spaceSettings.timeZone')}
          subtitle={describeTimeZone(space.timeZone, i18n.language)}
        />
      </RowGroup>
      <RowGroup>
        <ListRow
          iconName="exit-outline"
          iconTone="error"
          titleTone="error"
          title={t('spaceSettings.leave')}
          isDisabled={isLeaving}
          onPress={handleLeave}
        />
      </RowGroup>
    </>
  );
}

export default function SpaceSettingsScreen() {
  const { t } = useTranslation();
  const { space, membership } = useSpace();
  return (
    <ScreenLayout title={t('spaceSettings.title')}>
      <ScreenScrollView>
        <View style={styles.summary}>
          <SpaceAvatar space={space} size={72} />
          <Typography variant="sheetTitle" maxScale={1.15} align="center">
            {space.name}
          </Typography>
          <Pill label={t(`spaceType.${space.type}`)} />
        </View>
        {membership.role === 'owner' ? <OwnerRows /> : <MemberRows />}
        <FeatureSlot name="spaceSettings" />
      </ScreenScrollView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ summary: { alignItems: 'center', gap: SPACING.sm, paddingTop: SPACING.sm } });
