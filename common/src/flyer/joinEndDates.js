import { compileTerms } from './text.js';
import { ARRIVAL_TERMS, ENDING_TERMS } from './vocabulary.js';

const MAXIMUM_LINE_DISTANCE = 3;
const ENDING_PATTERN = compileTerms(`${ENDING_TERMS} to(?=:) ^(?:to|through)(?=_$)`);
const ARRIVAL_PATTERN = compileTerms(ARRIVAL_TERMS);
const DEPARTURE_PATTERN = compileTerms('departs? departure leaves? check.?out');

function hasLabel({ dateToken, timeTokens }, pattern) {
  return [dateToken, timeTokens[0]].some((token) => pattern.test(token?.textBefore ?? ''));
}

/** Makes a date that is labeled only as a return or an end the last day of the date before it. */
export function joinEndDates(lines) {
  const joinedLines = [...lines];
  let startLine;
  for (const line of lines.filter(({ spans }) => spans.length > 0)) {
    const [{ startDate: endDate }] = line.spans;
    const isEnd =
      startLine?.spans.length === 1 &&
      line.index - startLine.index <= MAXIMUM_LINE_DISTANCE &&
      !startLine.spans[0].endDate &&
      startLine.spans[0].startDate < endDate &&
      (hasLabel(line, ENDING_PATTERN) || (hasLabel(startLine, ARRIVAL_PATTERN) && hasLabel(line, DEPARTURE_PATTERN))) &&
      !/\b(pupils|students|children) (will )?return (on|to school)/.test(line.foldedText) &&
      line.phrases.every(({ score }) => score <= 0);
    if (isEnd) {
      joinedLines[startLine.index] = { ...startLine, spans: [{ ...startLine.spans[0], endDate }] };
      joinedLines[line.index] = { ...line, spans: [], isEnd };
    }
    startLine = isEnd ? undefined : line;
  }
  return joinedLines;
}
