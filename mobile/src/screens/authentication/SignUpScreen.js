import { emailSchema, newPasswordSchema, titleSchema } from '@porchlight/common/schemas';
import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import Button from '../../components/Button.js';
import SubmitButton from '../../components/forms/SubmitButton.js';
import { useConfirmDiscard } from '../../hooks/useConfirmDiscard.js';
import { useRuntime } from '../../hooks/useRuntime.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { signUpWithPassword } from '../../store/authentication.js';
import AuthenticationLayout from './AuthenticationLayout.js';
import EmailField from './EmailField.js';
import NameField from './NameField.js';
import NewPasswordField from './NewPasswordField.js';

const signUpSchema = v.object({ displayName: titleSchema, email: emailSchema, password: newPasswordSchema });

export default function SignUpScreen({ navigation, route }) {
  const { t, i18n } = useTranslation();
  const runtime = useRuntime();
  const confirmDiscard = useConfirmDiscard();
  const form = useSchemaForm({
    schema: signUpSchema,
    defaultValues: { displayName: '', email: route.params?.email ?? '', password: '' },
    onSubmit: (values) => signUpWithPassword(runtime, { ...values, language: i18n.language }),
  });
  const openSignIn = () => navigation.replace('SignIn', { email: form.getValues('email') });

  usePreventRemove(form.formState.isDirty, async ({ data: { action } }) => {
    if (action.type === 'REPLACE' || (await confirmDiscard())) navigation.dispatch(action);
  });

  return (
    <AuthenticationLayout
      title={t('auth.signUpTitle')}
      onBack={navigation.goBack}
      footer={<Button variant="text" label={t('auth.goToSignIn')} onPress={openSignIn} />}
    >
      <NameField form={form} nextName="email" />
      <EmailField form={form} nextName="password" />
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
