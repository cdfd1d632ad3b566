import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/useAppearance.js';
import { RADII, SPACING } from '../../theme/index.js';

/** Decorative: the checkboxes beside it carry the same information. */
export default function StepProgress({ stepCount, doneCount }) {
  const palette = usePalette();
  const doneColor = doneCount === stepCount ? palette.success : palette.accent;
  return (
    <View aria-hidden style={styles.bar}>
      {Array.from({ length: stepCount }, (_value, index) => (
        <View
          key={index}
          style={[styles.segment, { backgroundColor: index < doneCount ? doneColor : palette.border }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: SPACING.xs, overflow: 'hidden' },
  segment: { flex: 1, height: 4, borderRadius: RADII.pill },
});
