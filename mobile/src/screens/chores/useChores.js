import { createDayContext, projectChores } from '@porchlight/common/chores';
import { choreDefinition } from '@porchlight/common/collections';
import { isAdultRole } from '@porchlight/common/spaces';
import { addDaysToDate, getDayStartInstant } from '@porchlight/common/time';
import { useMemo } from 'react';
import { useToday } from '../../hooks/useClock.js';
import { useCollection } from '../../hooks/useCollection.js';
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

/** Returns the current space's projected chores that the user may see. */
export function useChores() {
  const { spaceId, membership } = useSpace();
  const { userId, role } = membership;
  const dayContext = useDayContext('chores');
  const { documents, documentsById, tombstones, loadState } = useCollection(spaceId, choreDefinition);
  const chores = useMemo(
    () =>
      projectChores({ documents, documentsById, tombstones }, dayContext).filter(
        ({ assigneeId }) => isAdultRole(role) || assigneeId === userId,
      ),
    [documents, documentsById, tombstones, dayContext, role, userId],
  );
  return { chores, dayContext, loadState };
}
