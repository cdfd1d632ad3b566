import { StyleSheet, View } from 'react-native';
import ActionGradient from '../../components/ActionGradient.js';
import Typography from '../../components/Typography.js';
import { usePalette } from '../../hooks/useAppearance.js';
import { RADII, SPACING } from '../../theme/index.js';

export default function ImportProgress({ label, fraction }) {
  const palette = usePalette();
  const percent = Math.round(fraction * 100);
  return (
    <View style={styles.container}>
      <Typography variant="bodyStrong">{label}</Typography>
      <View
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={[styles.track, { backgroundColor: palette.border }]}
      >
        <ActionGradient style={[styles.track, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md, paddingVertical: SPACING.sm },
  track: { height: 8, borderRadius: RADII.pill },
});
