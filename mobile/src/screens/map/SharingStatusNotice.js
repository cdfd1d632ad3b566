import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Notice from '../../components/Notice.js';
import { useAction } from '../../hooks/useAction.js';
import { useSession, useSyncStatus } from '../../hooks/useSession.js';
import { setLocationSharing } from '../../store/location/sharing.js';
import { SPACING } from '../../theme/index.js';
import ActionNotice from './ActionNotice.js';
import { useIsSharedElsewhere } from './useIsSharedElsewhere.js';

/** Says why the space can still see the user's position although this device's switch is off. */
export default function SharingStatusNotice({ spaceId, sharingSwitch }) {
  const { t } = useTranslation();
  const session = useSession();
  const isOffline = useSyncStatus(({ connectionStatus }) => connectionStatus === 'offline');
  const isSharedElsewhere = useIsSharedElsewhere(spaceId, sharingSwitch);
  const isDeletionPending = isOffline && sharingSwitch?.isOn === false;
  const [handleStop] = useAction(() => setLocationSharing(session, spaceId, false));
  if (!isSharedElsewhere && !isDeletionPending) return null;
  return (
    <View style={styles.container}>
      {isSharedElsewhere ? (
        <ActionNotice
          message={t('location.otherDevice')}
          actionLabel={t('location.stopSharing')}
          onAction={handleStop}
        />
      ) : (
        <Notice message={t('location.deletionPending')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingBottom: SPACING.lg } });
