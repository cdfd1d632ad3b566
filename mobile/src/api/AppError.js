/**
 * An expected failure: a rejection, or a request that did not reach the server. The app shows the dictionary entry
 * `error.{errorCode}`, filled from `params`. Any other error is unexpected and goes to the crash reporter.
 */
export class AppError extends Error {
  constructor(errorCode, { params = {}, cause } = {}) {
    super(`Operation failed with errorCode=${errorCode}`, { cause });
    this.name = 'AppError';
    this.errorCode = errorCode;
    this.params = params;
  }
}
