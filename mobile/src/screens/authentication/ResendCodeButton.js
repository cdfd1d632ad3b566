import { useTranslation } from 'react-i18next';
import Button from '../../components/Button.js';
import { useAction } from '../../hooks/useAction.js';
import { useOverlays } from '../../hooks/useOverlays.js';

export default function ResendCodeButton({ requestCode }) {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const [handlePress, isSending] = useAction(async () => {
    await requestCode();
    showToast(t('auth.codeResent'));
  });
  return <Button variant="text" isCompact label={t('auth.resendCode')} isBusy={isSending} onPress={handlePress} />;
}
