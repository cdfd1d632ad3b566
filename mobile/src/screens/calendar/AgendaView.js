import { addMonthsToDate } from '@porchlight/common/calendar';
import { addDaysToDate } from '@porchlight/common/time';
import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button.js';
import Divider from '../../components/Divider.js';
import EmptyState from '../../components/EmptyState.js';
import Typography from '../../components/Typography.js';
import { useContentPadding } from '../../hooks/useContentPadding.js';
import { formatDate } from '../../i18n/formatDates.js';
import { SPACING } from '../../theme/index.js';
import DayHeading from './DayHeading.js';
import OccurrenceRow from './OccurrenceRow.js';
import SwipeArea from './SwipeArea.js';
import { useCalendarDays } from './useCalendarDays.js';
import { useOpenOccurrence } from './useOpenOccurrence.js';

const MONTHS_PER_PAGE = 3;
const FIRST_FRAME_DAY_COUNT = 14;

function listDayItems({ date, occurrences }) {
  const items = occurrences.map((occurrence) => ({ key: `${date}/${occurrence.key}`, date, occurrence }));
  return items.length > 0 ? [{ key: date, date }, ...items] : [];
}

function AgendaList({ startDate, memberId }) {
  const { t } = useTranslation();
  const contentPadding = useContentPadding();
  const openOccurrence = useOpenOccurrence();
  const [monthCount, setMonthCount] = useState(MONTHS_PER_PAGE);
  const isFirstFrame = useDeferredValue(false, true);
  const endDate = isFirstFrame
    ? addDaysToDate(startDate, FIRST_FRAME_DAY_COUNT)
    : addMonthsToDate(startDate, monthCount);
  const { days, members, timeZone, today } = useCalendarDays({ startDate, endDate }, memberId);
  const items = useMemo(() => days.flatMap(listDayItems), [days]);

  function renderItem({ item: { date, occurrence } }) {
    if (occurrence)
      return (
        <OccurrenceRow
          occurrence={occurrence}
          date={date}
          timeZone={timeZone}
          members={members}
          onPress={openOccurrence}
        />
      );
    return (
      <View style={styles.heading}>
        <Divider />
        <DayHeading date={date} today={today} />
      </View>
    );
  }

  if (isFirstFrame && items.length === 0) return null;
  return (
    <FlashList
      data={items}
      keyExtractor={({ key }) => key}
      getItemType={({ occurrence }) => (occurrence ? 'occurrence' : 'heading')}
      renderItem={renderItem}
      ListEmptyComponent={
        <EmptyState
          iconName="calendar-outline"
          title={t('calendar.emptyAgendaTitle')}
          message={t('calendar.emptyAgendaMessage')}
        />
      }
      ListFooterComponent={
        !isFirstFrame && (
          <View style={styles.footer}>
            <Typography variant="secondary" tone="muted" align="center">
              {t('calendar.agendaEnd', { date: formatDate(days.at(-1).date, 'shortWithYear') })}
            </Typography>
            <Button
              variant="text"
              label={t('calendar.showLater')}
              onPress={() => setMonthCount(monthCount + MONTHS_PER_PAGE)}
            />
          </View>
        )
      }
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ ...contentPadding, paddingTop: 0 }}
    />
  );
}

export default function AgendaView({ selectedDate, memberId, onStep }) {
  return (
    <SwipeArea onSwipe={onStep} style={styles.container}>
      <AgendaList key={selectedDate} startDate={selectedDate} memberId={memberId} />
    </SwipeArea>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  heading: { paddingTop: SPACING.xs },
  footer: { paddingTop: SPACING.lg },
});
