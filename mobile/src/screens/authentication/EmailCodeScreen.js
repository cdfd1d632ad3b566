import { emailSchema } from '@porchlight/common/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import Button from '../../components/Button.js';
import SubmitButton from '../../components/forms/SubmitButton.js';
import Typography from '../../components/Typography.js';
import { useRuntime } from '../../hooks/useRuntime.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { requestSignInCode } from '../../store/authentication.js';
import AuthenticationLayout from './AuthenticationLayout.js';
import EmailCodeField from './EmailCodeField.js';
import EmailField from './EmailField.js';
import NewPasswordField from './NewPasswordField.js';
import ResendCodeButton from './ResendCodeButton.js';
import { useEmailCodeForm } from './useEmailCodeForm.js';

const addressSchema = v.object({ email: emailSchema });

function CodeStep({ email, purpose, onBack }) {
  const { t } = useTranslation();
  const { form, isPasswordReset, submitLabel, requestCode } = useEmailCodeForm({ email, purpose });
  return (
    <AuthenticationLayout title={t('auth.checkInbox')} onBack={onBack}>
      <Typography tone="muted">{t('auth.codeSent', { email })}</Typography>
      <EmailCodeField form={form} />
      {isPasswordReset && <NewPasswordField form={form} />}
      <SubmitButton form={form} label={submitLabel} />
      <ResendCodeButton form={form} requestCode={requestCode} />
    </AuthenticationLayout>
  );
}

/** The routes EmailSignIn and ResetPassword: asks for an address, then for the code mailed to it. */
export default function EmailCodeScreen({ navigation, route }) {
  const { t, i18n } = useTranslation();
  const runtime = useRuntime();
  const [recipient, setRecipient] = useState(null);
  const purpose = route.name === 'ResetPassword' ? 'resetPassword' : 'signIn';
  const form = useSchemaForm({
    schema: addressSchema,
    defaultValues: { email: route.params?.email ?? '' },
    async onSubmit({ email }) {
      await requestSignInCode(runtime, { email, purpose, language: i18n.language });
      setRecipient(email);
    },
  });

  if (recipient) return <CodeStep email={recipient} purpose={purpose} onBack={() => setRecipient(null)} />;
  return (
    <AuthenticationLayout
      title={t(`auth.${purpose}.title`)}
      onBack={navigation.goBack}
      footer={
        <Button
          variant="text"
          label={t('auth.haveCode')}
          onPress={form.handleSubmit(({ email }) => setRecipient(email))}
        />
      }
    >
      <Typography tone="muted">{t(`auth.${purpose}.explanation`)}</Typography>
      <EmailField form={form} onSubmitEditing={form.submitForm} />
      <SubmitButton form={form} label={t('auth.sendMail')} />
    </AuthenticationLayout>
  );
}
