import { layOutBars } from '@porchlight/common/calendar';
import { DAY_MS } from '@porchlight/common/limits';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import PressableArea from '../../components/PressableArea.js';
import Typography from '../../components/Typography.js';
import { formatDate } from '../../i18n/formatDates.js';
import DayNumber, { DAY_NUMBER_HEIGHT } from './DayNumber.js';
import { formatOverflowCount } from './describeEvents.js';
import EventBars, { BAR_LANE_HEIGHT } from './EventBars.js';

const WEEKDAY_HEIGHT = 18;
const BARS_TOP = WEEKDAY_HEIGHT + DAY_NUMBER_HEIGHT + 4;

/** Whether the week shows an occurrence as a bar in its header rather than on the hour grid. */
export function isHeaderOccurrence({ allDay, startMs, endMs }) {
  return allDay || endMs - startMs >= DAY_MS;
}

export default function WeekHeader({ days, today, members, onOpenDay }) {
  const { t } = useTranslation();
  const { bars, laneCount, shownKeys } = layOutBars(days, { isBar: isHeaderOccurrence, maxLaneCount: 3 });
  return (
    <View style={styles.row}>
      {days.map(({ date, occurrences }, index) => {
        const hiddenCount = occurrences.filter(
          (occurrence) => isHeaderOccurrence(occurrence) && !shownKeys.has(occurrence.key),
        ).length;
        return (
          <PressableArea
            key={index}
            aria-label={t('calendar.dayWithEvents', { date: formatDate(date, 'long'), count: occurrences.length })}
            onPress={() => onOpenDay(date)}
            style={styles.cell}
          >
            <Typography
              variant="label"
              tone={date === today ? 'accent' : 'muted'}
              maxScale={1.15}
              style={styles.weekday}
            >
              {formatDate(date, 'shortWeekday')}
            </Typography>
            <DayNumber date={date} isSelected={date === today} />
            <View style={{ height: laneCount * BAR_LANE_HEIGHT + 6 }} />
            {hiddenCount > 0 && (
              <Typography variant="badge" tone="muted">
                {formatOverflowCount(hiddenCount)}
              </Typography>
            )}
          </PressableArea>
        );
      })}
      <EventBars bars={bars} days={days} members={members} top={BARS_TOP} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  cell: { flex: 1, alignItems: 'center' },
  weekday: { height: WEEKDAY_HEIGHT },
});
