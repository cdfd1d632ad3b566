import { addDaysToDate } from '@porchlight/common/time';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button.js';
import Sheet from '../../components/overlays/Sheet.js';
import Typography from '../../components/Typography.js';
import { formatDate } from '../../i18n/formatDates.js';
import ExpandableRowGroup from './ExpandableRowGroup.js';
import OccurrenceRow from './OccurrenceRow.js';
import { useCalendarDays } from './useCalendarDays.js';
import { useOpenOccurrence } from './useOpenOccurrence.js';

/** More than fit in the sheet. */
const INITIAL_ROW_COUNT = 12;

export default function DaySheet({ date, memberId, onAddEvent }) {
  const { t } = useTranslation();
  const openOccurrence = useOpenOccurrence();
  const { days, members, timeZone } = useCalendarDays({ startDate: date, endDate: addDaysToDate(date, 1) }, memberId);
  const [{ occurrences }] = days;
  const rowProps = { date, timeZone, members, onPress: openOccurrence };
  const addButton = onAddEvent && (
    <Button variant="secondary" iconName="add" label={t('calendar.addEvent')} onPress={() => onAddEvent({ date })} />
  );
  return (
    <Sheet title={formatDate(date, 'long')} footer={addButton}>
      {occurrences.length > 0 ? (
        <ExpandableRowGroup
          items={occurrences}
          initialCount={INITIAL_ROW_COUNT}
          renderItem={(occurrence) => <OccurrenceRow key={occurrence.key} occurrence={occurrence} {...rowProps} />}
        />
      ) : (
        <Typography tone="muted">{t('calendar.emptyDay')}</Typography>
      )}
    </Sheet>
  );
}
