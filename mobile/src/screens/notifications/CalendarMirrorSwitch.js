import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Notice from '../../components/Notice.js';
import RowGroup from '../../components/RowGroup.js';
import SwitchRow from '../../components/SwitchRow.js';
import Typography from '../../components/Typography.js';
import { useAction } from '../../hooks/useAction.js';
import { useOverlays } from '../../hooks/useOverlays.js';
import { useDeviceValue, useSession } from '../../hooks/useSession.js';
import { useSpace } from '../../hooks/useSpace.js';
import {
  disableCalendarMirror,
  enableCalendarMirror,
  FAILED_MIRROR_SPACE_IDS_KEY,
  getMirrorEnabledKey,
} from '../../store/calendarMirror.js';
import { SPACING } from '../../theme/index.js';

export default function CalendarMirrorSwitch() {
  const { t } = useTranslation();
  const session = useSession();
  const { spaceId } = useSpace();
  const { requestConfirmation } = useOverlays();
  const isEnabled = Boolean(useDeviceValue(getMirrorEnabledKey(spaceId)));
  const hasFailed = useDeviceValue(FAILED_MIRROR_SPACE_IDS_KEY)?.includes(spaceId) && isEnabled;

  const [handleChange] = useAction(async (shouldEnable) => {
    if (!shouldEnable) return disableCalendarMirror(session, spaceId);
    if ((await enableCalendarMirror(session, spaceId)) !== 'blocked') return undefined;
    const shouldOpenSettings = await requestConfirmation({
      title: t('reminders.permissionTitle'),
      message: t('reminders.permissionMessage'),
      confirmLabel: t('notifications.openSystemSettings'),
    });
    return shouldOpenSettings && session.services.openSystemSettings();
  });

  return (
    <View style={styles.container}>
      <RowGroup>
        <SwitchRow
          iconName="phone-portrait-outline"
          iconTone="success"
          label={t('reminders.mirror')}
          value={isEnabled}
          onChange={handleChange}
        />
      </RowGroup>
      {hasFailed && <Notice tone="warning" message={t('reminders.mirrorFailed')} />}
      <Typography variant="secondary" tone="muted" style={styles.description}>
        {t('reminders.mirrorDescription')}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  description: { paddingHorizontal: SPACING.xs },
});
