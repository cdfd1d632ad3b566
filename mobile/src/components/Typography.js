import { Text } from 'react-native';
import { usePalette, useTextStyle } from '../hooks/useAppearance.js';

/** All text goes through this component. `tone` is a palette key; maxScale bounds text inside a fixed-size shape. */
export default function Typography({ variant = 'body', tone = 'text', align, maxScale, style, ...textProps }) {
  const palette = usePalette();
  const textStyle = useTextStyle(variant, { maxScale });
  return (
    <Text
      maxFontSizeMultiplier={maxScale}
      style={[textStyle, { color: palette[tone], textAlign: align }, style]}
      {...textProps}
    />
  );
}
