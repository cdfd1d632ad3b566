import { useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { useServices } from '../../hooks/useRuntime.js';
import { useSession } from '../../hooks/useSession.js';
import { getListContent, moveListItem } from '../../store/shopping.js';

/** Within this distance of the list's top or bottom, a dragged row scrolls the list. */
const AUTO_SCROLL_DISTANCE = 48;
const MAX_SCROLL_PER_FRAME = 16;

const clampValue = (value, minimum, maximum) => Math.max(minimum, Math.min(maximum, value));

function computeScrollDelta({ rowTop, rowHeight, startTop }, windowHeight) {
  const depth =
    rowTop < startTop
      ? Math.min(0, rowTop - AUTO_SCROLL_DISTANCE)
      : Math.max(0, rowTop + rowHeight - windowHeight + AUTO_SCROLL_DISTANCE);
  // A row that starts near an edge accelerates only as it is dragged towards that edge.
  const maxDepth = Math.min(AUTO_SCROLL_DISTANCE, Math.abs(rowTop - startTop));
  return Math.round((clampValue(depth, -maxDepth, maxDepth) / AUTO_SCROLL_DISTANCE) * MAX_SCROLL_PER_FRAME);
}

/** Searches outwards from startIndex for the row, among the first itemCount, that contains contentY. */
function findRowIndex(flashList, contentY, startIndex, itemCount) {
  let index = Math.min(startIndex, itemCount - 1);
  while (index > 0 && contentY < flashList.getLayout(index).y) index -= 1;
  while (index < itemCount - 1 && contentY >= flashList.getLayout(index + 1).y) index += 1;
  return index;
}

/**
 * Reorders the unchecked `rows` of the FlashList in listRef by drag. It reads FlashList's layouts rather than
 * mounted rows, so the list stays virtualized. Returns:
 * - drag: `{ itemId, item, rowHeight, shiftedIds, shiftDistance }`, or null;
 * - draggedRowTop: a shared value with the dragged row's offset in the list's window;
 * - dragHandlers: stable callbacks for DragHandle.
 */
export function useDragReorder(listRef, list, rows) {
  const session = useSession();
  const { haptics } = useServices();
  const draggedRowTop = useSharedValue(0);
  const [target, setTarget] = useState(null);
  const draggableRows = useMemo(() => rows.filter(({ type }) => type === 'unchecked'), [rows]);
  const rowsRef = useRef(draggableRows);
  useLayoutEffect(() => {
    rowsRef.current = draggableRows;
  });

  const dragHandlers = useMemo(() => {
    let gesture = null;
    let frameId;
    const findItemIndex = (itemId) => rowsRef.current.findIndex(({ id }) => id === itemId);
    const getContentOffset = () => listRef.current.getAbsoluteLastScrollOffset() - listRef.current.getFirstItemOffset();

    function updateTarget() {
      const { itemId, rowTop, rowHeight } = gesture;
      const contentY = getContentOffset() + rowTop + rowHeight / 2;
      const toIndex = findRowIndex(listRef.current, contentY, gesture.toIndex, rowsRef.current.length);
      if (toIndex === gesture.toIndex) return;
      gesture.toIndex = toIndex;
      haptics.playTick();
      setTarget({ itemId, toIndex, rowHeight });
    }

    function handleFrame() {
      const flashList = listRef.current;
      if (!flashList) return;
      const scrollDelta = computeScrollDelta(gesture, flashList.getWindowSize().height);
      if (scrollDelta < 0 || (scrollDelta > 0 && gesture.toIndex < rowsRef.current.length - 1)) {
        const offset = Math.max(0, flashList.getAbsoluteLastScrollOffset() + scrollDelta);
        flashList.scrollToOffset({ offset, animated: false });
      }
      updateTarget();
      frameId = requestAnimationFrame(handleFrame);
    }

    function cancelDrag() {
      cancelAnimationFrame(frameId);
      gesture = null;
      setTarget(null);
    }

    return {
      cancelDrag,

      /** Returns false if another drag is active or the item cannot be reordered. */
      startDrag(itemId, pointerY) {
        const toIndex = findItemIndex(itemId);
        if (gesture || toIndex < 0) return false;
        const { y, height: rowHeight } = listRef.current.getLayout(toIndex);
        const startTop = y - getContentOffset();
        gesture = { itemId, toIndex, rowHeight, startTop, rowTop: startTop, startPointerY: pointerY };
        draggedRowTop.set(startTop);
        haptics.playTick();
        setTarget({ itemId, toIndex, rowHeight });
        frameId = requestAnimationFrame(handleFrame);
        return true;
      },

      updateDrag(pointerY) {
        if (!gesture) return;
        gesture.rowTop = gesture.startTop + pointerY - gesture.startPointerY;
        draggedRowTop.set(clampValue(gesture.rowTop, 0, listRef.current.getWindowSize().height - gesture.rowHeight));
      },

      finishDrag() {
        if (!gesture) return;
        updateTarget();
        const { itemsById } = getListContent(session, list);
        const items = rowsRef.current.map(({ id }) => itemsById.get(id));
        moveListItem(session, items, findItemIndex(gesture.itemId), gesture.toIndex);
        cancelDrag();
      },
    };
  }, [listRef, list, session, haptics, draggedRowTop]);

  useEffect(() => dragHandlers.cancelDrag, [dragHandlers]);

  const drag = useMemo(() => {
    const fromIndex = target ? draggableRows.findIndex(({ id }) => id === target.itemId) : -1;
    if (fromIndex < 0) return null;
    const { itemId, toIndex, rowHeight } = target;
    const isDownward = toIndex > fromIndex;
    const shiftedRows = isDownward
      ? draggableRows.slice(fromIndex + 1, toIndex + 1)
      : draggableRows.slice(toIndex, fromIndex);
    return {
      itemId,
      item: getListContent(session, list).itemsById.get(itemId),
      rowHeight,
      shiftedIds: new Set(shiftedRows.map(({ id }) => id)),
      shiftDistance: isDownward ? -rowHeight : rowHeight,
    };
  }, [session, list, target, draggableRows]);

  return { drag, draggedRowTop, dragHandlers };
}
