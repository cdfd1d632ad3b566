import { AppError } from './AppError.js';

export const REQUEST_TIMEOUT_MS = 30_000;

/** Android's fetch has no timeout, and the SDK's own timeout does not cover the token refresh before a request. */
export function applyTimeout(promise, timeoutMs = REQUEST_TIMEOUT_MS) {
  let timer;
  const timeout = new Promise((_resolve, reject) => {
    timer = setTimeout(() => reject(new AppError('network')), timeoutMs);
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}
