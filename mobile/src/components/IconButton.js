import { StyleSheet, View } from 'react-native';
import { usePalette } from '../hooks/useAppearance.js';
import { RADII, SIZES } from '../theme/index.js';
import Badge from './Badge.js';
import Icon from './Icon.js';
import PressableArea from './PressableArea.js';

/** `label` is the accessible name. isFilled draws the violet circle of a header's add button. */
export default function IconButton({
  iconName,
  label,
  tone = 'text',
  size = 22,
  isFilled = false,
  badgeCount,
  onPress,
  ...pressableProps
}) {
  const palette = usePalette();
  const icon = <Icon name={iconName} size={size} tone={isFilled ? 'onFill' : tone} />;
  const button = (
    <PressableArea aria-label={label} onPress={() => onPress()} style={styles.button} {...pressableProps}>
      {isFilled ? <View style={[styles.circle, { backgroundColor: palette.accentFill }]}>{icon}</View> : icon}
    </PressableArea>
  );
  if (badgeCount === undefined) return button;
  return (
    <View>
      {button}
      <Badge count={badgeCount} isOverlay />
    </View>
  );
}

const styles = StyleSheet.create({
  button: { width: SIZES.touchTarget, height: SIZES.touchTarget, alignItems: 'center', justifyContent: 'center' },
  circle: { width: 36, height: 36, borderRadius: RADII.pill, alignItems: 'center', justifyContent: 'center' },
});
