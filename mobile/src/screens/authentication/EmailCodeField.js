import { LIMITS, MINUTE_MS } from '@porchlight/common/limits';
import { useTranslation } from 'react-i18next';
import AccessCodeField from '../../components/forms/AccessCodeField.js';
import FormField from '../../components/forms/FormField.js';

export default function EmailCodeField(fieldProps) {
  const { t } = useTranslation();
  return (
    <FormField
      name="code"
      as={AccessCodeField}
      label={t('auth.code')}
      hint={t('auth.codeHint', { limit: LIMITS.emailCodeLifetimeMs / MINUTE_MS })}
      autoComplete="one-time-code"
      onSubmitEditing={fieldProps.form.submitForm}
      {...fieldProps}
    />
  );
}
