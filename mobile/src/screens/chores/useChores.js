import { projectChores } from '@porchlight/common/chores';
import { choreDefinition } from '@porchlight/common/collections';
import { isAdultRole } from '@porchlight/common/spaces';
import { useMemo } from 'react';
import { useCollection } from '../../hooks/useCollection.js';
import { useSpace } from '../../hooks/useSpace.js';
import { useDayContext } from './useDayContext.js';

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
