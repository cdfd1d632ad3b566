import { membershipDefinition } from '@porchlight/common/collections';
import { useMemo } from 'react';
import { useCollection } from './useCollection.js';

/** Returns the memberships in the order joined. membersById has no entry for a former member. */
export function useMembers(spaceId) {
  const { documents, documentsById, loadState } = useCollection(spaceId, membershipDefinition);
  const members = useMemo(() => [...documents].sort((left, right) => left.joinedAt - right.joinedAt), [documents]);
  return { members, membersById: documentsById, loadState };
}
