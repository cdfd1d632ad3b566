import { useContext } from 'react';
import { SpaceContext } from '../context/contexts.js';

/** Returns `{ spaceId, space, membership }` inside a space's screen or sheet, else null. */
export function useSpace() {
  return useContext(SpaceContext);
}
