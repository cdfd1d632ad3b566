import { StyleSheet, View } from 'react-native';
import { usePalette } from '../hooks/useAppearance.js';
import { RADII, SPACING } from '../theme/index.js';
import PressableArea from './PressableArea.js';

/** With onPress the whole card is one button. */
export default function Card({ isHighlighted = false, style, ...containerProps }) {
  const palette = usePalette();
  const Container = containerProps.onPress ? PressableArea : View;
  const colors = { backgroundColor: palette.card, borderColor: isHighlighted ? palette.accent : palette.border };
  return <Container style={[styles.card, colors, style]} {...containerProps} />;
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADII.lg, borderWidth: 1 },
});
