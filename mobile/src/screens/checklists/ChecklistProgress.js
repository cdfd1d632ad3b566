import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Typography from '../../components/Typography.js';
import { usePalette } from '../../hooks/useAppearance.js';
import { RADII, SPACING } from '../../theme/index.js';

export default function ChecklistProgress({ checkedCount = 0, itemCount = 0, style }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const ratio = checkedCount / Math.max(1, itemCount);
  const fillStyle = { width: `${ratio * 100}%`, backgroundColor: ratio === 1 ? palette.success : palette.accent };
  return (
    <View style={[styles.progress, style]}>
      <Typography variant="secondary" tone="muted">
        {itemCount > 0 ? t('checklists.progress', { checkedCount, itemCount }) : t('checklists.noItems')}
      </Typography>
      <View aria-hidden style={[styles.bar, { backgroundColor: palette.border }]}>
        <View style={[styles.bar, fillStyle]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ progress: { gap: SPACING.sm }, bar: { height: 6, borderRadius: RADII.pill } });
