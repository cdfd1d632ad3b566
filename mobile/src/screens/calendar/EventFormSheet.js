import {
  buildEventSchedule,
  createEventDraft,
  createEventFormSchema,
  getEventStartDate,
  pickEventContent,
} from '@porchlight/common/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import FormSheet from '../../components/forms/FormSheet.js';
import { useDeviceTimeZone } from '../../hooks/useClock.js';
import { useCloseSheet, useOverlays } from '../../hooks/useOverlays.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useSession } from '../../hooks/useSession.js';
import { useSpace } from '../../hooks/useSpace.js';
import { formatDate } from '../../i18n/formatDates.js';
import { createEvent } from '../../store/calendar.js';
import EventFields from './EventFields.js';

/**
 * Adds an event. initialValues may have title, note, location, assigneeIds, a `date` and, with it, an `HH:mm` `time`.
 * onCreated receives the date on which the event starts.
 */
export default function EventFormSheet({ initialValues = {}, onCreated }) {
  const { t } = useTranslation();
  const session = useSession();
  const { spaceId } = useSpace();
  const closeSheet = useCloseSheet();
  const { showToast } = useOverlays();
  const timeZone = useDeviceTimeZone();
  const [draft] = useState(() => createEventDraft(initialValues, { now: session.services.clock.now(), timeZone }));
  const form = useSchemaForm({
    schema: createEventFormSchema(draft),
    defaultValues: draft.values,
    onSubmit(values) {
      const schedule = buildEventSchedule(draft, values);
      const date = getEventStartDate(schedule);
      createEvent(session, spaceId, { ...pickEventContent(values), ...schedule });
      closeSheet();
      showToast(t('calendar.added', { date: formatDate(date) }));
      onCreated?.(date);
    },
  });

  return (
    <FormSheet title={t('calendar.newEvent')} form={form} autoFocusName="title">
      <EventFields form={form} draft={draft} />
    </FormSheet>
  );
}
