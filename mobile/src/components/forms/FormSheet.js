import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import Button from '../Button.js';
import Sheet from '../overlays/Sheet.js';
import SubmitButton from './SubmitButton.js';

/**
 * A sheet around a useSchemaForm form. The form's onSubmit closes it with useCloseSheet. The text field autoFocusName
 * receives focus when the sheet has opened, if it is empty.
 */
export default function FormSheet({ title, form, autoFocusName, submitLabel, deleteLabel, onDelete, children }) {
  const { t } = useTranslation();
  const { isDirty } = useFormState({ control: form.control });

  function focusInitialField() {
    if (!form.getValues(autoFocusName) && !TextInput.State.currentlyFocusedInput()) form.setFocus(autoFocusName);
  }

  return (
    <Sheet
      title={title}
      hasUnsavedChanges={isDirty}
      onOpen={autoFocusName && focusInitialField}
      footer={<SubmitButton form={form} label={submitLabel ?? t('action.save')} />}
    >
      {children}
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
