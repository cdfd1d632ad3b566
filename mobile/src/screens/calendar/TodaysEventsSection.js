import { addDaysToDate } from '@porchlight/common/time';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow.js';
import RowGroup from '../../components/RowGroup.js';
import Section from '../../components/Section.js';
import { useDeviceTimeZone, useToday } from '../../hooks/useClock.js';
import { useOpenRoute } from '../../hooks/useOpenRoute.js';
import { formatRelativeDate } from '../../i18n/formatDates.js';
import ExpandableRowGroup from './ExpandableRowGroup.js';
import OccurrenceRow from './OccurrenceRow.js';
import { useCalendarDays } from './useCalendarDays.js';
import { useOpenOccurrence } from './useOpenOccurrence.js';
import { usePrecomputedMonth } from './usePrecomputedMonth.js';

const LOOKAHEAD_DAYS = 8;
const INITIAL_ROW_COUNT = 6;
const EMPTY_TITLE_KEYS = {
  ready: 'calendar.emptyToday',
  loading: 'state.loading',
  offline: 'sync.notDownloaded',
  failed: 'state.loadFailed',
};

/** Names the next event of the coming week, if there is one. */
function EmptyDayRow({ today }) {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const { days, loadState } = useCalendarDays({ startDate: today, endDate: addDaysToDate(today, LOOKAHEAD_DAYS) });
  const nextDay = days.find(({ occurrences }) => occurrences.length > 0);
  return (
    <ListRow
      iconName="sunny"
      iconTone="warning"
      title={t(EMPTY_TITLE_KEYS[loadState])}
      subtitle={
        nextDay &&
        t('calendar.nextEvent', { title: nextDay.occurrences[0].title, date: formatRelativeDate(nextDay.date, today) })
      }
      hasChevron
      onPress={() => openRoute('Calendar', { date: nextDay?.date })}
    />
  );
}

export default function TodaysEventsSection() {
  const { t } = useTranslation();
  const openOccurrence = useOpenOccurrence();
  const today = useToday(useDeviceTimeZone());
  const { days, members, timeZone } = useCalendarDays({ startDate: today, endDate: addDaysToDate(today, 1) });
  usePrecomputedMonth(today);
  const [{ occurrences }] = days;
  const rowProps = { date: today, timeZone, members, onPress: openOccurrence };

  return (
    <Section title={t('calendar.todaysEvents')}>
      {occurrences.length > 0 ? (
        <ExpandableRowGroup
          aria-label={t('calendar.todaysEvents')}
          items={occurrences}
          initialCount={INITIAL_ROW_COUNT}
          renderItem={(occurrence) => <OccurrenceRow key={occurrence.key} occurrence={occurrence} {...rowProps} />}
        />
      ) : (
        <RowGroup>
          <EmptyDayRow today={today} />
        </RowGroup>
      )}
    </Section>
  );
}
