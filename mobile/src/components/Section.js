import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/index.js';
import Typography from './Typography.js';

export default function Section({ title, action, children }) {
  const heading = (
    <Typography
      role="heading"
      aria-level={2}
      variant="label"
      tone="muted"
      style={[styles.title, action && styles.titleWithAction]}
    >
      {title}
    </Typography>
  );
  return (
    <View style={styles.section}>
      {action ? (
        <View style={styles.header}>
          {heading}
          {action}
        </View>
      ) : (
        heading
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { paddingLeft: SPACING.xs },
  titleWithAction: { flex: 1 },
});
