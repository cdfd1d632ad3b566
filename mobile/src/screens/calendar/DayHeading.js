import { countDaysBetween } from '@porchlight/common/time';
import { StyleSheet } from 'react-native';
import Typography from '../../components/Typography.js';
import { formatDate, formatRelativeDate } from '../../i18n/formatDates.js';
import { SPACING } from '../../theme/index.js';

export default function DayHeading({ date, today }) {
  const relativeName = Math.abs(countDaysBetween(today, date)) <= 1 && formatRelativeDate(date, today);
  return (
    <Typography
      role="heading"
      aria-level={2}
      variant="label"
      tone={date === today ? 'accent' : 'muted'}
      style={styles.heading}
    >
      {[relativeName, formatDate(date, 'long')].filter(Boolean).join(' · ')}
    </Typography>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: SPACING.md } });
