import { useTranslation } from 'react-i18next';
import FormField from '../../components/forms/FormField.js';

export default function EmailField(fieldProps) {
  const { t } = useTranslation();
  return (
    <FormField
      name="email"
      label={t('auth.email')}
      iconName="mail-outline"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
