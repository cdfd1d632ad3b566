import * as v from 'valibot';
import { LIMITS } from '../limits/index.js';

const LINE_BREAK_PATTERN = /[\r\n\v\u2028\u2029]/;
const INLINE_SEPARATOR_PATTERN = /[,;\t]/;
const LIST_MARKER_PATTERN = /^(?:[-*•–]|\d+[.)])\s*/;

function normalizeName(text) {
  return text
    .replace(/[\s\u200b]+/g, ' ')
    .trim()
    .replace(LIST_MARKER_PATTERN, '')
    .replace(/ ?[,;]$/, '')
    .replace(/^"(.*)"$/, '$1')
    .trim();
}

/** Returns one name for each line, so that "Lee, Ann" stays whole. A single line is split at commas, semicolons and tabs. */
export function parseNameList(text) {
  const lines = text.split(LINE_BREAK_PATTERN).filter(normalizeName);
  return (lines.length === 1 ? lines[0].split(INLINE_SEPARATOR_PATTERN) : lines).map(normalizeName).filter(Boolean);
}

/** Accepts pasted text and outputs its names. */
export const nameListSchema = v.pipe(
  v.string(),
  v.transform(parseNameList),
  v.nonEmpty(),
  v.maxLength(LIMITS.membersPerSpace, 'nameCount'),
  v.everyItem((name) => name.length <= LIMITS.titleLength, 'nameLength'),
);
