import { isTombstone } from '@porchlight/common/collections';
import { isPollOpen } from '@porchlight/common/polls';
import { onDocumentWritten } from 'firebase-functions/firestore';
import { defineTrigger } from '../functions/defineTrigger.js';
import { notifyUsers } from '../notifications/notifyUsers.js';
import { getMemberships } from '../spaces/getMemberships.js';
import { getVotesQuery } from './pollVotes.js';

async function deleteVotes(pollReference) {
  const { docs } = await getVotesQuery(pollReference).get();
  await Promise.all(docs.map(({ ref }) => ref.delete()));
}

async function notifyMembers(context, { spaceId, pollId }, { question, closesAt, createdBy }) {
  const spaceSnapshot = await context.firestore.doc(`spaces/${spaceId}`).get();
  if (!spaceSnapshot.get('enabledModules')?.includes('polls')) return;
  const memberships = await getMemberships(context.firestore, spaceId);
  await notifyUsers(
    context,
    memberships.map(({ userId }) => userId),
    {
      id: `poll_${pollId}`,
      type: 'pollCreated',
      moduleId: 'polls',
      spaceId,
      linkPath: `spaces/${spaceId}/polls`,
      params: { question, closesAt },
      actorId: createdBy,
    },
  );
}

/** Announces a new poll, and erases the votes of a deleted one. */
export const handlePollWrite = defineTrigger(
  onDocumentWritten,
  { document: 'spaces/{spaceId}/polls/{pollId}' },
  async ({ data, params }, context) => {
    // Events arrive in any order, so the decision uses the current document.
    const pollReference = context.firestore.doc(`spaces/${params.spaceId}/polls/${params.pollId}`);
    const poll = (await pollReference.get()).data();
    if (!poll || isTombstone(poll)) await deleteVotes(pollReference);
    else if (!data.before.exists && isPollOpen(poll, context.clock.now())) await notifyMembers(context, params, poll);
  },
);
