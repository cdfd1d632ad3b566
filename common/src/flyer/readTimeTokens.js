const TIME_PATTERN =
  /[TD][-~]T|T-D(?!w)|(?<=@)[TD]&T|(?<=[@#],?)D-D(?!w)|(?<=,|#[-~|]?)D[-~]D$|T|D(?=&T)|(?<=@)D(?![wfM-])/g;
/** A number before most words is a quantity, but before these it can be an hour. */
const ADJUNCT_WORD_PATTERN = /^(in|on|each|sharp)$/;
const HOURS_LABEL_PATTERN = /^(weekdays|daily|nightly|times?|hours)$/;

function getTimeSymbol({ symbol, text }) {
  if (HOURS_LABEL_PATTERN.test(text)) return '#';
  return ADJUNCT_WORD_PATTERN.test(text) ? '|' : symbol;
}

/** `meridiem` is 'am', 'pm', 'none' for a 24-hour time, or undefined if the text leaves it open. */
function parseClock({ text }) {
  if (/^(12 ?)?(noon|midday|mediodia)/.test(text)) return { hour: 12, minute: 0, meridiem: 'pm' };
  if (text === 'midnight') return { hour: 12, minute: 0, meridiem: 'am' };
  const [, hourText, minuteText = '0', suffix] = text.match(/^(\d\d??)(?:[:.h ]?(\d\d))?(?!\d)(.*)/);
  const clock = { hour: Number(hourText), minute: Number(minuteText) };
  if (clock.hour > 12 || clock.hour === 0) return { ...clock, meridiem: 'none' };
  if (/^ ?p|afternoon|evening|tarde|noche/.test(suffix)) return { ...clock, meridiem: 'pm' };
  if (/^ ?a|morning|manana/.test(suffix)) return { ...clock, meridiem: 'am' };
  return { ...clock, meridiem: hourText.startsWith('0') || text.includes('h') ? 'none' : undefined };
}

/** Returns `{ startClock, endClock, firstIndex, nextIndex }` for each time or time range outside dateTokens. */
export function readTimeTokens({ lexemes }, dateTokens) {
  const maskedSymbols = lexemes.map(getTimeSymbol);
  for (const { firstIndex, nextIndex } of dateTokens) maskedSymbols.fill('#', firstIndex, nextIndex);
  const createToken = (firstIndex, lastIndex) => ({
    startClock: parseClock(lexemes[firstIndex]),
    endClock: lastIndex > firstIndex ? parseClock(lexemes[lastIndex]) : null,
    firstIndex,
    nextIndex: lastIndex + 1,
  });
  return [...maskedSymbols.join('').matchAll(TIME_PATTERN)]
    .flatMap(({ 0: match, index }) => {
      const lastIndex = index + match.length - 1;
      const isList = match[1] === '&' && lexemes[index - 1].text !== 'between';
      return isList ? [createToken(index, index), createToken(lastIndex, lastIndex)] : createToken(index, lastIndex);
    })
    .filter(({ startClock, endClock }) => startClock.hour < 24 && (endClock?.hour ?? 0) <= 24);
}
