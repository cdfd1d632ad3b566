import { Text } from 'react-native';
import { usePalette, useTextScale, useTextStyle } from '../hooks/useAppearance.js';

/** All text goes through this component. `tone` is a palette key; maxScale bounds text inside a fixed-size shape. */
export default function Typography({ variant = 'body', tone = 'text', align, maxScale, style, ...textProps }) {
  const palette = usePalette();
  const textStyle = useTextStyle(variant, { maxScale });
  const textScale = useTextScale();
  return (
    <Text
      // The system's font scale multiplies textScale, and maxScale bounds their product.
      maxFontSizeMultiplier={maxScale && Math.max(1, maxScale / textScale)}
      style={[textStyle, { color: palette[tone], textAlign: align }, style]}
      {...textProps}
    />
  );
}
