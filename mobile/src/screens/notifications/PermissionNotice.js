import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import ListRow from '../../components/ListRow.js';
import { useAction } from '../../hooks/useAction.js';
import { useDeviceValue, useSession } from '../../hooks/useSession.js';
import { NOTIFICATION_PERMISSION_KEY, requestNotificationPermission } from '../../store/notificationPreferences.js';
import { SPACING } from '../../theme/index.js';

/** Renders only while the system does not allow notifications. */
export default function PermissionNotice({ onDismiss }) {
  const { t } = useTranslation();
  const session = useSession();
  const permission = useDeviceValue(NOTIFICATION_PERMISSION_KEY);
  const [handleRequest, isRequesting] = useAction(() => requestNotificationPermission(session));
  if (!permission || permission === 'granted') return null;

  return (
    <Card isHighlighted>
      <ListRow
        iconName="notifications"
        title={t('notifications.permissionTitle')}
        subtitle={t('notifications.permissionMessage')}
        style={styles.description}
      />
      <View style={styles.actions}>
        {onDismiss && <Button label={t('notifications.notNow')} variant="mutedText" isCompact onPress={onDismiss} />}
        <Button
          label={t(permission === 'blocked' ? 'notifications.openSystemSettings' : 'notifications.allow')}
          isCompact
          isBusy={isRequesting}
          onPress={handleRequest}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  description: { alignItems: 'flex-start', paddingVertical: 0 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: SPACING.sm },
});
