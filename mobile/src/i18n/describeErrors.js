import { i18n } from './index.js';

export function describeErrorCode({ errorCode, params }) {
  return i18n.t([`error.${errorCode}`, 'error.unexpected'], { replace: params ?? {} });
}

/** Looks up a valibot issue by its custom message, then by its type. */
export function describeIssue({ message, type, requirement }) {
  return i18n.t([`validation.${message}`, `validation.${type}`, 'validation.invalid'], { limit: requirement });
}
