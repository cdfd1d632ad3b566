import { newPasswordSchema } from '@porchlight/common/schemas';
import { accessCodeSchema } from '@porchlight/common/spaces';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import SubmitButton from '../../components/forms/SubmitButton.js';
import { useRuntime } from '../../hooks/useRuntime.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { requestSignInCode, signInWithEmailCode } from '../../store/authentication.js';
import EmailCodeField from './EmailCodeField.js';
import NewPasswordField from './NewPasswordField.js';
import ResendCodeButton from './ResendCodeButton.js';

const signInSchema = v.object({ code: accessCodeSchema });
const passwordResetSchema = v.object({ code: accessCodeSchema, newPassword: newPasswordSchema });

/** Signs in with the code that was mailed to `email`. */
export default function EmailCodeForm({ email, purpose, linkCode = '' }) {
  const { t, i18n } = useTranslation();
  const runtime = useRuntime();
  const isPasswordReset = purpose === 'resetPassword';
  const form = useSchemaForm({
    schema: isPasswordReset ? passwordResetSchema : signInSchema,
    defaultValues: { code: linkCode, newPassword: '' },
    onSubmit: (values) => signInWithEmailCode(runtime, { email, ...values }),
  });
  const requestCode = () => requestSignInCode(runtime, { email, purpose, language: i18n.language });

  return (
    <>
      <EmailCodeField form={form} />
      {isPasswordReset && <NewPasswordField form={form} />}
      <SubmitButton form={form} label={isPasswordReset ? t('auth.savePassword') : t('auth.signIn')} />
      <ResendCodeButton form={form} requestCode={requestCode} />
    </>
  );
}
