import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { usePalette } from '../hooks/useAppearance.js';
import { SPACING } from '../theme/index.js';

export default function LoadingState() {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <ActivityIndicator aria-label={t('state.loading')} size="large" color={palette.accent} style={styles.indicator} />
  );
}

const styles = StyleSheet.create({ indicator: { flexGrow: 1, padding: SPACING.xxl } });
