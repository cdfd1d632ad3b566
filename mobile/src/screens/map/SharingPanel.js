import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Notice from '../../components/Notice.js';
import RowGroup from '../../components/RowGroup.js';
import { useDeviceValue, useSession, useSyncStatus } from '../../hooks/useSession.js';
import { useSpace } from '../../hooks/useSpace.js';
import { getSharingKey, setLocationSharing } from '../../store/location/sharing.js';
import { SPACING } from '../../theme/index.js';
import ActionNotice from './ActionNotice.js';
import PermissionNotices from './PermissionNotices.js';
import SharingSwitch from './SharingSwitch.js';
import { useIsSharedElsewhere } from './useIsSharedElsewhere.js';

export default function SharingPanel({ ownPoint }) {
  const { t } = useTranslation();
  const session = useSession();
  const { space, spaceId } = useSpace();
  const sharingSwitch = useDeviceValue(getSharingKey(spaceId));
  const isOffline = useSyncStatus(({ connectionStatus }) => connectionStatus === 'offline');
  const isSharedElsewhere = useIsSharedElsewhere(spaceId, sharingSwitch, ownPoint);
  return (
    <View style={styles.panel}>
      <RowGroup>
        <SharingSwitch space={space} />
      </RowGroup>
      <PermissionNotices isSharing={sharingSwitch?.isOn} />
      {isOffline && (
        <Notice message={t(sharingSwitch?.isOn === false ? 'location.deletionPending' : 'location.offline')} />
      )}
      {isSharedElsewhere && (
        <ActionNotice
          message={t('location.otherDevice')}
          actionLabel={t('location.stopSharing')}
          onAction={() => setLocationSharing(session, spaceId, false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ panel: { gap: SPACING.sm } });
