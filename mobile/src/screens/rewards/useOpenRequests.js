import { redemptionDefinition } from '@porchlight/common/collections';
import { useMemo } from 'react';
import { useCollection } from '../../hooks/useCollection.js';

/** Returns the undecided redemptions that the user may see, oldest first. */
export function useOpenRequests(spaceId) {
  const { documents } = useCollection(spaceId, redemptionDefinition);
  return useMemo(
    () =>
      documents.filter(({ status }) => status === 'requested').sort((left, right) => left.editedAt - right.editedAt),
    [documents],
  );
}
