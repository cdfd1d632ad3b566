import { expandOccurrences, groupOccurrencesByDay } from '@porchlight/common/calendar';
import { eventDefinition } from '@porchlight/common/collections';
import { useMemo } from 'react';
import { useDeviceTimeZone, useToday } from '../../hooks/useClock.js';
import { useCollection } from '../../hooks/useCollection.js';
import { useMembers } from '../../hooks/useMembers.js';
import { useSpace } from '../../hooks/useSpace.js';
import { listAssignees } from './assignees.js';

/** Returns the space's `days` in a range (see groupOccurrencesByDay). memberId keeps that member's and everyone's events. */
export function useCalendarDays({ startDate, endDate }, memberId = null) {
  const { spaceId } = useSpace();
  const timeZone = useDeviceTimeZone();
  const today = useToday(timeZone);
  const { members } = useMembers(spaceId);
  const { documents, loadState } = useCollection(spaceId, eventDefinition);
  const days = useMemo(() => {
    const range = { startDate, endDate, timeZone };
    const isShown = ({ event }) =>
      !memberId || event.assigneeIds.includes(memberId) || listAssignees(event, members).length === 0;
    return groupOccurrencesByDay(expandOccurrences(documents, range).filter(isShown), range);
  }, [documents, members, memberId, startDate, endDate, timeZone]);
  return { days, members, timeZone, today, loadState };
}
