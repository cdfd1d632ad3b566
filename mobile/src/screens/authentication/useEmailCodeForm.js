import { newPasswordSchema } from '@porchlight/common/schemas';
import { accessCodeSchema } from '@porchlight/common/spaces';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { useRuntime } from '../../hooks/useRuntime.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { requestSignInCode, signInWithEmailCode } from '../../store/authentication.js';

const signInSchema = v.object({ code: accessCodeSchema });
const passwordResetSchema = v.object({ code: accessCodeSchema, newPassword: newPasswordSchema });

/** The form that signs in with the code mailed to `email`. `purpose` is 'signIn' or 'resetPassword'. */
export function useEmailCodeForm({ email, purpose, linkCode = '' }) {
  const { t, i18n } = useTranslation();
  const runtime = useRuntime();
  const isPasswordReset = purpose === 'resetPassword';
  const form = useSchemaForm({
    schema: isPasswordReset ? passwordResetSchema : signInSchema,
    defaultValues: { code: linkCode, newPassword: '' },
    onSubmit: (values) => signInWithEmailCode(runtime, { email, ...values }),
  });
  return {
    form,
    isPasswordReset,
    submitLabel: isPasswordReset ? t('auth.savePassword') : t('auth.signIn'),
    requestCode: () => requestSignInCode(runtime, { email, purpose, language: i18n.language }),
  };
}
