import { listItemDefinition, mealSlotDefinition } from '@porchlight/common/collections';
import { isModuleAvailable } from '@porchlight/common/modules';
import { useEffect } from 'react';
import { useToday } from '../../hooks/useClock.js';
import { useCollection } from '../../hooks/useCollection.js';
import { useSession } from '../../hooks/useSession.js';
import { useSpace } from '../../hooks/useSpace.js';
import { canWriteDocument } from '../../store/documents.js';
import { subscribeToSource } from '../../store/views.js';

/** Returns the meal slots and the user's permissions. It also loads the shopping items, which meal actions change. */
export function useMealPlan() {
  const session = useSession();
  const spaceContext = useSpace();
  const { spaceId, space, membership } = spaceContext;
  const { documents, documentsById, loadState } = useCollection(spaceId, mealSlotDefinition);
  const today = useToday(space.timeZone);
  const canEdit = canWriteDocument(mealSlotDefinition, membership);
  useEffect(() => subscribeToSource(session, { spaceId, definition: listItemDefinition }), [session, spaceId]);
  const canShop = canEdit && isModuleAvailable('shopping', spaceContext);
  return { spaceId, slots: documents, slotsById: documentsById, loadState, today, canEdit, canShop };
}
