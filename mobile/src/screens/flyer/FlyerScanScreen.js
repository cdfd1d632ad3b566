import { eventDefinition } from '@porchlight/common/collections';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button.js';
import ScreenLayout from '../../components/layout/ScreenLayout.js';
import ScreenScrollView from '../../components/layout/ScreenScrollView.js';
import Notice from '../../components/Notice.js';
import { useCollection } from '../../hooks/useCollection.js';
import { useOpenRoute } from '../../hooks/useOpenRoute.js';
import { useOverlays } from '../../hooks/useOverlays.js';
import { useSpace } from '../../hooks/useSpace.js';
import { SPACING } from '../../theme/index.js';
import EventFormSheet from '../calendar/EventFormSheet.js';
import DraftReview from './DraftReview.js';
import FlyerPhoto from './FlyerPhoto.js';
import ScanSourceList from './ScanSourceList.js';
import ScanStatusCard from './ScanStatusCard.js';
import { useFlyerScan } from './useFlyerScan.js';

export default function FlyerScanScreen() {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const { openSheet } = useOverlays();
  const { documents: events, loadState } = useCollection(useSpace().spaceId, eventDefinition);
  const { scan, scanPhoto, scanText, retryScan, resetScan } = useFlyerScan();
  const { phase, image, text, errorMessage } = scan;

  const showCalendar = (date) => openRoute('Calendar', { date });

  if (phase === 'review') {
    return (
      <DraftReview scan={scan} events={events} loadState={loadState} onReset={resetScan} onImported={showCalendar} />
    );
  }

  return (
    <ScreenLayout title={t('flyer.title')}>
      <ScreenScrollView gap={SPACING.lg}>
        <ScanStatusCard phase={phase} errorMessage={errorMessage}>
          {phase === 'reading' && (
            <Button variant="mutedText" isCompact label={t('action.cancel')} onPress={resetScan} />
          )}
          {phase === 'failed' && <Button isCompact iconName="refresh" label={t('action.retry')} onPress={retryScan} />}
          {phase === 'empty' && (
            <Button
              isCompact
              iconName="add"
              label={t('flyer.addManually')}
              onPress={() => openSheet(EventFormSheet, { onCreated: showCalendar })}
            />
          )}
        </ScanStatusCard>
        {image && <FlyerPhoto image={image} />}
        {phase !== 'reading' && <ScanSourceList text={text} onScanPhoto={scanPhoto} onScanText={scanText} />}
        {phase === 'idle' && <Notice tone="success" message={t('flyer.privacy')} />}
      </ScreenScrollView>
    </ScreenLayout>
  );
}
