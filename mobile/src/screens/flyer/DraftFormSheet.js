import { editScanDraft, scanDraftFormSchema } from '@porchlight/common/flyer';
import { useTranslation } from 'react-i18next';
import FormField from '../../components/forms/FormField.js';
import FormSheet from '../../components/forms/FormSheet.js';
import { useCloseSheet } from '../../hooks/useOverlays.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import EventTimingField from '../calendar/EventTimingField.js';

export default function DraftFormSheet({ draft, onSave }) {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const form = useSchemaForm({
    schema: scanDraftFormSchema,
    defaultValues: { title: draft.title, timing: draft.timing, location: draft.location },
    onSubmit(values) {
      onSave(editScanDraft(draft, values));
      closeSheet();
    },
  });

  return (
    <FormSheet title={t('flyer.editDraft')} form={form}>
      <FormField form={form} name="title" label={t('calendar.eventTitle')} />
      <FormField form={form} name="timing" as={EventTimingField} />
      <FormField form={form} name="location" label={t('calendar.location')} iconName="location-outline" />
    </FormSheet>
  );
}
