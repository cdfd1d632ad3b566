import { findBusyAssignees } from '@porchlight/common/calendar';
import { eventDefinition } from '@porchlight/common/collections';
import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import Notice from '../../components/Notice.js';
import { useCollection } from '../../hooks/useCollection.js';
import { useMembers } from '../../hooks/useMembers.js';
import { useValueBeforeClosing } from '../../hooks/useOverlays.js';
import { useSpace } from '../../hooks/useSpace.js';
import { describeOccurrenceTime } from './describeEvents.js';

/** `schedule` has the time fields and the rrule of the event being edited. */
export default function BusyNotice({ schedule, assigneeIds, editedEventId }) {
  const { t } = useTranslation();
  const { spaceId } = useSpace();
  const { membersById } = useMembers(spaceId);
  const events = useValueBeforeClosing(useCollection(spaceId, eventDefinition).documents);
  const currentDraft = useMemo(
    () => ({ ...schedule, assigneeIds: assigneeIds.filter((userId) => membersById.has(userId)) }),
    [schedule, assigneeIds, membersById],
  );
  // A repeating draft is checked against weeks of the calendar, which must not delay the tapped field.
  const draftEvent = useDeferredValue(currentDraft);
  const busyAssignees = useMemo(
    () => findBusyAssignees(events, draftEvent, editedEventId),
    [events, draftEvent, editedEventId],
  );
  if (busyAssignees.length === 0) return null;

  const lines = busyAssignees.map(({ userId, occurrence }) =>
    t('calendar.busy', {
      name: membersById.get(userId).displayName,
      title: occurrence.title,
      time: describeOccurrenceTime(occurrence, schedule.timeZone),
    }),
  );
  return <Notice tone="warning" message={lines.join('\n')} />;
}
