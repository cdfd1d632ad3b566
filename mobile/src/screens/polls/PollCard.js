import { pollDefinition } from '@porchlight/common/collections';
import { summarizePollResults } from '@porchlight/common/polls';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card.js';
import IconButton from '../../components/IconButton.js';
import Typography from '../../components/Typography.js';
import { useAction } from '../../hooks/useAction.js';
import { useCurrentMinute, useDeviceTimeZone } from '../../hooks/useClock.js';
import { useMembers } from '../../hooks/useMembers.js';
import { useOverlays } from '../../hooks/useOverlays.js';
import { useDocumentState, useSession } from '../../hooks/useSession.js';
import { useSpace } from '../../hooks/useSpace.js';
import { formatInstant } from '../../i18n/formatDates.js';
import { canWriteDocument, deleteDocuments } from '../../store/documents.js';
import { castVote, selectOwnVote } from '../../store/polls.js';
import { SPACING } from '../../theme/index.js';
import { PollBallot, PollResults } from './PollOptions.js';
import { usePollPhase } from './usePollPhase.js';

function describeStatus(t, { poll, phase, vote }) {
  if (phase === 'closed') return t('polls.voteCount', { count: summarizePollResults(poll).voteCount });
  if (phase !== 'open') return phase === 'counting' ? t('polls.counting') : t('polls.awaitingConnection');
  if (!vote) return t('polls.notVoted');
  return vote.isPending ? t('polls.votePending') : t('polls.voted');
}

function DeletePollButton({ poll }) {
  const { t } = useTranslation();
  const session = useSession();
  const { requestConfirmation } = useOverlays();
  const [deletePoll] = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('polls.deleteTitle'),
      message: t('polls.deleteMessage'),
      confirmLabel: t('action.delete'),
      iconName: 'trash-outline',
      isDestructive: true,
    });
    if (isConfirmed) deleteDocuments(session, pollDefinition, [poll]);
  });
  const label = t('action.deleteNamed', { label: poll.question });
  return (
    <View style={styles.deleteButton}>
      <IconButton iconName="trash-outline" size={18} tone="muted" label={label} onPress={deletePoll} />
    </View>
  );
}

function PollVotes({ poll, phase }) {
  const { t } = useTranslation();
  const session = useSession();
  const vote = useDocumentState((state) => selectOwnVote(state, poll, session.userId));

  function handleVote(optionIndex) {
    if (optionIndex === vote?.optionIndex) return;
    session.services.haptics.playTick();
    castVote(session, poll, optionIndex);
  }

  return (
    <>
      {phase === 'closed' ? (
        <PollResults poll={poll} selectedIndex={vote?.isPending ? undefined : vote?.optionIndex} />
      ) : (
        <PollBallot poll={poll} selectedIndex={vote?.optionIndex} isLocked={phase !== 'open'} onVote={handleVote} />
      )}
      <Typography aria-live="polite" variant="metadata" tone="muted">
        {describeStatus(t, { poll, phase, vote })}
      </Typography>
    </>
  );
}

function PollCard({ poll }) {
  const { t } = useTranslation();
  const { spaceId, membership } = useSpace();
  const { membersById } = useMembers(spaceId);
  const phase = usePollPhase(poll);
  const details = {
    name: membersById.get(poll.createdBy)?.displayName ?? t('member.former'),
    time: formatInstant(poll.closesAt, { now: useCurrentMinute(), timeZone: useDeviceTimeZone() }),
  };

  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.titleColumn}>
          <Typography role="heading" aria-level={2} variant="cardTitle">
            {poll.question}
          </Typography>
          <Typography variant="metadata" tone="muted">
            {phase === 'open' ? t('polls.openDetails', details) : t('polls.closedDetails', details)}
          </Typography>
        </View>
        {canWriteDocument(pollDefinition, membership, poll) && <DeletePollButton poll={poll} />}
      </View>
      <PollVotes poll={poll} phase={phase} />
    </Card>
  );
}

export default memo(PollCard);

const styles = StyleSheet.create({
  header: { flexDirection: 'row' },
  titleColumn: { flex: 1, gap: 2 },
  deleteButton: { marginTop: -SPACING.md, marginRight: -SPACING.md },
});
