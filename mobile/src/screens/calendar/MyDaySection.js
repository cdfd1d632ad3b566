import { getEventLinkParams } from '@porchlight/common/calendar';
import { addDaysToDate } from '@porchlight/common/time';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import FeatureSlot from '../../components/FeatureSlot.js';
import IconButton from '../../components/IconButton.js';
import ListRow from '../../components/ListRow.js';
import RowGroup from '../../components/RowGroup.js';
import Section from '../../components/Section.js';
import Typography from '../../components/Typography.js';
import { useDeviceTimeZone, useToday } from '../../hooks/useClock.js';
import { useOpenRoute } from '../../hooks/useOpenRoute.js';
import { useSyncStatus } from '../../hooks/useSession.js';
import { formatRelativeDate } from '../../i18n/formatDates.js';
import ExpandableRowGroup from './ExpandableRowGroup.js';
import OccurrenceRow from './OccurrenceRow.js';
import { useMyDay } from './useMyDay.js';

const INITIAL_ROW_COUNT = 6;

export default function MyDaySection() {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const timeZone = useDeviceTimeZone();
  const today = useToday(timeZone);
  const [dayOffset, setDayOffset] = useState(0);
  const date = addDaysToDate(today, dayOffset);
  const { entries, isComplete } = useMyDay(date, timeZone);
  const incompleteKey = useSyncStatus(({ connectionStatus }) =>
    connectionStatus === 'offline' ? 'sync.notDownloaded' : 'state.loading',
  );
  const openOccurrence = useCallback(
    (occurrence) => openRoute('Calendar', { spaceId: occurrence.event.spaceId, ...getEventLinkParams(occurrence) }),
    [openRoute],
  );

  const dayStepper = (
    <>
      <IconButton
        iconName="chevron-back"
        size={18}
        tone="muted"
        label={t('calendar.myDay.previous')}
        onPress={() => setDayOffset(dayOffset - 1)}
      />
      <Typography aria-live="polite" variant="chip">
        {formatRelativeDate(date, today)}
      </Typography>
      <IconButton
        iconName="chevron-forward"
        size={18}
        tone="muted"
        label={t('calendar.myDay.next')}
        onPress={() => setDayOffset(dayOffset + 1)}
      />
    </>
  );

  return (
    <Section title={t('calendar.myDay')} action={dayStepper}>
      {entries.length > 0 ? (
        <ExpandableRowGroup
          key={date}
          aria-label={t('calendar.myDay')}
          items={entries}
          initialCount={INITIAL_ROW_COUNT}
          renderItem={({ occurrence, space, memberships, hasClash }) => (
            <OccurrenceRow
              key={occurrence.key}
              occurrence={occurrence}
              date={date}
              timeZone={timeZone}
              members={memberships}
              spaceName={space.name}
              hasClash={hasClash}
              onPress={openOccurrence}
            />
          )}
        />
      ) : (
        <RowGroup>
          <ListRow
            iconName="sunny"
            iconTone="warning"
            title={t(isComplete ? 'calendar.myDay.empty' : incompleteKey)}
            subtitle={t('calendar.myDay.emptyHint')}
          />
        </RowGroup>
      )}
      {dayOffset === 0 && <FeatureSlot name="myDay" />}
    </Section>
  );
}
