import { countdownDefinition } from '@porchlight/common/collections';
import { addDaysToDate } from '@porchlight/common/time';
import { useTranslation } from 'react-i18next';
import DateTimeField from '../../components/forms/DateTimeField.js';
import FormField from '../../components/forms/FormField.js';
import FormSheet from '../../components/forms/FormSheet.js';
import { useToday } from '../../hooks/useClock.js';
import { useCloseSheet, useOverlays } from '../../hooks/useOverlays.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useSession } from '../../hooks/useSession.js';
import { useSpace } from '../../hooks/useSpace.js';
import { createDocument, deleteDocuments, updateDocument } from '../../store/documents.js';

const DEFAULT_DAY_COUNT = 7;

/** Edits `countdown`, or creates one without it. */
export default function CountdownSheet({ countdown }) {
  const { t } = useTranslation();
  const session = useSession();
  const closeSheet = useCloseSheet();
  const { showUndoToast } = useOverlays();
  const { spaceId, space } = useSpace();
  const today = useToday(space.timeZone);
  const { title = '', targetDate = addDaysToDate(today, DEFAULT_DAY_COUNT) } = countdown ?? {};
  const form = useSchemaForm({
    schema: countdownDefinition.schema,
    defaultValues: { title, targetDate },
    onSubmit(fields) {
      if (countdown) updateDocument(session, countdownDefinition, countdown, fields);
      else createDocument(session, countdownDefinition, spaceId, fields);
      closeSheet();
    },
  });

  function handleDelete() {
    showUndoToast(t('state.deleted', { label: title }), deleteDocuments(session, countdownDefinition, [countdown]));
    closeSheet();
  }

  return (
    <FormSheet
      title={countdown ? t('countdowns.edit') : t('countdowns.create')}
      form={form}
      autoFocusName="title"
      onDelete={countdown && handleDelete}
    >
      <FormField
        form={form}
        name="title"
        label={t('countdowns.title')}
        placeholder={t('countdowns.titlePlaceholder')}
      />
      <FormField form={form} name="targetDate" as={DateTimeField} mode="date" label={t('countdowns.targetDate')} />
    </FormSheet>
  );
}
