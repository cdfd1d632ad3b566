import { StyleSheet, View } from 'react-native';
import { usePalette } from '../hooks/useAppearance.js';
import { RADII } from '../theme/index.js';
import Icon from './Icon.js';

/** The drawn state of a checkbox or radio button. The row around it carries the role and aria-checked. */
export default function CheckMark({ isChecked, size = 24 }) {
  const palette = usePalette();
  const colors = isChecked
    ? { backgroundColor: palette.accentFill, borderColor: palette.accentFill }
    : { borderColor: palette.outline };
  return (
    <View style={[styles.mark, { width: size, height: size }, colors]}>
      {isChecked && <Icon name="checkmark" size={Math.round(size * 0.66)} tone="onFill" />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { borderWidth: 2, borderRadius: RADII.pill, alignItems: 'center', justifyContent: 'center' },
});
