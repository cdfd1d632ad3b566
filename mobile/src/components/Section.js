import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/index.js';
import Typography from './Typography.js';

export default function Section({ title, action, children }) {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Typography role="heading" aria-level={2} variant="label" tone="muted" style={styles.title}>
          {title}
        </Typography>
        {action}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.xs },
  title: { flex: 1 },
});
