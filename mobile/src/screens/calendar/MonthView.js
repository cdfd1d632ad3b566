import { getMonthGridRange } from '@porchlight/common/calendar';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button.js';
import ScreenScrollView from '../../components/layout/ScreenScrollView.js';
import ListRow from '../../components/ListRow.js';
import RowGroup from '../../components/RowGroup.js';
import Typography from '../../components/Typography.js';
import { formatDate } from '../../i18n/formatDates.js';
import { getDeviceSettings } from '../../i18n/index.js';
import { SPACING } from '../../theme/index.js';
import DayHeading from './DayHeading.js';
import ExpandableRowGroup from './ExpandableRowGroup.js';
import MonthWeekRow from './MonthWeekRow.js';
import OccurrenceRow from './OccurrenceRow.js';
import SwipeArea from './SwipeArea.js';
import { useCalendarDays } from './useCalendarDays.js';
import { useOpenOccurrence } from './useOpenOccurrence.js';

const INITIAL_ROW_COUNT = 10;

export default function MonthView({ selectedDate, memberId, onSelectDate, onStep, onAddEvent }) {
  const { t } = useTranslation();
  const openOccurrence = useOpenOccurrence();
  const range = getMonthGridRange(selectedDate, getDeviceSettings().firstWeekdayIndex);
  const { days, members, timeZone, today } = useCalendarDays(range, memberId);
  const weeks = useMemo(
    () => Array.from({ length: days.length / 7 }, (_, index) => days.slice(index * 7, index * 7 + 7)),
    [days],
  );
  const isSelected = ({ date }) => date === selectedDate;

  // Rows and cells are keyed by position, so that paging updates their views instead of replacing them.
  const grid = (
    <SwipeArea onSwipe={onStep}>
      <View aria-hidden style={styles.weekdays}>
        {weeks[0].map(({ date }, index) => (
          <Typography key={index} variant="label" tone="muted" align="center" maxScale={1.15} style={styles.weekday}>
            {formatDate(date, 'shortWeekday')}
          </Typography>
        ))}
      </View>
      <View role="radiogroup" aria-label={formatDate(selectedDate, 'monthAndYear')}>
        {weeks.map((week, index) => (
          <MonthWeekRow
            key={index}
            days={week}
            month={selectedDate.slice(0, 7)}
            today={today}
            selectedDate={week.some(isSelected) ? selectedDate : null}
            members={members}
            onSelectDate={onSelectDate}
          />
        ))}
      </View>
    </SwipeArea>
  );
  const addButton = onAddEvent && (
    <Button
      variant="text"
      isCompact
      iconName="add"
      label={t('action.add')}
      aria-label={t('calendar.addEventOn', { date: formatDate(selectedDate, 'long') })}
      onPress={() => onAddEvent({ date: selectedDate })}
    />
  );

  const { occurrences } = days.find(isSelected);
  const rowProps = { date: selectedDate, timeZone, members, onPress: openOccurrence };

  return (
    <ScreenScrollView gap={0} contentContainerStyle={styles.content}>
      {grid}
      <View style={styles.day}>
        <DayHeading date={selectedDate} today={today} />
        {occurrences.length > 0 ? (
          <ExpandableRowGroup
            key={selectedDate}
            aria-label={formatDate(selectedDate, 'long')}
            items={occurrences}
            initialCount={INITIAL_ROW_COUNT}
            renderItem={(occurrence) => <OccurrenceRow key={occurrence.key} occurrence={occurrence} {...rowProps} />}
          />
        ) : (
          <RowGroup>
            <ListRow title={t('calendar.emptyDay')} titleTone="muted" trailing={addButton} />
          </RowGroup>
        )}
      </View>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
  weekdays: { flexDirection: 'row', paddingBottom: SPACING.sm },
  weekday: { flex: 1 },
  day: { gap: SPACING.sm },
});
