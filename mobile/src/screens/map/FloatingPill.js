import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/useAppearance.js';
import { RADII } from '../../theme/index.js';

/** An opaque background for content that is drawn over the map. */
export default function FloatingPill({ style, children }) {
  const palette = usePalette();
  return (
    <View style={[styles.pill, { backgroundColor: palette.card, borderColor: palette.border }, style]}>{children}</View>
  );
}

const styles = StyleSheet.create({ pill: { borderRadius: RADII.pill, borderWidth: 1 } });
