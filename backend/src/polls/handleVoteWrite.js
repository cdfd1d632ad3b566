import { onDocumentWritten } from 'firebase-functions/firestore';
import { defineTrigger } from '../functions/defineTrigger.js';
import { writePollResults } from './pollVotes.js';

/** A vote that is accepted just before closesAt can commit after closePoll has counted. This counts it too. */
export const handleVoteWrite = defineTrigger(
  onDocumentWritten,
  { document: 'spaces/{spaceId}/votes/{voteId}' },
  async ({ data, params }, { firestore }) => {
    const vote = data.after.data();
    if (!vote) return;
    const pollReference = firestore.doc(`spaces/${params.spaceId}/polls/${vote.pollId}`);
    // A read outside the transaction, so that the votes of an open poll take no lock on it.
    if (!(await pollReference.get()).get('results')) return;
    await firestore.runTransaction(async (transaction) => {
      const poll = (await transaction.get(pollReference)).data();
      if (poll?.results) await writePollResults(transaction, pollReference, poll);
    });
  },
);
