import { getMinuteOfDay, layOutDayColumn } from '@porchlight/common/calendar';
import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import PressableArea from '../../components/PressableArea.js';
import Typography from '../../components/Typography.js';
import { usePalette } from '../../hooks/useAppearance.js';
import { useCurrentMinute } from '../../hooks/useClock.js';
import { formatDate } from '../../i18n/formatDates.js';
import { SIZES } from '../../theme/index.js';
import { describeOccurrenceTime, formatOverflowCount } from './describeEvents.js';
import EventBlock, { BLOCK_LINE_HEIGHT } from './EventBlock.js';
import { useOpenOccurrence } from './useOpenOccurrence.js';
import { isHeaderOccurrence } from './WeekHeader.js';

// One minute is one point high.
export const HOUR_HEIGHT = 60;
const LAYOUT_OPTIONS = { minimumBlockMinutes: 15, minimumGroupMinutes: SIZES.touchTarget };
const MAX_DESCRIBED_BLOCK_COUNT = 10;
const MIN_WRAPPED_TEXT_WIDTH = 38;
const MIN_LANE_WIDTH = 15;
const BLOCK_GAP = 1;

const isDrawn = ({ laneIndex, laneCount }) => laneIndex < laneCount;

export function formatHour(hour) {
  return `${String(hour).padStart(2, '0')}:00`;
}

function CurrentTimeLine({ date, timeZone }) {
  const palette = usePalette();
  const top = getMinuteOfDay(useCurrentMinute(), date, timeZone);
  return (
    <View style={[styles.timeLine, { top, backgroundColor: palette.error }]}>
      <View style={[styles.timeDot, { backgroundColor: palette.error }]} />
    </View>
  );
}

const TimedBlock = memo(function TimedBlock({ event, members, top, left, width, height }) {
  return (
    <EventBlock
      event={event}
      members={members}
      lineCount={Math.max(1, Math.floor(height / BLOCK_LINE_HEIGHT))}
      width={width}
      verticalLength={width < Math.min(MIN_WRAPPED_TEXT_WIDTH, height) ? height : undefined}
      style={{ top, left, width, height }}
    />
  );
});

/** It is drawn at the end of its first event, where it covers the least of the titles. */
function OverflowCount({ blocks, groupTop }) {
  const palette = usePalette();
  const frame = { top: blocks[0].to - groupTop - BLOCK_LINE_HEIGHT, backgroundColor: palette.card };
  return (
    <Typography variant="badge" maxScale={1} style={[styles.overflowCount, frame]}>
      {formatOverflowCount(blocks.length)}
    </Typography>
  );
}

function FreeTimeButton({ date, onAddEvent }) {
  const { t } = useTranslation();
  const pressedTimeRef = useRef();

  function handlePressIn({ nativeEvent: { locationY } }) {
    // A keyboard or a screen reader presses without a location.
    pressedTimeRef.current = locationY ? formatHour(Math.min(23, Math.floor(locationY / HOUR_HEIGHT))) : undefined;
  }

  return (
    <PressableArea
      aria-label={t('calendar.addEventOn', { date: formatDate(date, 'long') })}
      onPressIn={handlePressIn}
      onPress={() => onAddEvent({ date, time: pressedTimeRef.current })}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** Events that are too close together for a thumb share one button, which opens the day's list. */
export default function WeekDayColumn({ day, width, isToday, timeZone, members, onOpenDay, onAddEvent }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const openOccurrence = useOpenOccurrence();
  const { date } = day;
  const occurrences = day.occurrences.filter((occurrence) => !isHeaderOccurrence(occurrence));
  const groups = layOutDayColumn(
    { date, occurrences },
    {
      ...LAYOUT_OPTIONS,
      timeZone,
      maxLaneCount: Math.floor(width / MIN_LANE_WIDTH),
      crowdedLaneCount: Math.max(1, Math.floor(width / MIN_WRAPPED_TEXT_WIDTH)),
    },
  );

  function describeGroup(blocks) {
    const drawnBlocks = blocks.filter(isDrawn);
    if (drawnBlocks.length > MAX_DESCRIBED_BLOCK_COUNT)
      return t('calendar.dayWithEvents', { date: formatDate(date, 'long'), count: blocks.length });
    const events = drawnBlocks
      .map(({ occurrence }) => `${occurrence.title}, ${describeOccurrenceTime(occurrence, timeZone)}`)
      .join('; ');
    const count = blocks.length - drawnBlocks.length;
    return count > 0 ? `${events}; ${formatOverflowCount(count)}` : events;
  }

  function renderBlock({ occurrence, from, to, laneIndex, laneCount }, index, groupTop) {
    const laneWidth = (width - StyleSheet.hairlineWidth) / laneCount;
    return (
      <TimedBlock
        key={index}
        event={occurrence.event}
        members={members}
        top={from - groupTop}
        left={laneIndex * laneWidth}
        width={laneWidth - BLOCK_GAP}
        height={to - from - BLOCK_GAP}
      />
    );
  }

  return (
    <View style={[styles.column, { borderColor: palette.divider }]}>
      {onAddEvent && <FreeTimeButton date={date} onAddEvent={onAddEvent} />}
      {groups.map(({ from, to, blocks, overflows }, groupIndex) => (
        <PressableArea
          key={groupIndex}
          aria-label={describeGroup(blocks)}
          onPress={() => (blocks.length === 1 ? openOccurrence(blocks[0].occurrence) : onOpenDay(date))}
          style={[styles.group, { top: from, height: to - from }]}
        >
          {blocks.filter(isDrawn).map((block, index) => renderBlock(block, index, from))}
          {overflows.map((overflow, index) => (
            <OverflowCount key={index} blocks={overflow.blocks} groupTop={from} />
          ))}
        </PressableArea>
      ))}
      {isToday && <CurrentTimeLine date={date} timeZone={timeZone} />}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, borderLeftWidth: StyleSheet.hairlineWidth },
  group: { position: 'absolute', left: 0, right: 0 },
  overflowCount: { position: 'absolute', right: 1, paddingHorizontal: 3, borderRadius: 4 },
  timeLine: { position: 'absolute', left: 0, right: 0, height: 2, pointerEvents: 'none' },
  timeDot: { width: 8, height: 8, marginTop: -3, marginLeft: -4, borderRadius: 4 },
});
