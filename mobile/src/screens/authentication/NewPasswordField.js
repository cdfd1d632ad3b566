import { LIMITS } from '@porchlight/common/limits';
import { useTranslation } from 'react-i18next';
import FormField from '../../components/forms/FormField.js';
import PasswordField from '../../components/forms/PasswordField.js';

export default function NewPasswordField(fieldProps) {
  const { t } = useTranslation();
  return (
    <FormField
      name="newPassword"
      as={PasswordField}
      label={t('auth.newPassword')}
      hint={t('auth.passwordHint', { limit: LIMITS.minimumPasswordLength })}
      autoComplete="new-password"
      onSubmitEditing={fieldProps.form.submitForm}
      {...fieldProps}
    />
  );
}
