import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Icon from '../../components/Icon.js';
import { usePalette } from '../../hooks/useAppearance.js';
import { RADII, SPACING } from '../../theme/index.js';
import ItemSummary from './ItemSummary.js';

/** The copy of a row that follows the pointer. `top` is a shared value. */
export default function DraggedRow({ drag: { item, rowHeight }, top }) {
  const palette = usePalette();
  const positionStyle = useAnimatedStyle(() => ({ transform: [{ translateY: top.get() }] }));
  const colors = { backgroundColor: palette.card, borderColor: palette.accent, boxShadow: palette.floatingShadow };
  return (
    <Animated.View aria-hidden style={[styles.row, { height: rowHeight }, colors, positionStyle]}>
      <ItemSummary text={item.text} qty={item.qty} isChecked={item.checked} />
      <Icon name="reorder-three" size={22} tone="accent" />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    top: 0,
    left: SPACING.xs,
    right: SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md - 1,
    borderRadius: RADII.md,
    borderWidth: 1,
    pointerEvents: 'none',
  },
});
