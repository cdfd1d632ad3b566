import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/index.js';
import Button from './Button.js';
import IconSquare from './IconSquare.js';
import Typography from './Typography.js';

export default function EmptyState({ iconName, tone, title, message, actionLabel, onAction }) {
  return (
    <View style={styles.container}>
      <IconSquare iconName={iconName} tone={tone} size={80} isRound />
      <Typography role="heading" aria-level={2} variant="cardTitle" align="center">
        {title}
      </Typography>
      {Boolean(message) && (
        <Typography variant="secondary" tone="muted" align="center">
          {message}
        </Typography>
      )}
      {onAction && <Button label={actionLabel} isCompact onPress={onAction} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.xxl, paddingHorizontal: SPACING.xl },
  action: { marginTop: SPACING.xs, paddingHorizontal: SPACING.xl },
});
