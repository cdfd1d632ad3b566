import { matchAt } from './scanLexemes.js';

const PART_PATTERNS = Object.entries({
  numeric: /(W[,|~]?f?)?N(\|W\||W(?![,|]?[DONM]))?/y,
  dayFirst: /(W[,|~]?f?)?([DO]f?M|D-M(-Y)?)(,?f?Y)?(\|W\|)?/y,
  monthFirst: /(W[,|~]?)?Mf?[DO](,?Y)?(\|W\||W(?![,|]?[DONM]))?/y,
  dayOnly: /(W,?f?)?[DO](W(?![DOM]))?/y,
});
const CONNECTOR_PATTERN = /([-~]|,?&|,)f?/y;
const ROW_NUMBER_PATTERN = /DM[DO](?![-~&]T|w)|DMDw/y;
const MAXIMUM_PART_COUNT = 62;

function readPart({ lexemes, symbols }, index, isMonthFirst) {
  if (isMonthFirst && index === 0 && matchAt(ROW_NUMBER_PATTERN, symbols, index)) return null;
  for (const [form, pattern] of PART_PATTERNS) {
    const match = matchAt(pattern, symbols, index);
    if (!match) continue;
    const findLexeme = (symbolPattern) => lexemes.slice(index, index + match.length)[match.search(symbolPattern)];
    return {
      form,
      firstIndex: index,
      nextIndex: index + match.length,
      weekdayIndex: findLexeme(/W/)?.value,
      day: findLexeme(/[DO]/)?.value,
      month: findLexeme(/M/)?.value,
      year: findLexeme(/Y/)?.value,
      numericText: findLexeme(/N/)?.text,
    };
  }
  return null;
}

function canFollow(previousPart, part, connector, symbols) {
  const isAscending = part.day > previousPart.day;
  const crossesMonth = previousPart.firstIndex === 0 && /[-~]/.test(connector) && previousPart.day - part.day > 14;
  if (crossesMonth && part.form !== 'dayOnly') return true;
  if (part.form !== 'dayOnly')
    return previousPart.month || previousPart.numericText || (part.form === 'dayFirst' && isAscending);
  if (!isAscending || previousPart.form === 'dayFirst') return false;
  if (symbols[part.firstIndex] !== 'D') return true;
  const followingSymbols = symbols.slice(part.nextIndex, part.nextIndex + 2);
  const isFirstAfterComma = connector === ',' && previousPart.form !== 'dayOnly';
  return (
    followingSymbols !== '-T' &&
    !(/[-~]/.test(connector) && followingSymbols === '-D') &&
    !(isFirstAfterComma && /^(w|[~&]T)/.test(followingSymbols))
  );
}

/** Reads connected parts such as `3, 10 & 17 May`, and gives each the month that the list prints once. */
function readParts(scan, index, isMonthFirst) {
  const firstPart = readPart(scan, index, isMonthFirst);
  if (!firstPart) return [];
  const parts = [firstPart];
  while (parts.length < MAXIMUM_PART_COUNT) {
    const previousPart = parts.at(-1);
    const connector = matchAt(CONNECTOR_PATTERN, scan.symbols, previousPart.nextIndex);
    const part = connector && readPart(scan, previousPart.nextIndex + connector.length, false);
    if (!part || !canFollow(previousPart, part, connector, scan.symbols)) break;
    const month = part.form === 'dayOnly' ? previousPart.month : part.month;
    parts.push({ ...part, month, isRangeEnd: /[-~]/.test(connector) });
  }
  for (let partIndex = parts.length - 2; partIndex >= 0; partIndex -= 1) {
    const [part, nextPart] = parts.slice(partIndex, partIndex + 2);
    part.month ??= nextPart.month && part.day > nextPart.day ? nextPart.month - 1 || 12 : nextPart.month;
    if (nextPart.year) part.year ??= nextPart.year - (part.month > nextPart.month ? 1 : 0);
  }
  return parts;
}

/** A day with no month needs other evidence: a weekday, the start of a row, or an ordinal that no noun follows. */
function isDate(parts, { symbols }) {
  const [{ month, numericText, weekdayIndex, firstIndex }] = parts;
  const { nextIndex } = parts.at(-1);
  if (month || numericText) return true;
  if (/^D[-&]T/.test(symbols.slice(nextIndex - 1, nextIndex + 2)) || /^D~T(?![w~-])/.test(symbols)) return false;
  if (weekdayIndex !== undefined) return true;
  if (firstIndex === 0) return !/[DO]f?M|M[DO]|N|W[DO]/.test(symbols);
  return symbols[firstIndex] === 'O' && !/[wf]/.test(symbols[nextIndex] ?? '');
}

/** Returns `{ parts, firstIndex, nextIndex }` for each date, list of days or date range. The indexes count lexemes. */
export function readDateTokens(scan, isMonthFirst) {
  const tokens = [];
  for (let index = 0; index < scan.symbols.length;) {
    const parts = 'WMDON'.includes(scan.symbols[index]) ? readParts(scan, index, isMonthFirst) : [];
    if (parts.length > 0 && isDate(parts, scan)) {
      tokens.push({ parts, firstIndex: index, nextIndex: parts.at(-1).nextIndex });
      index = parts.at(-1).nextIndex;
    } else {
      index += 1;
    }
  }
  return tokens;
}
