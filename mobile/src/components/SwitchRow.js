import { StyleSheet, View } from 'react-native';
import { usePalette } from '../hooks/useAppearance.js';
import { RADII } from '../theme/index.js';
import ListRow from './ListRow.js';

/** The whole row is the switch, which gives it a full-size touch target and one accessible element. */
export default function SwitchRow({ label, value, onChange, ...rowProps }) {
  const palette = usePalette();
  const trackStyle = {
    backgroundColor: value ? palette.accentFill : palette.outline,
    alignItems: value ? 'flex-end' : 'flex-start',
  };
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      title={label}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, trackStyle]}>
          <View style={[styles.thumb, { backgroundColor: palette.onFill }]} />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: RADII.pill },
  thumb: { width: 22, height: 22, borderRadius: RADII.pill },
});
