import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../components/IconButton.js';
import Typography from '../../components/Typography.js';
import { formatDate } from '../../i18n/formatDates.js';
import { SPACING } from '../../theme/index.js';

const WEEK_NAME_KEYS = { '-1': 'meals.lastWeek', 0: 'meals.thisWeek', 1: 'meals.nextWeek' };

export default function WeekNavigator({ days, today, weekOffset, onChange }) {
  const { t } = useTranslation();
  const endDate = days.at(-1).date;
  const dateRange = t('meals.dateRange', {
    startDate: formatDate(days[0].date, 'dayAndMonth'),
    endDate: formatDate(endDate, endDate.slice(0, 4) === today.slice(0, 4) ? 'dayAndMonth' : 'shortWithYear'),
  });
  const weekNameKey = WEEK_NAME_KEYS[weekOffset];

  return (
    <View style={styles.row}>
      <View style={styles.titleColumn}>
        <Typography role="heading" aria-level={2} aria-live="polite" variant="heading" maxScale={1.15}>
          {weekNameKey ? t(weekNameKey) : dateRange}
        </Typography>
        {weekNameKey && (
          <Typography variant="metadata" tone="muted">
            {dateRange}
          </Typography>
        )}
      </View>
      {weekOffset !== 0 && (
        <IconButton iconName="today-outline" tone="accent" label={t('meals.thisWeek')} onPress={() => onChange(0)} />
      )}
      <IconButton iconName="chevron-back" label={t('meals.previousWeek')} onPress={() => onChange(weekOffset - 1)} />
      <IconButton iconName="chevron-forward" label={t('meals.nextWeek')} onPress={() => onChange(weekOffset + 1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
  },
  titleColumn: { flex: 1 },
});
