import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/useAppearance.js';
import { RADII, SIZES, SPACING } from '../../theme/index.js';
import Icon from '../Icon.js';
import PressableArea from '../PressableArea.js';
import Typography from '../Typography.js';

/** `role` is 'radio', 'checkbox' or 'button'. `dotColor` is a member's color. */
export default function Chip({ label, iconName, dotColor, role = 'button', isSelected = false, ...pressableProps }) {
  const palette = usePalette();
  const tone = isSelected ? 'onFill' : 'secondary';
  const colors = isSelected
    ? { backgroundColor: palette.accentFill, borderColor: palette.accent }
    : { backgroundColor: palette.card, borderColor: palette.border };
  const shownIconName = isSelected && (role === 'checkbox' || dotColor) ? 'checkmark' : iconName;
  return (
    <PressableArea
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={styles.touchArea}
      {...pressableProps}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip, colors]}>
        {shownIconName && <Icon name={shownIconName} size={14} tone={tone} />}
        {!shownIconName && dotColor && <View style={[styles.dot, { backgroundColor: dotColor }]} />}
        <Typography variant="chip" tone={tone} numberOfLines={1} style={styles.label}>
          {label}
        </Typography>
      </View>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  touchArea: {
    minWidth: SIZES.touchTarget,
    maxWidth: 280,
    minHeight: SIZES.touchTarget,
    paddingVertical: SPACING.xs,
    justifyContent: 'center',
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: SPACING.sm,
    paddingHorizontal: 14,
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
  selectedChip: { paddingVertical: SPACING.sm - 1, paddingHorizontal: 13, borderWidth: 2 },
  dot: { width: 10, height: 10, margin: 2, borderRadius: RADII.pill },
  label: { flexShrink: 1 },
});
