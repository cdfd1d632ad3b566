import { callFunction } from './callFunction.js';

export function closePoll(firebase, { spaceId, pollId }) {
  return callFunction(firebase, 'closePoll', { spaceId, pollId });
}
