import { isPollOpen } from '@porchlight/common/polls';
import { useCallback, useEffect, useSyncExternalStore } from 'react';
import { useSession, useSyncStatus } from '../../hooks/useSession.js';
import { estimateServerTime, requestPollResults, watchServerTime } from '../../store/polls.js';

/** Returns 'open', 'counting', 'awaitingConnection' or 'closed'. While counting, it asks the server for the totals. */
export function usePollPhase(poll) {
  const { spaceId, id: pollId, closesAt, results } = poll;
  const session = useSession();
  const isOnline = useSyncStatus(({ connectionStatus }) => connectionStatus === 'online');
  const isOpen = useSyncExternalStore(
    useCallback((onChange) => watchServerTime(session, closesAt, onChange), [session, closesAt]),
    () => isPollOpen(poll, estimateServerTime(session)),
  );
  const isCounting = !isOpen && !results && isOnline;

  useEffect(
    () => (isCounting ? requestPollResults(session, { spaceId, pollId }) : undefined),
    [session, spaceId, pollId, isCounting],
  );

  if (isOpen) return 'open';
  if (results) return 'closed';
  return isCounting ? 'counting' : 'awaitingConnection';
}
