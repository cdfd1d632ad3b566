import { accessCodeSchema } from '@porchlight/common/spaces';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import AccessCodeField from '../../components/forms/AccessCodeField.js';
import FormField from '../../components/forms/FormField.js';
import SubmitButton from '../../components/forms/SubmitButton.js';
import Typography from '../../components/Typography.js';
import { useRuntime } from '../../hooks/useRuntime.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { signInWithPairingCode } from '../../store/authentication.js';
import AuthenticationLayout from './AuthenticationLayout.js';

const pairingSchema = v.object({ code: accessCodeSchema });

export default function PairDeviceScreen({ navigation }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const form = useSchemaForm({
    schema: pairingSchema,
    defaultValues: { code: '' },
    onSubmit: (values) => signInWithPairingCode(runtime, values),
  });

  return (
    <AuthenticationLayout title={t('auth.pairDevice')} onBack={navigation.goBack}>
      <Typography tone="muted">{t('auth.pairExplanation')}</Typography>
      <FormField
        form={form}
        name="code"
        as={AccessCodeField}
        label={t('auth.pairingCode')}
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton form={form} label={t('auth.pairSubmit')} />
    </AuthenticationLayout>
  );
}
