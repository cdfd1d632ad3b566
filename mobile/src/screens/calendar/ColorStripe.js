import { StyleSheet, View } from 'react-native';

/** Fills the shape that `style` gives with equal segments of `colors`. */
export default function ColorStripe({ colors, style }) {
  if (colors.length === 1) return <View style={[style, { backgroundColor: colors[0] }]} />;
  return (
    <View style={[styles.stripe, style]}>
      {colors.map((color, index) => (
        <View key={index} style={[styles.segment, { backgroundColor: color }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ stripe: { overflow: 'hidden' }, segment: { flex: 1 } });
