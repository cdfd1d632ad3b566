import { useDeviceValue, useSession } from '../../hooks/useSession.js';
import { dismissPermissionPrompt, PERMISSION_PROMPT_DISMISSED_KEY } from '../../store/notificationPreferences.js';
import PermissionNotice from './PermissionNotice.js';

/** Explains the permission on Space home before the system asks for it. */
export default function PermissionPrompt() {
  const session = useSession();
  const isDismissed = useDeviceValue(PERMISSION_PROMPT_DISMISSED_KEY);
  return isDismissed ? null : <PermissionNotice onDismiss={() => dismissPermissionPrompt(session)} />;
}
