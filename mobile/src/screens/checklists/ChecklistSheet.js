import { checklistDefinition } from '@porchlight/common/collections';
import { useTranslation } from 'react-i18next';
import FormField from '../../components/forms/FormField.js';
import FormSheet from '../../components/forms/FormSheet.js';
import { useOpenRoute } from '../../hooks/useOpenRoute.js';
import { useCloseSheet, useOverlays } from '../../hooks/useOverlays.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useSession } from '../../hooks/useSession.js';
import { useSpace } from '../../hooks/useSpace.js';
import { deleteChecklist } from '../../store/checklists.js';
import { createDocument, updateDocument } from '../../store/documents.js';

/** Edits `checklist`, or creates and opens one without it. */
export default function ChecklistSheet({ checklist }) {
  const { t } = useTranslation();
  const session = useSession();
  const closeSheet = useCloseSheet();
  const openRoute = useOpenRoute();
  const { showUndoToast } = useOverlays();
  const { spaceId } = useSpace();
  const form = useSchemaForm({
    schema: checklistDefinition.schema,
    defaultValues: { name: checklist?.name ?? '' },
    onSubmit(fields) {
      if (checklist) updateDocument(session, checklistDefinition, checklist, fields);
      else openRoute('Checklist', { checklistId: createDocument(session, checklistDefinition, spaceId, fields) });
      closeSheet();
    },
  });

  function handleDelete() {
    openRoute('ChecklistList');
    showUndoToast(t('state.deleted', { label: checklist.name }), deleteChecklist(session, checklist));
  }

  return (
    <FormSheet
      title={checklist ? t('checklists.edit') : t('checklists.create')}
      form={form}
      autoFocusName="name"
      onDelete={checklist && handleDelete}
    >
      <FormField
        form={form}
        name="name"
        label={t('checklists.name')}
        placeholder={t('checklists.namePlaceholder')}
        onSubmitEditing={form.submitForm}
      />
    </FormSheet>
  );
}
