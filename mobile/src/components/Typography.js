import { useContext } from 'react';
import { StyleSheet, Text } from 'react-native';
import { AppearanceContext } from '../context/contexts.js';
import { getTextStyles, getToneStyles } from '../theme/textStyles.js';

/** All text goes through this component. `tone` is a palette key; maxScale bounds text inside a fixed-size shape. */
export default function Typography({ variant = 'body', tone = 'text', align, maxScale, style, ...textProps }) {
  const { palette, textScale } = useContext(AppearanceContext);
  const textStyle = getTextStyles(Math.min(textScale, maxScale ?? Infinity))[variant];
  return (
    <Text
      // The system's font scale multiplies textScale, and maxScale bounds their product.
      maxFontSizeMultiplier={maxScale && Math.max(1, maxScale / textScale)}
      style={[textStyle, getToneStyles(palette)[tone], alignmentStyles[align], style]}
      {...textProps}
    />
  );
}

const alignmentStyles = StyleSheet.create({
  center: { maxWidth: '100%', textAlign: 'center' },
  right: { textAlign: 'right' },
});
