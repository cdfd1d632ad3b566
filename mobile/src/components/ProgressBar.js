import { StyleSheet, View } from 'react-native';
import { usePalette } from '../hooks/useAppearance.js';
import { RADII } from '../theme/index.js';

/**
 * `value` and maxValue are integers, as the native accessibility APIs require. `tone` names a palette color.
 * Without `label` the bar is decorative, and hidden from screen readers.
 */
export default function ProgressBar({ label, value, maxValue = 100, tone = 'accent' }) {
  const palette = usePalette();
  const fillStyle = { width: `${(100 * value) / Math.max(1, maxValue)}%`, backgroundColor: palette[tone] };
  return (
    <View
      accessible={Boolean(label)}
      role="progressbar"
      aria-hidden={!label}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={maxValue}
      aria-valuenow={value}
      style={[styles.bar, { backgroundColor: palette.border }]}
    >
      <View style={[styles.bar, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: RADII.pill } });
