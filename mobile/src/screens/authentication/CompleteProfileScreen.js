import { titleSchema } from '@porchlight/common/schemas';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as v from 'valibot';
import Button from '../../components/Button.js';
import SubmitButton from '../../components/forms/SubmitButton.js';
import { useRuntime } from '../../hooks/useRuntime.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useSession } from '../../hooks/useSession.js';
import { createProfile } from '../../store/authentication.js';
import { useAccountDeletion } from '../privacy/useAccountDeletion.js';
import AuthenticationLayout from './AuthenticationLayout.js';
import NameField from './NameField.js';

const profileSchema = v.object({ displayName: titleSchema });

/** Shown to an account that has no user document yet. */
export default function CompleteProfileScreen() {
  const { t, i18n } = useTranslation();
  const { signOut } = useRuntime();
  const session = useSession();
  const [handleDelete, isDeleting] = useAccountDeletion();
  const form = useSchemaForm({
    schema: profileSchema,
    defaultValues: { displayName: '' },
    onSubmit: (values) => createProfile(session, { ...values, language: i18n.language }),
  });

  return (
    <AuthenticationLayout
      title={t('auth.profileTitle')}
      footer={
        <View>
          <Button variant="text" label={t('settings.signOut')} onPress={signOut} />
          <Button variant="text" label={t('accountDeletion.title')} isBusy={isDeleting} onPress={handleDelete} />
        </View>
      }
    >
      <NameField form={form} onSubmitEditing={form.submitForm} />
      <SubmitButton form={form} label={t('action.continue')} />
    </AuthenticationLayout>
  );
}
