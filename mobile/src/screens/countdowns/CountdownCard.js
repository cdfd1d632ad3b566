import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ActionGradient from '../../components/ActionGradient.js';
import Card from '../../components/Card.js';
import Icon from '../../components/Icon.js';
import Typography from '../../components/Typography.js';
import { usePalette, useTextScale } from '../../hooks/useAppearance.js';
import { formatDate } from '../../i18n/formatDates.js';
import { RADII, SPACING } from '../../theme/index.js';

function DayCountTile({ dayCount, isNearest }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const count = Math.abs(dayCount);
  const isPast = dayCount < 0;
  const restingColors = isPast ? { tone: 'muted', fill: 'recessed' } : { tone: 'text', fill: 'accentTint' };
  const { tone, fill } = isNearest ? { tone: 'onFill', fill: 'accentFill' } : restingColors;
  const unit = isPast ? t('countdowns.daysAgo', { count }) : t('countdowns.daysToGo', { count });
  return (
    <View style={[styles.tile, { backgroundColor: palette[fill] }]}>
      {isNearest && <ActionGradient style={StyleSheet.absoluteFill} />}
      {count === 0 ? (
        <Icon name="sparkles" size={28} tone={tone} />
      ) : (
        <Typography variant="figure" tone={tone} maxScale={1.3}>
          {count}
        </Typography>
      )}
      <Typography variant="metadata" tone={tone} maxScale={1.3}>
        {count === 0 ? t('date.today') : unit}
      </Typography>
    </View>
  );
}

export default function CountdownCard({ countdown: { title, targetDate }, dayCount, isNearest, onPress }) {
  const { t } = useTranslation();
  const showsChevron = useTextScale() <= 1 && Boolean(onPress);
  return (
    <Card onPress={onPress} style={styles.card}>
      <DayCountTile dayCount={dayCount} isNearest={isNearest} />
      <View style={styles.textColumn}>
        <Typography variant="cardTitle">{title}</Typography>
        <Typography variant="secondary" tone="muted">
          {t('countdowns.date', {
            weekday: formatDate(targetDate, 'weekday'),
            date: formatDate(targetDate, 'shortWithYear'),
          })}
        </Typography>
      </View>
      {showsChevron && <Icon name="chevron-forward" size={18} tone="muted" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.md, paddingLeft: SPACING.md },
  tile: {
    minWidth: 76,
    minHeight: 68,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.sm,
    borderRadius: RADII.md,
    overflow: 'hidden',
  },
  textColumn: { flex: 1, gap: 2 },
});
