import { layOutBars } from '@porchlight/common/calendar';
import { DAY_MS } from '@porchlight/common/limits';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/vanilla/shallow';
import PressableArea from '../../components/PressableArea.js';
import Typography from '../../components/Typography.js';
import { usePalette } from '../../hooks/useAppearance.js';
import { formatDate } from '../../i18n/formatDates.js';
import { getEventColors } from './assignees.js';
import ColorStripe from './ColorStripe.js';
import DayNumber, { DAY_NUMBER_HEIGHT } from './DayNumber.js';
import EventBars, { BAR_LANE_HEIGHT } from './EventBars.js';

const MAX_DOT_COUNT = 3;
const OVERFLOW_MARK = '+';
const DOT_ROW_HEIGHT = 12;
const CELL_TOP_PADDING = 2;
const BARS_TOP = CELL_TOP_PADDING + DAY_NUMBER_HEIGHT + DOT_ROW_HEIGHT;
const BAR_OPTIONS = {
  maxLaneCount: 3,
  isBar: ({ startDate, endDate, startMs, endMs }) => startDate !== endDate && endMs - startMs >= DAY_MS,
};

// A repeating event often has the same cell and index in the next month, so paging renders few dots again.
const EventDot = memo(function EventDot({ event, members }) {
  const colors = getEventColors(event, members, usePalette());
  return <ColorStripe colors={colors} style={[styles.dot, colors.length > 1 && styles.wideDot]} />;
});

const OverflowMark = memo(function OverflowMark() {
  return (
    <Typography variant="badge" tone="muted" maxScale={1} style={styles.overflowMark}>
      {OVERFLOW_MARK}
    </Typography>
  );
});

function EventDots({ occurrences, members }) {
  return (
    <View style={styles.dots}>
      {occurrences.slice(0, MAX_DOT_COUNT).map(({ event }, index) => (
        <EventDot key={index} event={event} members={members} />
      ))}
      {occurrences.length > MAX_DOT_COUNT && <OverflowMark />}
    </View>
  );
}

/** `month` is `YYYY-MM`. selectedDate is null unless it is in this week, so that other rows do not render again. */
function MonthWeekRow({ days, month, today, selectedDate, members, onSelectDate }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { bars, laneCount, shownKeys } = layOutBars(days, BAR_OPTIONS);
  return (
    <View style={[styles.row, { height: BARS_TOP + laneCount * BAR_LANE_HEIGHT + 2, borderColor: palette.divider }]}>
      {days.map(({ date, occurrences }, index) => (
        <PressableArea
          key={index}
          role="radio"
          aria-checked={date === selectedDate}
          aria-label={t('calendar.dayWithEvents', { date: formatDate(date, 'long'), count: occurrences.length })}
          onPress={() => onSelectDate(date)}
          style={styles.cell}
        >
          <DayNumber
            date={date}
            isToday={date === today}
            isSelected={date === selectedDate}
            isMuted={!date.startsWith(month)}
          />
          <EventDots
            occurrences={bars.length > 0 ? occurrences.filter(({ key }) => !shownKeys.has(key)) : occurrences}
            members={members}
          />
        </PressableArea>
      ))}
      <EventBars bars={bars} days={days} members={members} top={BARS_TOP} />
    </View>
  );
}

/** An edit makes every day a new object, but the occurrences of other events keep their identity. */
function hasEqualProps({ days, ...props }, { days: nextDays, ...nextProps }) {
  const isUnchanged = ({ date, occurrences }, index) =>
    date === nextDays[index].date && shallow(occurrences, nextDays[index].occurrences);
  return shallow(props, nextProps) && days.every(isUnchanged);
}

export default memo(MonthWeekRow, hasEqualProps);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderBottomWidth: StyleSheet.hairlineWidth },
  cell: { flex: 1, alignItems: 'center', paddingTop: CELL_TOP_PADDING },
  dots: { height: DOT_ROW_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: 2 },
  dot: { width: 6, height: 6, borderRadius: 3, flexDirection: 'row' },
  overflowMark: { lineHeight: DOT_ROW_HEIGHT, fontWeight: '500' },
  wideDot: { width: 10 },
});
