import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ActionGradient from '../../../components/ActionGradient.js';
import Icon from '../../../components/Icon.js';
import Typography from '../../../components/Typography.js';
import { usePalette } from '../../../hooks/useAppearance.js';
import { applyOpacity, RADII, SPACING } from '../../../theme/index.js';

function Score({ iconName, value, unit }) {
  const palette = usePalette();
  return (
    <View
      accessible
      role="img"
      aria-label={`${value} ${unit}`}
      style={[styles.score, { backgroundColor: applyOpacity(palette.backdrop, 0.2) }]}
    >
      <View style={styles.figure}>
        <Icon name={iconName} size={28} tone="lampGlow" />
        <Typography variant="hero" tone="onFill" maxScale={1}>
          {value}
        </Typography>
      </View>
      <Typography variant="chip" tone="onFill" align="center">
        {unit}
      </Typography>
    </View>
  );
}

/** `streak` is null for a child without routines. */
export default function ScoreCard({ name, points, streak, children }) {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <ActionGradient style={[styles.card, { backgroundColor: palette.accentFill, boxShadow: palette.mediumShadow }]}>
      <Typography variant="sheetTitle" tone="onFill" numberOfLines={2}>
        {t('childHome.greeting', { name })}
      </Typography>
      <View style={styles.scores}>
        <Score iconName="star" value={points} unit={t('childHome.pointUnit', { count: points })} />
        {streak !== null && (
          <Score iconName="flame" value={streak} unit={t('childHome.streakUnit', { count: streak })} />
        )}
      </View>
      {children}
    </ActionGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADII.xl },
  scores: { flexDirection: 'row', gap: SPACING.md },
  score: { flex: 1, alignItems: 'center', padding: SPACING.sm, paddingTop: SPACING.xs, borderRadius: RADII.lg },
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center', columnGap: 6 },
});
