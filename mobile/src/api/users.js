import { callFunction } from './callFunction.js';

export function setAvatar(firebase, { userId, jpegBase64 }) {
  return callFunction(firebase, 'setAvatar', { userId, jpegBase64 });
}

export async function fetchAvatar(firebase, userId) {
  return (await callFunction(firebase, 'getAvatar', { userId })).jpegBase64;
}
