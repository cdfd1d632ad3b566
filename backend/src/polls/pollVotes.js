import { isDeepStrictEqual } from 'node:util';
import { countVotes } from '@porchlight/common/polls';
import { addUpdatedAt } from '../firestore/documents.js';

export function getVotesQuery(pollReference) {
  return pollReference.parent.parent.collection('votes').where('pollId', '==', pollReference.id);
}

/** Counts the stored votes, writes the totals if they differ from poll.results, and returns them. */
export async function writePollResults(transaction, pollReference, poll) {
  const { docs } = await transaction.get(getVotesQuery(pollReference));
  const results = countVotes(
    poll,
    docs.map((snapshot) => snapshot.data()),
  );
  if (!isDeepStrictEqual(results, poll.results)) transaction.update(pollReference, addUpdatedAt({ results }));
  return results;
}
