import { selectOpenRedemptions } from '@porchlight/common/chores';
import { redemptionDefinition } from '@porchlight/common/collections';
import { useTranslation } from 'react-i18next';
import Section from '../../components/Section.js';
import { useCollection } from '../../hooks/useCollection.js';
import { useMembers } from '../../hooks/useMembers.js';
import { useSpace } from '../../hooks/useSpace.js';
import RequestCard from './RequestCard.js';

function OpenRequests({ maxCardCount }) {
  const { t } = useTranslation();
  const { spaceId } = useSpace();
  const { membersById } = useMembers(spaceId);
  const requests = selectOpenRedemptions(useCollection(spaceId, redemptionDefinition).documents);
  if (requests.length === 0) return null;
  return (
    <Section title={t('rewards.requestCount', { count: requests.length })}>
      {requests.slice(0, maxCardCount).map((redemption) => (
        <RequestCard key={redemption.id} redemption={redemption} child={membersById.get(redemption.childId)} />
      ))}
    </Section>
  );
}

/** The oldest requests that wait for the owner. Other roles see nothing. */
export default function RequestSection({ maxCardCount = 2 }) {
  return useSpace().membership.role === 'owner' && <OpenRequests maxCardCount={maxCardCount} />;
}
