import { useTranslation } from 'react-i18next';
import FormSheet from '../../components/forms/FormSheet.js';
import Typography from '../../components/Typography.js';
import NewPasswordField from '../authentication/NewPasswordField.js';
import { usePasswordForm } from './usePasswordForm.js';

/** Follows a sign-in by code that revoked the password of an unverified address. */
export default function SetPasswordSheet() {
  const { t } = useTranslation();
  const form = usePasswordForm();
  return (
    <FormSheet title={t('auth.setPassword')} form={form} submitLabel={t('auth.savePassword')}>
      <Typography tone="muted">{t('auth.passwordRevoked')}</Typography>
      <NewPasswordField form={form} />
    </FormSheet>
  );
}
