import { StyleSheet, View } from 'react-native';
import Typography from '../../components/Typography.js';
import { usePalette } from '../../hooks/useAppearance.js';
import { RADII } from '../../theme/index.js';

export const DAY_NUMBER_HEIGHT = 30;

export default function DayNumber({ date, isToday, isSelected = false, isMuted = false }) {
  const palette = usePalette();
  const restingTone = isMuted ? 'muted' : 'text';
  return (
    <View
      style={[
        styles.shape,
        isToday && { backgroundColor: palette.accentTint, borderColor: palette.accent, borderWidth: 1 },
        isSelected && { backgroundColor: palette.accentFill, borderWidth: 0 },
      ]}
    >
      <Typography
        tone={isSelected ? 'onFill' : restingTone}
        maxScale={1.3}
        style={isToday || isSelected ? styles.strongText : !isMuted && styles.text}
      >
        {Number(date.slice(8))}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  shape: {
    width: 34,
    height: DAY_NUMBER_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.sm,
  },
  text: { fontWeight: '500' },
  strongText: { fontWeight: '800' },
});
