import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import FormField from '../../components/forms/FormField.js';
import FormSheet from '../../components/forms/FormSheet.js';
import Typography from '../../components/Typography.js';
import { useCloseSheet } from '../../hooks/useOverlays.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';

/** Edits the name of a person or a space. */
export default function NameSheet({ title, explanation, submitLabel, nameSchema, initialName = '', onSave }) {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const form = useSchemaForm({
    schema: v.object({ name: nameSchema }),
    defaultValues: { name: initialName },
    async onSubmit({ name }) {
      await onSave(name);
      closeSheet();
    },
  });

  return (
    <FormSheet title={title} form={form} autoFocusName="name" submitLabel={submitLabel}>
      <Typography tone="muted">{explanation}</Typography>
      <FormField
        form={form}
        name="name"
        label={t('settings.name')}
        autoCapitalize="words"
        onSubmitEditing={form.submitForm}
      />
    </FormSheet>
  );
}
