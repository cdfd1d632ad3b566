import { addMonthsToDate } from '@porchlight/common/calendar';
import { addDaysToDate } from '@porchlight/common/time';
import { useLayoutEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button.js';
import Divider from '../../components/Divider.js';
import EmptyState from '../../components/EmptyState.js';
import ScreenList from '../../components/layout/ScreenList.js';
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
const OCCURRENCES_PER_BATCH = 40;

function listDayItems({ date, occurrences }) {
  const items = occurrences.map((occurrence) => ({ key: `${date}/${occurrence.key}`, date, occurrence }));
  return items.length > 0 ? [{ key: date, date }, ...items] : [];
}

const createExtent = (startDate) => ({
  startDate,
  monthCount: MONTHS_PER_PAGE,
  minOccurrenceCount: OCCURRENCES_PER_BATCH,
});

/** Days are expanded as the list nears its end, up to monthCount months from selectedDate. */
export default function AgendaView({ selectedDate, memberId, onStep }) {
  const { t } = useTranslation();
  const contentPadding = useContentPadding();
  const openOccurrence = useOpenOccurrence();
  const listRef = useRef(null);
  const [lastExtent, setExtent] = useState(null);
  const extent = lastExtent?.startDate === selectedDate ? lastExtent : createExtent(selectedDate);
  const endDate = addMonthsToDate(selectedDate, extent.monthCount);
  const { days, members, timeZone, today } = useCalendarDays({ ...extent, endDate }, memberId);
  const items = useMemo(() => days.flatMap(listDayItems), [days]);
  const lastDate = days.at(-1).date;
  const isComplete = addDaysToDate(lastDate, 1) === endDate;

  useLayoutEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [selectedDate]);

  function extendList(addedMonthCount) {
    setExtent({
      startDate: selectedDate,
      monthCount: extent.monthCount + addedMonthCount,
      minOccurrenceCount: items.length + OCCURRENCES_PER_BATCH,
    });
  }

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

  const emptyState = (
    <EmptyState
      iconName="calendar-outline"
      title={t('calendar.emptyAgendaTitle')}
      message={t('calendar.emptyAgendaMessage')}
    />
  );
  const footer = (
    <View style={styles.footer}>
      <Typography variant="secondary" tone="muted" align="center">
        {t('calendar.agendaEnd', { date: formatDate(lastDate, 'shortWithYear') })}
      </Typography>
      <Button variant="text" label={t('calendar.showLater')} onPress={() => extendList(MONTHS_PER_PAGE)} />
    </View>
  );

  return (
    <SwipeArea onSwipe={onStep} style={styles.container}>
      <ScreenList
        ref={listRef}
        data={items}
        keyExtractor={({ key }) => key}
        getItemType={({ occurrence }) => (occurrence ? 'occurrence' : 'heading')}
        renderItem={renderItem}
        ListEmptyComponent={emptyState}
        ListFooterComponent={isComplete ? footer : null}
        onEndReached={isComplete ? null : () => extendList(0)}
        onEndReachedThreshold={1.5}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ ...contentPadding, paddingTop: 0 }}
      />
    </SwipeArea>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  heading: { paddingTop: SPACING.xs },
  footer: { paddingTop: SPACING.lg },
});
