import { StyleSheet, View } from 'react-native';
import Button from './Button.js';
import { SPACING } from '../theme/index.js';

/** Buttons that share a line, and wrap when their labels need it. Each action is `{ label, iconName, onPress }`. */
export default function SecondaryActions({ actions }) {
  if (actions.length === 0) return null;
  return (
    <View style={styles.row}>
      {actions.map(({ label, iconName, onPress }) => (
        <Button
          key={label}
          variant="secondary"
          label={label}
          iconName={iconName}
          onPress={onPress}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: SPACING.md },
});
