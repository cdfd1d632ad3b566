import { StyleSheet, View } from 'react-native';
import { usePalette } from '../hooks/useAppearance.js';
import { RADII, SPACING } from '../theme/index.js';
import Typography from './Typography.js';

/** A count. Its control must include the count in its accessible name; an overlay is that control's sibling. */
export default function Badge({ count, isOverlay = false }) {
  const palette = usePalette();
  if (!count) return null;
  const maxCount = isOverlay ? 9 : 99;
  return (
    <View
      aria-hidden
      style={[
        styles.badge,
        isOverlay && styles.overlayBadge,
        { backgroundColor: isOverlay ? palette.badgeFill : palette.accentFill },
      ]}
    >
      <Typography variant="badge" tone="onFill" maxScale={1.15}>
        {count > maxCount ? `${maxCount}+` : count}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  overlayBadge: {
    pointerEvents: 'none',
    position: 'absolute',
    top: SPACING.xs,
    right: SPACING.xs,
    minWidth: 16,
    minHeight: 16,
  },
});
