import { useTranslation } from 'react-i18next';
import SwitchRow from '../../components/SwitchRow.js';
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
    <SwitchRow
      iconName={hasFailed ? 'warning' : 'phone-portrait-outline'}
      iconTone={hasFailed ? 'warning' : 'accent'}
      label={t('reminders.mirror')}
      subtitle={t(hasFailed ? 'reminders.mirrorFailed' : 'reminders.mirrorDescription')}
      value={isEnabled}
      onChange={handleChange}
    />
  );
}
