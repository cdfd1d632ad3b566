import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, useContext } from 'react';
import { StyleSheet, Text } from 'react-native';
import { IconFontContext } from '../context/contexts.js';
import { usePalette } from '../hooks/useAppearance.js';
import { getToneStyles } from '../theme/textStyles.js';

/**
 * Decorative: the control around it carries the accessible name. `tone` is a palette key. Unlike the Ionicons
 * component, this is a single view that has its size before the font is loaded.
 */
export default memo(function Icon({ name, size = 20, tone = 'text', color }) {
  const palette = usePalette();
  const isFontLoaded = useContext(IconFontContext);
  // A stored document can name an icon that this release lacks.
  const glyph = Object.hasOwn(Ionicons.glyphMap, name) && String.fromCodePoint(Ionicons.glyphMap[name]);
  const shape = { width: size, height: size, fontSize: size, lineHeight: size };
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.icon, isFontLoaded && styles.font, shape, color ? { color } : getToneStyles(palette)[tone]]}
    >
      {isFontLoaded && glyph}
    </Text>
  );
});

const styles = StyleSheet.create({
  icon: { flexShrink: 0, textAlign: 'center', userSelect: 'none' },
  font: { fontFamily: Ionicons.getFontFamily() },
});
