import { isTombstone } from '@porchlight/common/collections';
import { isPollOpen, summarizePollResults } from '@porchlight/common/polls';
import { onDocumentWritten } from 'firebase-functions/firestore';
import { defineTrigger } from '../functions/defineTrigger.js';
import { notifyUsers } from '../notifications/notifyUsers.js';
import { getMemberships } from '../spaces/getMemberships.js';
import { getVotesQuery } from './pollVotes.js';

async function deleteVotes(pollReference) {
  const { docs } = await getVotesQuery(pollReference).get();
  await Promise.all(docs.map(({ ref }) => ref.delete()));
}

function buildCreationNotification(pollId, { question, closesAt, createdBy }) {
  return { id: `poll_${pollId}`, type: 'pollCreated', params: { question, closesAt }, actorId: createdBy };
}

function buildResultNotification(pollId, poll) {
  const winningOptions = summarizePollResults(poll).rows.flatMap(({ option, isWinner }) => (isWinner ? [option] : []));
  const context = ['noVotes', 'winner'][winningOptions.length] ?? 'tie';
  const params = { question: poll.question, winningOptions: winningOptions.join(' · '), context };
  return { id: `pollResult_${pollId}`, type: 'pollClosed', params };
}

async function notifyMembers(context, spaceId, notification) {
  const spaceSnapshot = await context.firestore.doc(`spaces/${spaceId}`).get();
  if (!spaceSnapshot.get('enabledModules')?.includes('polls')) return;
  const memberships = await getMemberships(context.firestore, spaceId);
  await notifyUsers(
    context,
    memberships.map(({ userId }) => userId),
    { ...notification, moduleId: 'polls', spaceId, linkPath: `spaces/${spaceId}/polls` },
  );
}

/** Notifies members of a new poll and of its result, and erases the votes of a deleted one. */
export const handlePollWrite = defineTrigger(
  onDocumentWritten,
  { document: 'spaces/{spaceId}/polls/{pollId}' },
  async ({ data, params: { spaceId, pollId } }, context) => {
    // Events arrive in any order, so the decision uses the current document.
    const pollReference = context.firestore.doc(`spaces/${spaceId}/polls/${pollId}`);
    const poll = (await pollReference.get()).data();
    const previousPoll = data.before.data();
    if (!poll || isTombstone(poll)) {
      await deleteVotes(pollReference);
    } else if (poll.results && !previousPoll?.results) {
      await notifyMembers(context, spaceId, buildResultNotification(pollId, poll));
    } else if (!previousPoll && isPollOpen(poll, context.clock.now())) {
      await notifyMembers(context, spaceId, buildCreationNotification(pollId, poll));
    }
  },
);
