import { emailSchema, newPasswordSchema, titleSchema } from '@porchlight/common/schemas';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import Button from '../../components/Button.js';
import FormField from '../../components/forms/FormField.js';
import SubmitButton from '../../components/forms/SubmitButton.js';
import { useRuntime } from '../../hooks/useRuntime.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { signUpWithPassword } from '../../store/authentication.js';
import AuthenticationLayout from './AuthenticationLayout.js';
import EmailField from './EmailField.js';
import NewPasswordField from './NewPasswordField.js';

const signUpSchema = v.object({ displayName: titleSchema, email: emailSchema, password: newPasswordSchema });

export default function SignUpScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const runtime = useRuntime();
  const form = useSchemaForm({
    schema: signUpSchema,
    defaultValues: { displayName: '', email: '', password: '' },
    onSubmit: (values) => signUpWithPassword(runtime, { ...values, language: i18n.language }),
  });

  return (
    <AuthenticationLayout
      title={t('auth.signUpTitle')}
      onBack={navigation.goBack}
      footer={<Button variant="text" label={t('auth.goToSignIn')} onPress={() => navigation.replace('SignIn')} />}
    >
      <FormField form={form} name="displayName" label={t('auth.name')} iconName="person-outline" autoComplete="name" />
      <EmailField form={form} />
      <NewPasswordField form={form} name="password" label={t('auth.password')} />
      <SubmitButton form={form} label={t('auth.createAccount')} />
      <Button
        variant="mutedText"
        isCompact
        iconName="lock-closed-outline"
        label={t('privacy.link')}
        onPress={() => navigation.navigate('SignedOutPrivacy')}
      />
    </AuthenticationLayout>
  );
}
