import { memo, useDeferredValue, useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Icon from '../../components/Icon.js';
import { SIZES } from '../../theme/index.js';

function createDragGesture(itemIdRef, { startDrag, updateDrag, finishDrag, cancelDrag }) {
  const touch = { startY: 0, isDragging: false };
  function endDrag(isSuccessful) {
    if (touch.isDragging) (isSuccessful ? finishDrag : cancelDrag)();
    touch.isDragging = false;
  }
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(2)
    .onBegin(({ absoluteY }) => {
      touch.startY = absoluteY;
    })
    .onStart(() => {
      touch.isDragging = startDrag(itemIdRef.current, touch.startY);
    })
    .onUpdate(({ absoluteY }) => {
      if (touch.isDragging) updateDrag(absoluteY);
    })
    .onEnd((_event, isSuccessful) => endDrag(isSuccessful));
  return { gesture, endDrag };
}

/**
 * Hidden from screen readers, which use the row's Move up and Move down actions. The item's id is in a ref, so that
 * recycling the row does not configure the native gesture again.
 */
function DragHandle({ itemIdRef, dragHandlers }) {
  const { gesture, endDrag } = useMemo(() => createDragGesture(itemIdRef, dragHandlers), [itemIdRef, dragHandlers]);

  // Another member can tick or delete the item during the drag, which unmounts this handle without an onEnd.
  useEffect(() => () => endDrag(false), [endDrag]);

  // Attaching the gesture is the most expensive part of mounting a row, and changes nothing that is drawn.
  const hasGesture = useDeferredValue(true, false);
  const handle = (
    <View aria-hidden collapsable={false} testID={hasGesture ? 'drag-handle' : undefined} style={styles.handle}>
      <Icon name="reorder-three" size={22} tone="muted" />
    </View>
  );
  return hasGesture ? <GestureDetector gesture={gesture}>{handle}</GestureDetector> : handle;
}

export default memo(DragHandle);

const styles = StyleSheet.create({
  handle: { width: SIZES.touchTarget, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
});
