import { findLinkedOccurrence, getOccurrenceSeries, getSeriesWithFinalEnd } from '@porchlight/common/calendar';
import { eventDefinition } from '@porchlight/common/collections';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState.js';
import LoadingState from '../../components/LoadingState.js';
import Sheet from '../../components/overlays/Sheet.js';
import { useDeviceTimeZone } from '../../hooks/useClock.js';
import { useCollection } from '../../hooks/useCollection.js';
import { useIsSheetClosing } from '../../hooks/useOverlays.js';
import { useSpace } from '../../hooks/useSpace.js';
import CopyEventButton from './CopyEventButton.js';
import OccurrenceActions from './OccurrenceActions.js';
import OccurrenceDetails from './OccurrenceDetails.js';
import { useCanEditEvents } from './useCanEditEvents.js';

/** Shows the live details of the occurrence that getEventLinkParams names. */
export default function OccurrenceSheet({ eventId, date }) {
  const { t } = useTranslation();
  const isClosing = useIsSheetClosing();
  const timeZone = useDeviceTimeZone();
  const canEdit = useCanEditEvents();
  const { documentsById, loadState } = useCollection(useSpace().spaceId, eventDefinition);
  const occurrence = useMemo(
    () => findLinkedOccurrence(documentsById, { eventId, date }, timeZone),
    [documentsById, eventId, date, timeZone],
  );

  if (!occurrence) {
    const missingState = !isClosing && (
      <EmptyState
        iconName="calendar-clear-outline"
        title={t('calendar.missingTitle')}
        message={t('calendar.missingMessage')}
      />
    );
    return <Sheet title={t('calendar.event')}>{loadState === 'loading' ? <LoadingState /> : missingState}</Sheet>;
  }
  const series = getOccurrenceSeries(occurrence, documentsById);
  const actions = canEdit && (
    <OccurrenceActions occurrence={occurrence} series={series && getSeriesWithFinalEnd(series, documentsById)} />
  );
  return (
    <Sheet title={occurrence.title} footer={actions}>
      <OccurrenceDetails occurrence={occurrence} series={series} timeZone={timeZone} />
      {canEdit && <CopyEventButton occurrence={occurrence} />}
    </Sheet>
  );
}
