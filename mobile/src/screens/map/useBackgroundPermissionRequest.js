import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../hooks/useOverlays.js';
import { useSession } from '../../hooks/useSession.js';
import { requestBackgroundPermission } from '../../store/location/permission.js';

/** Returns a function that explains background location, and lets the system ask for it if the user agrees. */
export function useBackgroundPermissionRequest() {
  const { t } = useTranslation();
  const session = useSession();
  const { requestConfirmation } = useOverlays();
  return async () => {
    const isConfirmed = await requestConfirmation({
      iconName: 'location-outline',
      title: t('location.backgroundTitle'),
      message: t('location.backgroundMessage'),
      confirmLabel: t('action.continue'),
      cancelLabel: t('notifications.notNow'),
    });
    if (isConfirmed) await requestBackgroundPermission(session);
  };
}
