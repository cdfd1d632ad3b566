import { emailSchema } from '@porchlight/common/schemas';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import * as v from 'valibot';
import Button from '../../components/Button.js';
import FormField from '../../components/forms/FormField.js';
import PasswordField from '../../components/forms/PasswordField.js';
import SubmitButton from '../../components/forms/SubmitButton.js';
import { useRuntime } from '../../hooks/useRuntime.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { signInWithPassword } from '../../store/authentication.js';
import { SPACING } from '../../theme/index.js';
import AuthenticationLayout from './AuthenticationLayout.js';
import EmailField from './EmailField.js';

const signInSchema = v.object({ email: emailSchema, password: v.pipe(v.string(), v.nonEmpty()) });

export default function SignInScreen({ navigation, route }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const form = useSchemaForm({
    schema: signInSchema,
    defaultValues: { email: route.params?.email ?? '', password: '' },
    onSubmit: (credentials) => signInWithPassword(runtime, credentials),
  });
  const openWithEmail = (routeName) => navigation.navigate(routeName, { email: form.getValues('email') });
  const openSignUp = () => navigation.replace('SignUp', { email: form.getValues('email') });

  return (
    <AuthenticationLayout
      title={t('auth.signInTitle')}
      onBack={navigation.goBack}
      footer={<Button variant="text" label={t('auth.goToSignUp')} onPress={openSignUp} />}
    >
      <EmailField form={form} nextName="password" />
      <FormField
        form={form}
        name="password"
        as={PasswordField}
        label={t('auth.password')}
        autoComplete="current-password"
        onSubmitEditing={form.submitForm}
      />
      <Button
        variant="text"
        isCompact
        label={t('auth.forgotPassword')}
        onPress={() => openWithEmail('ResetPassword')}
        style={styles.forgotButton}
      />
      <SubmitButton form={form} label={t('auth.signIn')} />
      <Button
        variant="secondary"
        iconName="mail-outline"
        label={t('auth.useLink')}
        onPress={() => openWithEmail('EmailSignIn')}
      />
    </AuthenticationLayout>
  );
}

const styles = StyleSheet.create({
  forgotButton: { alignSelf: 'flex-end', maxWidth: '100%', marginVertical: -SPACING.md, paddingHorizontal: 0 },
});
