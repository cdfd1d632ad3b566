import { useDeferredValue } from 'react';

/** Returns the first firstFrameCount of `items` in the first render, and all of them in a deferred one. */
export function useDeferredList(items, firstFrameCount) {
  return items.slice(0, useDeferredValue(Infinity, items.length > firstFrameCount ? firstFrameCount : undefined));
}
