import { buildMyDay } from '@porchlight/common/calendar';
import { eventDefinition, membershipDefinition } from '@porchlight/common/collections';
import { useEffect, useMemo } from 'react';
import { useDocumentList, useSession } from '../../hooks/useSession.js';
import { selectCalendarSpaces } from '../../store/calendar.js';
import { selectView, subscribeToSource } from '../../store/views.js';

function useViews(spaceIds, definition) {
  const session = useSession();
  useEffect(() => {
    const unsubscribers = spaceIds.map((spaceId) => subscribeToSource(session, { spaceId, definition }));
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [session, spaceIds, definition]);
  return useDocumentList((state) => spaceIds.map((spaceId) => selectView(state, { spaceId, definition })));
}

/** Each space is read on its own, and the results meet only in this device's memory. */
export function useMyDay(date, timeZone) {
  const { userId } = useSession();
  const spaces = useDocumentList(selectCalendarSpaces);
  const spaceIds = useDocumentList((state) => selectCalendarSpaces(state).map(({ id }) => id));
  const eventViews = useViews(spaceIds, eventDefinition);
  const membershipViews = useViews(spaceIds, membershipDefinition);
  const entries = useMemo(() => {
    const calendars = spaces.map((space, index) => ({
      space,
      events: eventViews[index].documents,
      memberships: membershipViews[index].documents,
    }));
    return buildMyDay(calendars, { userId, date, timeZone });
  }, [spaces, eventViews, membershipViews, userId, date, timeZone]);
  return { entries, isComplete: [...eventViews, ...membershipViews].every(({ isSynced }) => isSynced) };
}
