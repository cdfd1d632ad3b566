import { addDaysToDate } from '@porchlight/common/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Icon from '../../components/Icon.js';
import Typography from '../../components/Typography.js';
import { formatDate } from '../../i18n/formatDates.js';

const DAY_OFFSETS = [-6, -5, -4, -3, -2, -1, 0];
const OUTCOME_ICONS = {
  complete: { name: 'checkmark-circle', tone: 'success' },
  missed: { name: 'close-circle-outline', tone: 'error' },
  open: { name: 'ellipse-outline', tone: 'accent' },
  unscheduled: { name: 'remove', tone: 'outline' },
};

function getOutcome({ history, todayRecord }, date) {
  const record = [...history.days, todayRecord].find((dayRecord) => dayRecord?.date === date);
  if (record?.isComplete) return 'complete';
  if (record === todayRecord) return 'open';
  return record?.isRequired ? 'missed' : 'unscheduled';
}

/** The last seven days of a projected routine. */
export default function RoutineWeek({ routine, today }) {
  const { t } = useTranslation();
  const days = DAY_OFFSETS.map((offset) => addDaysToDate(today, offset)).map((date) => ({
    date,
    outcome: getOutcome(routine, date),
  }));
  const description = days
    .map(({ date, outcome }) => t(`routines.outcome.${outcome}`, { weekday: formatDate(date, 'weekday') }))
    .join(', ');
  return (
    <View accessible role="img" aria-label={description} style={styles.week}>
      {days.map(({ date, outcome }) => (
        <View key={date} style={styles.day}>
          <Typography variant="metadata" tone={date === today ? 'text' : 'muted'} maxScale={1.15}>
            {formatDate(date, 'shortWeekday')}
          </Typography>
          <Icon size={22} {...OUTCOME_ICONS[outcome]} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ week: { flexDirection: 'row' }, day: { flex: 1, alignItems: 'center', gap: 2 } });
