import { StyleSheet, View } from 'react-native';
import { usePalette } from '../hooks/useAppearance.js';
import { applyOpacity, RADII, SPACING } from '../theme/index.js';
import Icon from './Icon.js';
import Typography from './Typography.js';

/** A short status that cannot be pressed, such as a role. */
export default function Pill({ label, iconName, tone = 'accent' }) {
  const palette = usePalette();
  return (
    <View style={[styles.pill, { backgroundColor: applyOpacity(palette[tone], 0.18) }]}>
      {iconName && <Icon name={iconName} size={13} tone={tone} />}
      <Typography variant="metadata" style={styles.label}>
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: 3,
    paddingHorizontal: 10,
    borderRadius: RADII.md,
  },
  label: { flexShrink: 1, fontWeight: '600' },
});
