import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Card from '../../components/Card.js';
import IconSquare from '../../components/IconSquare.js';
import Typography from '../../components/Typography.js';
import { usePalette } from '../../hooks/useAppearance.js';
import { RADII, SPACING } from '../../theme/index.js';

const ICON_SIZE = 64;
const ICONS_BY_PHASE = {
  idle: { iconName: 'scan', tone: 'accent' },
  empty: { iconName: 'search', tone: 'warning' },
  failed: { iconName: 'alert-circle-outline', tone: 'error' },
};

export default function ScanStatusCard({ phase, errorMessage, children }) {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <Card aria-live="polite" style={styles.card}>
      {phase === 'reading' ? (
        <ActivityIndicator aria-hidden size="large" color={palette.accent} style={styles.indicator} />
      ) : (
        <IconSquare {...ICONS_BY_PHASE[phase]} size={ICON_SIZE} isRound />
      )}
      <Typography role="heading" aria-level={2} variant="heading" align="center">
        {t(`flyer.${phase}.title`)}
      </Typography>
      <Typography variant="secondary" tone="muted" align="center">
        {errorMessage ?? t(`flyer.${phase}.message`)}
      </Typography>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', padding: SPACING.xl, borderRadius: RADII.xl },
  indicator: { height: ICON_SIZE },
});
