import { StyleSheet, View } from 'react-native';
import { usePalette } from '../hooks/useAppearance.js';
import { applyOpacity, RADII, SPACING } from '../theme/index.js';
import Icon from './Icon.js';
import Typography from './Typography.js';

export const TONE_ICON_NAMES = {
  error: 'alert-circle',
  warning: 'warning',
  information: 'information-circle',
  success: 'checkmark-circle',
};

/** An inline message. An error is announced when it appears. */
export default function Notice({ message, tone = 'information', children }) {
  const palette = usePalette();
  const colors = { backgroundColor: applyOpacity(palette[tone], 0.1), borderColor: applyOpacity(palette[tone], 0.3) };
  return (
    <View style={[styles.notice, colors]}>
      <Icon name={TONE_ICON_NAMES[tone]} size={18} tone={tone} />
      <View style={styles.content}>
        <Typography role={tone === 'error' ? 'alert' : undefined} variant="secondary">
          {message}
        </Typography>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: SPACING.sm, padding: SPACING.md, borderRadius: RADII.sm, borderWidth: 1 },
  content: { flex: 1, gap: SPACING.sm },
});
