import { StyleSheet, View } from 'react-native';
import { usePalette } from '../hooks/useAppearance.js';

export default function Divider() {
  const palette = usePalette();
  return <View style={{ height: StyleSheet.hairlineWidth, backgroundColor: palette.divider }} />;
}
