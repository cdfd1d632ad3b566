import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../hooks/useAppearance.js';
import { applyOpacity } from '../theme/index.js';
import Icon from './Icon.js';

/** Sizes in use: 34 in settings, 44 in rows, 52 in tiles, 64 in dialogs. */
export default memo(function IconSquare({ iconName, tone = 'accent', size = 44, isRound = false }) {
  const palette = usePalette();
  const shape = { width: size, height: size, borderRadius: size * (isRound ? 0.5 : 0.31) };
  return (
    <View style={[styles.square, shape, { backgroundColor: applyOpacity(palette[tone], 0.13) }]}>
      <Icon name={iconName} size={Math.max(18, Math.round(size * 0.45))} tone={tone} />
    </View>
  );
});

const styles = StyleSheet.create({ square: { alignItems: 'center', justifyContent: 'center' } });
