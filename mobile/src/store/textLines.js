import { findLineLimitViolation, splitTextLines } from '@porchlight/common/lists';
import { AppError } from './errors.js';

/** Returns the lines of typed or pasted text. Throws an AppError that names the limit if they exceed one. */
export function parseTextLines(text, maxLineCount) {
  const lines = splitTextLines(text);
  const violation = findLineLimitViolation(lines, maxLineCount);
  if (violation) throw new AppError(violation.errorCode, { params: violation.params });
  return lines;
}
