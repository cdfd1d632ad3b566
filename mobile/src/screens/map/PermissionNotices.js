import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction.js';
import { useServices } from '../../hooks/useRuntime.js';
import ActionNotice from './ActionNotice.js';
import { useLocationPermission } from './useLocationPermission.js';

function listMessageKeys(permission, isSharing) {
  if (permission?.status === 'denied') return ['location.denied'];
  if (!isSharing || permission?.status !== 'granted') return [];
  if (!permission.isServiceEnabled) return ['location.serviceDisabled'];
  return [
    !permission.isBackgroundAllowed && 'location.foregroundOnly',
    !permission.isPrecise && 'location.approximateOnly',
  ].filter(Boolean);
}

/** Says what the phone's location settings prevent. Renders nothing if they prevent nothing. */
export default function PermissionNotices({ isSharing }) {
  const { t } = useTranslation();
  const [handleOpenSettings] = useAction(useServices().openSystemSettings);
  const messages = listMessageKeys(useLocationPermission(), isSharing).map((key) => t(key));
  if (messages.length === 0) return null;
  return (
    <ActionNotice
      tone="warning"
      message={messages.join('\n\n')}
      actionLabel={t('location.openSettings')}
      onAction={handleOpenSettings}
    />
  );
}
