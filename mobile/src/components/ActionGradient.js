import { LinearGradient } from 'expo-linear-gradient';
import { usePalette } from '../hooks/useAppearance.js';

const START_POINT = { x: 0, y: 0 };
const END_POINT = { x: 1, y: 1 };

export default function ActionGradient(gradientProps) {
  const palette = usePalette();
  return <LinearGradient colors={palette.actionGradient} start={START_POINT} end={END_POINT} {...gradientProps} />;
}
