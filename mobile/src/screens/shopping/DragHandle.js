import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Icon from '../../components/Icon.js';
import { SIZES } from '../../theme/index.js';

/** Hidden from screen readers, which use the row's Move up and Move down actions. */
export default function DragHandle({ itemId, dragHandlers }) {
  const { startDrag, updateDrag, finishDrag, cancelDrag } = dragHandlers;
  const touchRef = useRef({ startY: 0, isDragging: false });
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(2)
    .onBegin(({ absoluteY }) => {
      touchRef.current = { startY: absoluteY, isDragging: false };
    })
    .onStart(() => {
      touchRef.current.isDragging = startDrag(itemId, touchRef.current.startY);
    })
    .onUpdate(({ absoluteY }) => {
      if (touchRef.current.isDragging) updateDrag(absoluteY);
    })
    .onEnd((_event, isSuccessful) => {
      if (touchRef.current.isDragging) (isSuccessful ? finishDrag : cancelDrag)();
      touchRef.current.isDragging = false;
    });

  // Another member can tick or delete the item during the drag, which unmounts this handle without an onEnd.
  useEffect(
    () => () => {
      if (touchRef.current.isDragging) cancelDrag();
    },
    [cancelDrag],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View aria-hidden collapsable={false} testID="drag-handle" style={styles.handle}>
        <Icon name="reorder-three" size={22} tone="muted" />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: { width: SIZES.touchTarget, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
});
