import { useCallback, useEffect, useEffectEvent, useState } from 'react';

const HIGHLIGHT_DURATION_MS = 1500;

/** Returns `[highlightedId, highlightItem(id)]`. Highlighting scrolls the item's entry in `rows` into view. */
export function useItemHighlight(listRef, rows) {
  const [highlight, setHighlight] = useState(null);
  const scrollToItem = useEffectEvent((itemId) => {
    const index = rows.findIndex(({ id }) => id === itemId);
    if (index >= 0) listRef.current?.scrollToIndex({ index, viewPosition: 0.5 });
  });

  useEffect(() => {
    if (!highlight) return undefined;
    // FlashList lays out a new row after the commit that adds it.
    const frameId = requestAnimationFrame(() => scrollToItem(highlight.id));
    const timer = setTimeout(() => setHighlight(null), HIGHLIGHT_DURATION_MS);
    return () => {
      cancelAnimationFrame(frameId);
      clearTimeout(timer);
    };
  }, [highlight]);

  return [highlight?.id, useCallback((id) => setHighlight({ id }), [])];
}
