import { HttpsError } from 'firebase-functions/https';

/** `message` is for programmers. The app shows the dictionary entry `error.{errorCode}`, filled from `params`. */
export function createRejection(statusCode, errorCode, message, params = {}) {
  return new HttpsError(statusCode, message, { errorCode, params });
}
