import { useMemo } from 'react';
import { useDocumentState } from '../hooks/useSession.js';
import { selectOwnMembership, selectSpace } from '../store/spaces.js';
import { SpaceContext } from './contexts.js';

/** Renders `fallback` unless both the space and the user's membership are present. */
export default function SpaceProvider({ spaceId, fallback = null, children }) {
  const space = useDocumentState((state) => selectSpace(state, spaceId));
  const membership = useDocumentState((state) => selectOwnMembership(state, spaceId));
  const value = useMemo(() => ({ spaceId, space, membership }), [spaceId, space, membership]);
  return space && membership ? <SpaceContext value={value}>{children}</SpaceContext> : fallback;
}
