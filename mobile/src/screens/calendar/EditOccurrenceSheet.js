import {
  createEventFormSchema,
  createOccurrenceDraft,
  getChangedEventFields,
  isDraftRepeatChanged,
  listChangeScopes,
} from '@porchlight/common/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import FormSheet from '../../components/forms/FormSheet.js';
import { useAction } from '../../hooks/useAction.js';
import { useDeviceTimeZone } from '../../hooks/useClock.js';
import { useCloseSheet, useOverlays } from '../../hooks/useOverlays.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useSession } from '../../hooks/useSession.js';
import { updateOccurrence } from '../../store/calendar.js';
import ChangeScopeSheet from './ChangeScopeSheet.js';
import EventFields from './EventFields.js';

export default function EditOccurrenceSheet({ occurrence, series }) {
  const { t } = useTranslation();
  const session = useSession();
  const closeSheet = useCloseSheet();
  const { openSheet } = useOverlays();
  const timeZone = useDeviceTimeZone();
  const [draft] = useState(() => createOccurrenceDraft(occurrence, series, timeZone));
  const [saveChanges] = useAction((changedFields, scope) => {
    updateOccurrence(session, { occurrence, changedFields, scope });
    closeSheet();
  });
  const form = useSchemaForm({
    schema: createEventFormSchema(draft),
    defaultValues: draft.values,
    onSubmit(values) {
      const changedFields = getChangedEventFields(draft, values);
      const scopes = listChangeScopes(occurrence, series, { isRepeatChanged: isDraftRepeatChanged(draft, values) });
      if (Object.keys(changedFields).length === 0) closeSheet();
      else if (scopes.length === 1) saveChanges(changedFields, scopes[0]);
      else openSheet(ChangeScopeSheet, { scopes, onSelect: (scope) => saveChanges(changedFields, scope) });
    },
  });

  return (
    <FormSheet title={t('calendar.editEvent')} form={form}>
      <EventFields form={form} draft={draft} editedEventId={occurrence.event.seriesId ?? occurrence.event.id} />
    </FormSheet>
  );
}
