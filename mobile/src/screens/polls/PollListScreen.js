import { pollDefinition, voteDefinition } from '@porchlight/common/collections';
import { comparePolls } from '@porchlight/common/polls';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import CardListScreen from '../../components/layout/CardListScreen.js';
import { useCollection, useLoadState } from '../../hooks/useCollection.js';
import { useOverlays } from '../../hooks/useOverlays.js';
import { useSpace } from '../../hooks/useSpace.js';
import { useSuppressNotifications } from '../../hooks/useSuppressNotifications.js';
import { canWriteDocument } from '../../store/documents.js';
import NewPollSheet from './NewPollSheet.js';
import PollCard from './PollCard.js';

const renderPoll = ({ item }) => <PollCard poll={item} />;

export default function PollListScreen() {
  const { t } = useTranslation();
  const { spaceId, membership } = useSpace();
  const { openSheet } = useOverlays();
  const { documents, loadState } = useCollection(spaceId, pollDefinition);
  useLoadState(spaceId, voteDefinition);
  const polls = useMemo(() => [...documents].sort(comparePolls), [documents]);
  useSuppressNotifications(`spaces/${spaceId}/polls`);

  return (
    <CardListScreen
      title={t('module.polls')}
      loadState={loadState}
      addLabel={t('polls.create')}
      onAdd={canWriteDocument(pollDefinition, membership) ? () => openSheet(NewPollSheet) : undefined}
      emptyState={{
        iconName: 'stats-chart-outline',
        tone: 'blue',
        title: t('polls.emptyTitle'),
        message: t('polls.emptyMessage'),
        actionLabel: t('polls.emptyAction'),
      }}
      data={polls}
      renderItem={renderPoll}
    />
  );
}
