import { pollDefinition, voteDefinition } from '@porchlight/common/collections';
import { comparePolls, getVoteId, isPollOpen } from '@porchlight/common/polls';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow.js';
import RowGroup from '../../components/RowGroup.js';
import Section from '../../components/Section.js';
import { useCurrentMinute, useDeviceTimeZone } from '../../hooks/useClock.js';
import { useCollection } from '../../hooks/useCollection.js';
import { useOpenRoute } from '../../hooks/useOpenRoute.js';
import { useSpace } from '../../hooks/useSpace.js';
import { formatInstant } from '../../i18n/formatDates.js';

/** A separate component, so that the user's votes are read only while a poll is open. */
function UnansweredPoll({ openPolls, now }) {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const timeZone = useDeviceTimeZone();
  const { spaceId, membership } = useSpace();
  const { documentsById: votesById, loadState } = useCollection(spaceId, voteDefinition);
  const poll = openPolls.find(({ id }) => !votesById.has(getVoteId(id, membership.userId)));
  if (!poll || loadState !== 'ready') return null;
  return (
    <Section title={t('polls.awaitingVote')}>
      <RowGroup isHighlighted>
        <ListRow
          iconName="stats-chart"
          iconTone="blue"
          title={poll.question}
          subtitle={t('polls.closes', { time: formatInstant(poll.closesAt, { now, timeZone }) })}
          hasChevron
          onPress={() => openRoute('PollList')}
        />
      </RowGroup>
    </Section>
  );
}

/** On Space home: of the open polls without the user's vote, the one that closes first. */
export default function OpenPollSection() {
  const now = useCurrentMinute();
  const { documents } = useCollection(useSpace().spaceId, pollDefinition);
  const openPolls = documents.filter((poll) => isPollOpen(poll, now)).sort(comparePolls);
  return openPolls.length > 0 && <UnansweredPoll openPolls={openPolls} now={now} />;
}
