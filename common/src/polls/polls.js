/** The id allows each member one vote in a poll. */
export function getVoteId(pollId, userId) {
  return `${pollId}_${userId}`;
}

export function isPollOpen({ closesAt, results }, now) {
  return results === null && now < closesAt;
}

/** Returns the number of votes for each option. */
export function countVotes({ options }, votes) {
  return options.map((_option, index) => votes.filter(({ optionIndex }) => optionIndex === index).length);
}

/** Returns `{ voteCount, rows }` for a closed poll. Tied options are all winners; without votes, none is. */
export function summarizePollResults({ options, results }) {
  const voteCount = results.reduce((total, count) => total + count, 0);
  const highestCount = Math.max(1, ...results);
  const rows = options.map((option, index) => ({
    option,
    count: results[index],
    percent: Math.round((100 * results[index]) / Math.max(1, voteCount)),
    isWinner: results[index] === highestCount,
  }));
  return { voteCount, rows };
}

/** Polls without results come first, soonest first; then the others, latest first. */
export function comparePolls(left, right) {
  const direction = left.results ? -1 : 1;
  return (
    Boolean(left.results) - Boolean(right.results) ||
    direction * (left.closesAt - right.closesAt) ||
    (left.id < right.id ? -1 : 1)
  );
}
