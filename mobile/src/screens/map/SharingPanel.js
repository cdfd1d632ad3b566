import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Notice from '../../components/Notice.js';
import RowGroup from '../../components/RowGroup.js';
import { useDeviceValue, useSyncStatus } from '../../hooks/useSession.js';
import { useSpace } from '../../hooks/useSpace.js';
import { getSharingKey } from '../../store/location/sharing.js';
import { SPACING } from '../../theme/index.js';
import PermissionNotices from './PermissionNotices.js';
import SharingSwitch from './SharingSwitch.js';

function SharingPanel() {
  const { t } = useTranslation();
  const { space, spaceId } = useSpace();
  const isSharing = useDeviceValue(getSharingKey(spaceId))?.isOn;
  const isOffline = useSyncStatus(({ connectionStatus }) => connectionStatus === 'offline');
  return (
    <View style={styles.panel}>
      <RowGroup>
        <SharingSwitch key={spaceId} space={space} />
      </RowGroup>
      <PermissionNotices isSharing={isSharing} />
      {/* With isSharing=false, SharingStatusNotice has the offline message. */}
      {isOffline && isSharing !== false && <Notice message={t('location.offline')} />}
    </View>
  );
}

export default memo(SharingPanel);

const styles = StyleSheet.create({ panel: { gap: SPACING.sm } });
