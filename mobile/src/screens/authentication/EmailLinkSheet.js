import { useTranslation } from 'react-i18next';
import FormSheet from '../../components/forms/FormSheet.js';
import Typography from '../../components/Typography.js';
import EmailCodeField from './EmailCodeField.js';
import NewPasswordField from './NewPasswordField.js';
import ResendCodeButton from './ResendCodeButton.js';
import { useEmailCodeForm } from './useEmailCodeForm.js';

export default function EmailLinkSheet({ email, purpose, code }) {
  const { t } = useTranslation();
  const { form, isPasswordReset, submitLabel, requestCode } = useEmailCodeForm({ email, purpose, linkCode: code });
  const title = isPasswordReset ? t('auth.setPassword') : t('auth.finishSignIn');
  return (
    <FormSheet title={title} form={form} submitLabel={submitLabel}>
      <Typography tone="muted">{t('auth.signingInAs', { email })}</Typography>
      <EmailCodeField form={form} />
      {isPasswordReset && <NewPasswordField form={form} />}
      <ResendCodeButton form={form} requestCode={requestCode} />
    </FormSheet>
  );
}
