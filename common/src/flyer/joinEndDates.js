import { compileTerms } from './text.js';
import { ENDING_TERMS } from './vocabulary.js';

const MAXIMUM_LINE_DISTANCE = 3;
const ENDING_PATTERN = compileTerms(`${ENDING_TERMS} to(?=:)`);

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
      [line.dateToken, line.timeTokens[0]].some((token) => ENDING_PATTERN.test(token?.textBefore ?? '')) &&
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
