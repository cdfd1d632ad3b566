import { useEffect, useMemo } from 'react';
import { createStore } from 'zustand/vanilla';
import { SPACING } from '../../theme/index.js';

const HIGHLIGHT_DURATION_MS = 1500;

/** Scrolls by the smallest distance that shows the row. */
function revealRow(flashList, rowId) {
  const index = flashList.props.data.findIndex(({ id }) => id === rowId);
  const layout = flashList.getLayout(index);
  if (!layout) return;
  const windowHeight = flashList.getWindowSize().height;
  const currentOffset = flashList.getAbsoluteLastScrollOffset();
  const rowTop = flashList.getFirstItemOffset() + layout.y;
  const offset = Math.min(rowTop, Math.max(currentOffset, rowTop + layout.height + SPACING.lg - windowHeight));
  // The layouts of distant rows are estimates. scrollToIndex measures them, which takes up to five renders.
  if (Math.abs(offset - currentOffset) > windowHeight)
    flashList.scrollToIndex({ index, viewPosition: 1, viewOffset: SPACING.lg, animated: false });
  else if (offset !== currentOffset) flashList.scrollToOffset({ offset, animated: false });
}

/** `highlightItem(id)` scrolls to a row of the FlashList in listRef, and briefly sets highlightStore to its id. */
export function useItemHighlight(listRef) {
  const highlight = useMemo(() => {
    const highlightStore = createStore(() => null);
    let timer;
    return {
      highlightStore,
      highlightItem(itemId) {
        highlightStore.setState(itemId);
        // FlashList lays out a new row after the commit that adds it.
        requestAnimationFrame(() => listRef.current && revealRow(listRef.current, itemId));
        clearTimeout(timer);
        timer = setTimeout(() => highlightStore.setState(null), HIGHLIGHT_DURATION_MS);
      },
      cancelTimer: () => clearTimeout(timer),
    };
  }, [listRef]);
  useEffect(() => highlight.cancelTimer, [highlight]);
  return highlight;
}
