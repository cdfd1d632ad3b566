import { buildEventSchedule, getDraftRepeatDate, getEventStartDate } from '@porchlight/common/calendar';
import { useEffect, useMemo } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import FormField from '../../components/forms/FormField.js';
import MemberField from '../../components/forms/MemberField.js';
import Notice from '../../components/Notice.js';
import { useDeviceTimeZone } from '../../hooks/useClock.js';
import { useMembers } from '../../hooks/useMembers.js';
import { useSpace } from '../../hooks/useSpace.js';
import { formatDate } from '../../i18n/formatDates.js';
import PermissionNotice from '../notifications/PermissionNotice.js';
import BusyNotice from './BusyNotice.js';
import { describeTimeZone } from './describeEvents.js';
import { describeRepeat } from './describeRepeats.js';
import EventTimingField from './EventTimingField.js';
import ReminderField from './ReminderField.js';
import RepeatField from './RepeatField.js';

/** editedEventId is the event or series being edited, and is undefined for a new event. */
export default function EventFields({ form, draft, editedEventId }) {
  const { t } = useTranslation();
  const { members } = useMembers(useSpace().spaceId);
  const isOtherTimeZone = useDeviceTimeZone() !== draft.timeZone;
  const [timing, repeat, assigneeIds, reminderMinutes] = useWatch({
    control: form.control,
    name: ['timing', 'repeat', 'assigneeIds', 'reminderMinutes'],
  });
  const schedule = useMemo(() => buildEventSchedule(draft, { timing, repeat }), [draft, timing, repeat]);
  const repeatDate = getDraftRepeatDate(draft, timing);
  const { isSubmitted } = useFormState({ control: form.control });
  const { trigger } = form;

  // The dates are off screen when Save is pressed, so their error shows as soon as it arises.
  useEffect(() => {
    trigger('timing');
  }, [trigger, timing]);

  function summarizeRepeat() {
    const summary = describeRepeat({ repeat, date: repeatDate });
    const firstDate = getEventStartDate(schedule);
    if (draft.series || firstDate === repeatDate) return summary;
    return t('calendar.repeat.withFirstDate', { summary, date: formatDate(firstDate) });
  }

  return (
    <>
      <FormField
        form={form}
        name="title"
        label={t('calendar.eventTitle')}
        placeholder={t('calendar.eventTitlePlaceholder')}
      />
      <FormField
        form={form}
        name="timing"
        as={EventTimingField}
        hint={
          isOtherTimeZone && !timing.allDay && t('calendar.timeZoneHint', { zone: describeTimeZone(draft.timeZone) })
        }
      />
      <FormField
        form={form}
        name="assigneeIds"
        as={MemberField}
        label={t('calendar.assignees')}
        hint={assigneeIds.length === 0 && t('calendar.assigneesHint')}
        members={members}
        isMultiple
      />
      {schedule && <BusyNotice schedule={schedule} assigneeIds={assigneeIds} editedEventId={editedEventId} />}
      <FormField form={form} name="location" label={t('calendar.location')} iconName="location-outline" />
      <FormField
        form={form}
        name="repeat"
        as={RepeatField}
        date={repeatDate}
        summary={schedule?.rrule && summarizeRepeat()}
      />
      <FormField form={form} name="reminderMinutes" as={ReminderField} allDay={timing.allDay} />
      {reminderMinutes !== null && <PermissionNotice />}
      <FormField form={form} name="note" label={t('calendar.note')} multiline />
      {isSubmitted && !schedule && <Notice tone="warning" message={t('calendar.checkSchedule')} />}
    </>
  );
}
