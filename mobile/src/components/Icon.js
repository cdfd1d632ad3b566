import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { usePalette } from '../hooks/useAppearance.js';

/** Decorative: the control around it carries the accessible name. `tone` is a palette key. */
export default function Icon({ name, size = 20, tone = 'text', color }) {
  const palette = usePalette();
  return (
    <View aria-hidden style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}>
      <Ionicons name={name} size={size} color={color ?? palette[tone]} />
    </View>
  );
}
