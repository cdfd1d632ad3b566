import { getThreadKey } from '@porchlight/common/chat';
import { LIMITS } from '@porchlight/common/limits';
import { AppError } from '../../api/AppError.js';
import { selectUser, updateUser } from '../users.js';

export function selectIsThreadMuted(state, threadAddress) {
  return selectUser(state)?.mutedThreadKeys.includes(getThreadKey(threadAddress)) ?? false;
}

export function setThreadMuted(session, threadAddress, isMuted) {
  const threadKey = getThreadKey(threadAddress);
  const otherKeys = selectUser(session.documentStore.getState()).mutedThreadKeys.filter((key) => key !== threadKey);
  if (isMuted && otherKeys.length >= LIMITS.mutedThreadsPerUser)
    throw new AppError('too-many-muted-threads', { params: { limit: LIMITS.mutedThreadsPerUser } });
  updateUser(session, { mutedThreadKeys: isMuted ? [...otherKeys, threadKey] : otherKeys });
}
