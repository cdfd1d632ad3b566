import { listItemDefinition } from '@porchlight/common/collections';
import { comparePositions } from '@porchlight/common/lists';
import { useMemo } from 'react';
import { useCollection } from '../../hooks/useCollection.js';
import { useSpace } from '../../hooks/useSpace.js';

/** Returns the items of a list by position. `list` is the `{ spaceId, listId }` that store actions take. */
export function useListItems(listId) {
  const { spaceId } = useSpace();
  const { documents, loadState } = useCollection(spaceId, listItemDefinition);
  const list = useMemo(() => ({ spaceId, listId }), [spaceId, listId]);
  const items = useMemo(
    () => documents.filter((item) => item.listId === listId).sort(comparePositions),
    [documents, listId],
  );
  const checkedItems = useMemo(() => items.filter(({ checked }) => checked), [items]);
  return { list, items, checkedItems, loadState };
}
