import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../Button.js';
import Sheet from '../overlays/Sheet.js';
import SubmitButton from './SubmitButton.js';

/** A sheet around a useSchemaForm form. The form's onSubmit closes it with useCloseSheet. */
export default function FormSheet({ title, form, submitLabel, deleteLabel, onDelete, children }) {
  const { t } = useTranslation();
  const { isDirty } = useFormState({ control: form.control });
  return (
    <Sheet title={title} hasUnsavedChanges={isDirty}>
      {children}
      <SubmitButton form={form} label={submitLabel ?? t('action.save')} />
      {onDelete && (
        <Button
          variant="dangerText"
          iconName="trash-outline"
          label={deleteLabel ?? t('action.delete')}
          onPress={onDelete}
        />
      )}
    </Sheet>
  );
}
