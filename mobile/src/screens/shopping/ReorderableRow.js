import { createContext, useContext } from 'react';
import Animated, { useReducedMotion } from 'react-native-reanimated';

const SHIFT_DURATION_MS = 140;

/** The `drag` of useDragReorder. */
export const DragContext = createContext(null);

/** Shifts a row to open a gap for the dragged one. Its children do not render again. */
export default function ReorderableRow({ itemId, children }) {
  const drag = useContext(DragContext);
  const isMotionReduced = useReducedMotion();
  const shiftStyle = {
    opacity: drag?.itemId === itemId ? 0 : 1,
    transform: [{ translateY: drag?.shiftedIds.has(itemId) ? drag.shiftDistance : 0 }],
    transitionProperty: 'transform',
    transitionDuration: drag && !isMotionReduced ? SHIFT_DURATION_MS : 0,
  };
  return <Animated.View style={shiftStyle}>{children}</Animated.View>;
}
