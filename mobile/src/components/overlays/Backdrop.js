import { Pressable, StyleSheet } from 'react-native';
import { usePalette } from '../../hooks/useAppearance.js';
import { applyOpacity } from '../../theme/index.js';

/** Hidden from assistive technology, which uses the overlay's own close button. */
export default function Backdrop({ onPress }) {
  const palette = usePalette();
  return (
    <Pressable
      aria-hidden
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      style={[StyleSheet.absoluteFill, { backgroundColor: applyOpacity(palette.backdrop, 0.62) }]}
    />
  );
}
