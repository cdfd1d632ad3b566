import { getMinuteOfDay, getWeekRange } from '@porchlight/common/calendar';
import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Divider from '../../components/Divider.js';
import Typography from '../../components/Typography.js';
import { usePalette } from '../../hooks/useAppearance.js';
import { useContentPadding } from '../../hooks/useContentPadding.js';
import { useOverlays } from '../../hooks/useOverlays.js';
import { formatTime } from '../../i18n/formatDates.js';
import { getDeviceSettings } from '../../i18n/index.js';
import { SIZES, SPACING } from '../../theme/index.js';
import DaySheet from './DaySheet.js';
import SwipeArea from './SwipeArea.js';
import { useCalendarDays } from './useCalendarDays.js';
import WeekDayColumn, { formatHour, HOUR_HEIGHT } from './WeekDayColumn.js';
import WeekHeader, { isHeaderOccurrence } from './WeekHeader.js';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const HOUR_LABEL_WIDTH = 40;
const DEFAULT_FIRST_HOUR = 8;

function getFirstEventHour(days, timeZone) {
  const startMinutes = days.flatMap(({ date, occurrences }) => {
    const first = occurrences.find((occurrence) => occurrence.startDate === date && !isHeaderOccurrence(occurrence));
    return first ? [getMinuteOfDay(first.startMs, date, timeZone)] : [];
  });
  return startMinutes.length > 0 ? Math.floor(Math.min(...startMinutes) / 60) : DEFAULT_FIRST_HOUR;
}

const HourLines = memo(function HourLines() {
  const palette = usePalette();
  // Subscribes to the language, on which formatTime depends.
  useTranslation();
  return HOURS.map((hour) => (
    <View key={hour} aria-hidden style={styles.hour}>
      <Typography variant="badge" tone="muted" align="right" maxScale={1} numberOfLines={1} style={styles.hourLabel}>
        {formatTime(formatHour(hour)).replace(':00 ', ' ')}
      </Typography>
      <View style={[styles.hourLine, { backgroundColor: palette.divider }]} />
    </View>
  ));
});

export default function WeekView({ selectedDate, memberId, onStep, onAddEvent }) {
  const { openSheet } = useOverlays();
  const { paddingBottom } = useContentPadding();
  const columnWidth = (Math.min(useWindowDimensions().width, SIZES.contentWidth) - HOUR_LABEL_WIDTH) / 7;
  const scrollViewRef = useRef(null);
  const hasScrolledRef = useRef(false);
  const { days, members, timeZone, today } = useCalendarDays(
    getWeekRange(selectedDate, getDeviceSettings().firstWeekdayIndex),
    memberId,
  );
  const openDay = (date) => openSheet(DaySheet, { date, memberId, onAddEvent });

  function scrollToFirstEvent() {
    if (hasScrolledRef.current) return;
    hasScrolledRef.current = true;
    scrollViewRef.current.scrollTo({ y: getFirstEventHour(days, timeZone) * HOUR_HEIGHT, animated: false });
  }

  // Columns and blocks are keyed by position, so that paging updates their views instead of replacing them.
  return (
    <SwipeArea onSwipe={onStep} style={styles.container}>
      <View style={styles.header}>
        <WeekHeader days={days} today={today} members={members} onOpenDay={openDay} />
      </View>
      <Divider />
      <ScrollView
        ref={scrollViewRef}
        tabIndex={0}
        showsVerticalScrollIndicator={false}
        onContentSizeChange={scrollToFirstEvent}
        contentContainerStyle={{ paddingTop: SPACING.md, paddingBottom }}
      >
        <View>
          <HourLines />
          <View style={styles.columns}>
            {days.map((day, index) => (
              <WeekDayColumn
                key={index}
                day={day}
                width={columnWidth}
                isToday={day.date === today}
                timeZone={timeZone}
                members={members}
                onOpenDay={openDay}
                onAddEvent={onAddEvent}
              />
            ))}
          </View>
        </View>
      </ScrollView>
    </SwipeArea>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  header: { paddingLeft: HOUR_LABEL_WIDTH },
  hour: { height: HOUR_HEIGHT, flexDirection: 'row', alignItems: 'flex-start' },
  hourLabel: { width: HOUR_LABEL_WIDTH, marginTop: -7, paddingRight: SPACING.xs, fontWeight: '500' },
  hourLine: { flex: 1, height: StyleSheet.hairlineWidth },
  columns: { position: 'absolute', top: 0, right: 0, bottom: 0, left: HOUR_LABEL_WIDTH, flexDirection: 'row' },
});
