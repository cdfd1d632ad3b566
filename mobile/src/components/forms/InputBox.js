import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/useAppearance.js';
import { RADII, SPACING } from '../../theme/index.js';
import Icon from '../Icon.js';

/** The style of the control that fills an InputBox. The box draws the focus ring. */
export const INPUT_STYLE = {
  flex: 1,
  minWidth: 0,
  minHeight: 48,
  padding: SPACING.md,
  outlineWidth: 0,
  outlineStyle: 'solid',
};

export default function InputBox({ iconName, isFocused = false, hasError = false, children }) {
  const palette = usePalette();
  const restingColor = isFocused ? palette.accent : palette.outline;
  return (
    <View
      style={[
        styles.box,
        iconName && styles.boxWithIcon,
        { backgroundColor: palette.card, borderColor: hasError ? palette.error : restingColor },
      ]}
    >
      {iconName && <Icon name={iconName} size={18} tone="muted" />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', borderRadius: RADII.md, borderWidth: 1 },
  boxWithIcon: { paddingLeft: SPACING.md },
});
