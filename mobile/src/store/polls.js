import { voteDefinition } from '@porchlight/common/collections';
import { getVoteId } from '@porchlight/common/polls';
import { closePoll } from '../api/polls.js';
import { getRetryDelayMs } from '../sync/getRetryDelayMs.js';
import { buildCreateEdit, enqueueEdits } from './documents.js';
import { AppError } from './errors.js';
import { selectView } from './views.js';

/** A timer pauses while the app is suspended, and a reconnect can correct the estimated server time. */
const CLOCK_CHECK_INTERVAL_MS = 5000;

export function estimateServerTime({ sync }) {
  return sync.estimateServerTime();
}

export function selectOwnVote(state, { spaceId, id: pollId }, userId) {
  return selectView(state, { spaceId, definition: voteDefinition }).documentsById.get(getVoteId(pollId, userId));
}

/** Casts or changes the user's vote. */
export function castVote(session, { spaceId, id: pollId }, optionIndex) {
  const target = { spaceId, id: getVoteId(pollId, session.userId) };
  enqueueEdits(session, [buildCreateEdit(voteDefinition, target, { pollId, optionIndex })]);
}

/** Calls onReached when the estimated server time reaches `instant`. Returns a function that cancels the call. */
export function watchServerTime(session, instant, onReached) {
  let timer;
  function checkTime() {
    const remainingMs = instant - estimateServerTime(session);
    if (remainingMs > 0) timer = setTimeout(checkTime, Math.min(remainingMs, CLOCK_CHECK_INTERVAL_MS));
    else onReached();
  }
  checkTime();
  return () => clearTimeout(timer);
}

/** Calls closePoll, with backoff, until it succeeds or the returned function is called. A listener gets the totals. */
export function requestPollResults({ firebase, services }, { spaceId, pollId }) {
  let timer;
  let isCanceled = false;
  async function sendRequest(failureCount) {
    try {
      await closePoll(firebase, { spaceId, pollId });
    } catch (error) {
      if (!(error instanceof AppError) && failureCount === 0) services.crashReporter.reportError(error);
      if (!isCanceled) timer = setTimeout(sendRequest, getRetryDelayMs(failureCount + 1), failureCount + 1);
    }
  }
  sendRequest(0);
  return () => {
    isCanceled = true;
    clearTimeout(timer);
  };
}
