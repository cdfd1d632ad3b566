import { countdownDefinition } from '@porchlight/common/collections';
import { useTranslation } from 'react-i18next';
import CardListScreen from '../../components/layout/CardListScreen.js';
import { useOverlays } from '../../hooks/useOverlays.js';
import { useSpace } from '../../hooks/useSpace.js';
import { canWriteDocument } from '../../store/documents.js';
import CountdownCard from './CountdownCard.js';
import CountdownSheet from './CountdownSheet.js';
import { useCountdownRows } from './useCountdownRows.js';

export default function CountdownListScreen() {
  const { t } = useTranslation();
  const { membership } = useSpace();
  const { openSheet } = useOverlays();
  const { rows, loadState } = useCountdownRows();

  function getEditHandler(countdown) {
    if (!canWriteDocument(countdownDefinition, membership, countdown)) return undefined;
    return () => openSheet(CountdownSheet, { countdown });
  }

  return (
    <CardListScreen
      title={t('module.countdowns')}
      loadState={loadState}
      addLabel={t('countdowns.create')}
      onAdd={getEditHandler(null)}
      emptyState={{
        iconName: 'hourglass-outline',
        title: t('countdowns.emptyTitle'),
        message: t('countdowns.emptyMessage'),
        actionLabel: t('countdowns.emptyAction'),
      }}
      data={rows}
      keyExtractor={({ countdown }) => countdown.id}
      renderItem={({ item, index }) => (
        <CountdownCard
          {...item}
          isNearest={index === 0 && item.dayCount >= 0}
          onPress={getEditHandler(item.countdown)}
        />
      )}
    />
  );
}
