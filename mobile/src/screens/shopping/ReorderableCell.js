import { createContext, useContext } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

const SHIFT_DURATION_MS = 140;

/** The `drag` of useDragReorder. */
export const DragContext = createContext(null);

function getShiftDistance({ fromIndex, toIndex, rowHeight }, index) {
  if (index > fromIndex && index <= toIndex) return -rowHeight;
  return index < fromIndex && index >= toIndex ? rowHeight : 0;
}

/** A FlashList cell that shifts to open a gap for the dragged row. Its children do not render again. */
export default function ReorderableCell({ index, children, ...cellProps }) {
  const drag = useContext(DragContext);
  const isMotionReduced = useReducedMotion();
  const shiftStyle = {
    opacity: drag?.fromIndex === index ? 0 : 1,
    transform: [{ translateY: drag ? getShiftDistance(drag, index) : 0 }],
    transitionProperty: 'transform',
    transitionDuration: drag && !isMotionReduced ? SHIFT_DURATION_MS : 0,
  };
  return (
    <View {...cellProps}>
      <Animated.View style={shiftStyle}>{children}</Animated.View>
    </View>
  );
}
