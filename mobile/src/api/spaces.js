import { callFunction } from './callFunction.js';

export function createSpace(firebase, { spaceId, name, type, timeZone }) {
  return callFunction(firebase, 'createSpace', { spaceId, name, type, timeZone });
}
