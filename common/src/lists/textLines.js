import { LIMITS } from '../limits/index.js';

const LINE_BREAK_PATTERN = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
const INVISIBLE_CHARACTER_PATTERN = /[\u00ad\u200b\u2060\ufeff]/g;

/** A bullet, a number or a check box, as notes apps, recipe sites and Markdown put before an entry. */
const LIST_MARKER_PATTERN = /^(?:[-*–—](?: |$|(?=\p{L}))|[•◦▪‣·▢☐☑✓] ?|\d{1,3}[.)] )?(?:\[[ xX]?\] ?)?/u;

function cleanLine(line) {
  return line
    .normalize('NFC')
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replace(/(\p{L}) *\t+(?=\d)/u, '$1: ') // A spreadsheet row with the quantity in its second column.
    .replaceAll('×', 'x')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(LIST_MARKER_PATTERN, '');
}

/** Returns the non-blank lines of typed or pasted text, without list markers or repeated spaces. */
export function splitTextLines(text) {
  return text.split(LINE_BREAK_PATTERN).map(cleanLine).filter(Boolean);
}

/** Returns `{ errorCode, params }` for the first limit that `lines` exceed, or null. */
export function findLineLimitViolation(lines, maxLineCount) {
  if (lines.length > maxLineCount) {
    return { errorCode: 'too-many-lines', params: { limit: maxLineCount, lineCount: lines.length } };
  }
  const longLine = lines.find((line) => line.length > LIMITS.shortTextLength);
  if (!longLine) return null;
  return { errorCode: 'line-too-long', params: { limit: LIMITS.shortTextLength, prefix: longLine.slice(0, 20) } };
}
