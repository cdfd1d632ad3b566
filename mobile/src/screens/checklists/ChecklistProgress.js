import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ProgressBar from '../../components/ProgressBar.js';
import Typography from '../../components/Typography.js';
import { SPACING } from '../../theme/index.js';

export default function ChecklistProgress({ checkedCount = 0, itemCount = 0, style }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.progress, style]}>
      <Typography variant="secondary" tone="muted">
        {itemCount > 0 ? t('checklists.progress', { checkedCount, itemCount }) : t('checklists.noItems')}
      </Typography>
      <ProgressBar value={checkedCount} maxValue={itemCount} tone={checkedCount === itemCount ? 'success' : 'accent'} />
    </View>
  );
}

const styles = StyleSheet.create({ progress: { gap: SPACING.sm } });
