import { createDayContext } from '@porchlight/common/chores';
import { addDaysToDate, getDayStartInstant } from '@porchlight/common/time';
import { useMemo } from 'react';
import { useToday } from '../../hooks/useClock.js';
import { useSpace } from '../../hooks/useSpace.js';

/** The result is for the last instant of today, so that it keeps its identity until midnight. */
export function useDayContext(moduleId) {
  const { space } = useSpace();
  const today = useToday(space.timeZone);
  return useMemo(
    () => createDayContext(space, moduleId, getDayStartInstant(addDaysToDate(today, 1), space.timeZone) - 1),
    [space, moduleId, today],
  );
}
