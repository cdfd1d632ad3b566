import { INVITABLE_ROLES } from '@porchlight/common/spaces';
import { useTranslation } from 'react-i18next';
import RadioListField from '../../components/forms/RadioListField.js';

export default function RoleField(fieldProps) {
  const { t } = useTranslation();
  const options = INVITABLE_ROLES.map((value) => ({
    value,
    label: t(`role.${value}`),
    description: t(`role.${value}.description`),
  }));
  return <RadioListField label={t('members.role')} options={options} {...fieldProps} />;
}
