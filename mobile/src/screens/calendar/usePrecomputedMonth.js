import { getMonthGridRange, isNavigableDate, listCalendarDays } from '@porchlight/common/calendar';
import { eventDefinition } from '@porchlight/common/collections';
import { useEffect } from 'react';
import { useDeviceTimeZone } from '../../hooks/useClock.js';
import { useCollection } from '../../hooks/useCollection.js';
import { useSpace } from '../../hooks/useSpace.js';
import { getDeviceSettings } from '../../i18n/index.js';

/** Expands the month of `date` while the app is idle, so that useCalendarDays finds its days cached. */
export function usePrecomputedMonth(date) {
  const timeZone = useDeviceTimeZone();
  const { documents, isLoaded } = useCollection(useSpace().spaceId, eventDefinition);
  useEffect(() => {
    if (!isLoaded || !isNavigableDate(date)) return undefined;
    const range = getMonthGridRange(date, getDeviceSettings().firstWeekdayIndex);
    const callbackId = requestIdleCallback(() => listCalendarDays(documents, { ...range, timeZone }));
    return () => cancelIdleCallback(callbackId);
  }, [documents, isLoaded, date, timeZone]);
}
