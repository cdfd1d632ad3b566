import { listItemDefinition } from '@porchlight/common/collections';
import { useMemo } from 'react';
import { useLoadState } from '../../hooks/useCollection.js';
import { useDocumentState } from '../../hooks/useSession.js';
import { useSpace } from '../../hooks/useSpace.js';
import { selectListContent } from '../../store/shopping.js';

/** Selects from the result of selectListContent. The selector must return a stable value. */
export function useListContent(list, selector) {
  return useDocumentState((state) => selector(selectListContent(state, list)));
}

/** Loads a list without rendering for each edit. `list` is the `{ spaceId, listId }` that store actions take. */
export function useList(listId) {
  const { spaceId } = useSpace();
  const list = useMemo(() => ({ spaceId, listId }), [spaceId, listId]);
  const hasItems = useListContent(list, ({ items }) => items.length > 0);
  return { list, hasItems, loadState: useLoadState(spaceId, listItemDefinition) };
}
