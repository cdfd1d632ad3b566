import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Notice from '../../components/Notice.js';
import { useAction } from '../../hooks/useAction.js';
import { useSession, useSyncStatus } from '../../hooks/useSession.js';
import { setLocationSharing } from '../../store/location/sharing.js';
import { SPACING } from '../../theme/index.js';
import ActionNotice from './ActionNotice.js';
import { useOtherDeviceStatus } from './useOtherDeviceStatus.js';

/** Says why the space can still see the user's position although this device's switch is off. */
export default function SharingStatusNotice({ spaceId, sharingSwitch }) {
  const { t } = useTranslation();
  const session = useSession();
  const isOffline = useSyncStatus(({ connectionStatus }) => connectionStatus === 'offline');
  const otherDeviceStatus = useOtherDeviceStatus(spaceId, sharingSwitch);
  const isDeletionPending = isOffline && sharingSwitch?.isOn === false;
  const [handleStop] = useAction(() => setLocationSharing(session, spaceId, false));
  if (otherDeviceStatus !== 'sharing' && !isDeletionPending) return null;
  return (
    <View style={styles.container}>
      {otherDeviceStatus === 'sharing' && (
        <ActionNotice
          message={t('location.otherDevice')}
          actionLabel={t('location.stopSharing')}
          onAction={handleStop}
        />
      )}
      {otherDeviceStatus === 'stopping' && <Notice tone="warning" message={t('location.stopPending')} />}
      {otherDeviceStatus === 'none' && <Notice message={t('location.deletionPending')} />}
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingBottom: SPACING.lg } });
