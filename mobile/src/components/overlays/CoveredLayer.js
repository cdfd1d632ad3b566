import { StyleSheet, View } from 'react-native';

/** A full-window layer. While isCovered, it takes no touches and screen readers skip it. */
export default function CoveredLayer({ isCovered, children }) {
  return (
    <View
      aria-hidden={isCovered}
      inert={isCovered}
      collapsable={false}
      style={[StyleSheet.absoluteFill, isCovered && styles.coveredLayer]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ coveredLayer: { pointerEvents: 'none' } });
