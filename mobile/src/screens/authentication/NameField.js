import { useTranslation } from 'react-i18next';
import FormField from '../../components/forms/FormField.js';

export default function NameField(fieldProps) {
  const { t } = useTranslation();
  return (
    <FormField
      name="displayName"
      label={t('auth.name')}
      iconName="person-outline"
      autoComplete="name"
      {...fieldProps}
    />
  );
}
