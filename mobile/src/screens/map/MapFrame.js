import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/useAppearance.js';
import { RADII } from '../../theme/index.js';

export default function MapFrame({ style, children }) {
  const palette = usePalette();
  return (
    <View style={[styles.frame, { backgroundColor: palette.recessed, borderColor: palette.border }, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { borderRadius: RADII.lg, borderWidth: 1, overflow: 'hidden' } });
