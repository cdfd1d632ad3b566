import { listCalendarDays } from '@porchlight/common/calendar';
import { eventDefinition } from '@porchlight/common/collections';
import { useMemo } from 'react';
import { useDeviceTimeZone, useToday } from '../../hooks/useClock.js';
import { useCollection } from '../../hooks/useCollection.js';
import { useMembers } from '../../hooks/useMembers.js';
import { useSpace } from '../../hooks/useSpace.js';

/** Returns the space's `days` in a range (see listCalendarDays). memberId keeps that member's and everyone's events. */
export function useCalendarDays({ startDate, endDate, minOccurrenceCount }, memberId = null) {
  const { spaceId } = useSpace();
  const timeZone = useDeviceTimeZone();
  const today = useToday(timeZone);
  const { members, membersById } = useMembers(spaceId);
  const { documents, loadState } = useCollection(spaceId, eventDefinition);
  const days = useMemo(() => {
    const isForMember = ({ event: { assigneeIds } }) =>
      assigneeIds.includes(memberId) || !assigneeIds.some((userId) => membersById.has(userId));
    const isIncluded = memberId ? isForMember : undefined;
    return listCalendarDays(documents, { startDate, endDate, timeZone, isIncluded, minOccurrenceCount });
  }, [documents, membersById, memberId, startDate, endDate, timeZone, minOccurrenceCount]);
  return { days, members, timeZone, today, loadState };
}
