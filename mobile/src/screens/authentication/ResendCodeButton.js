import { useTranslation } from 'react-i18next';
import Button from '../../components/Button.js';
import { useAction } from '../../hooks/useAction.js';
import { useOverlays } from '../../hooks/useOverlays.js';

/** A new code invalidates the earlier one, so this clears the form's `code` field and its errors. */
export default function ResendCodeButton({ form, requestCode }) {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const [handlePress, isSending] = useAction(async () => {
    await requestCode();
    form.resetField('code', { defaultValue: '' });
    form.clearErrors('root');
    showToast(t('auth.codeResent'));
  });
  return <Button variant="text" isCompact label={t('auth.resendCode')} isBusy={isSending} onPress={handlePress} />;
}
