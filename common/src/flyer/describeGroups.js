import { getWeekdayIndex } from '../time/index.js';
import { WEEKDAY_INDEX_BY_NAME, WEEKDAY_SOURCE } from './calendarNames.js';
import { isNonEventText } from './excludeDates.js';
import { isSharedTimeLine, listTimes, selectTimes } from './selectTimes.js';
import { findBest, isContentPhrase, joinStackedTitle, selectPhrase } from './selectTitle.js';
import { foldText } from './text.js';

const ARRIVAL_HEADER_PATTERN = /\b(bus|meet|arrive|arrival|warm.?up)\b/;
const END_HEADER_PATTERN = /\b(ends?|finish)\b/;
const WEEKDAY_PATTERN = new RegExp(`\\b${WEEKDAY_SOURCE}(?=s?\\b)`, 'g');
const MAXIMUM_SITTING_COUNT = 6;

function hasColumnHeader(lines, pattern) {
  const isHeader = ({ phrases, timeTokens }) =>
    timeTokens.length === 0 && phrases.length > 0 && !phrases.some(isContentPhrase);
  return lines.some((line) => isHeader(line) && pattern.test(line.foldedText));
}

/** Of two names of organizations, the first is the host and the second its course or camp. */
function findFallbackPhrase(lines) {
  const phrases = lines.flatMap((line) => line.phrases).filter(isContentPhrase);
  return findBest(
    phrases,
    ({ score, kind }, index) => ({ heading: 0.5, organizer: index > 0 ? 0.2 : 0.1 })[kind] ?? score,
  );
}

function getTitle({ dateLine, titleLine, linesAbove, layout }, page) {
  const phrase = titleLine && selectPhrase(titleLine);
  if (phrase && layout !== 'poster' && layout !== 'stack') return phrase.text;
  const counter = dateLine.phrases.find(({ kind }) => kind === 'counter');
  if (!phrase || (phrase.kind === 'organizer' && layout === 'poster')) {
    const isHeadline = ({ isSentence, text }) => !isSentence && !/^dear\b|[.,]$/i.test(text);
    const ownLines = layout === 'sentence' ? linesAbove.filter(isHeadline).slice(-1) : [titleLine ?? dateLine];
    const rowLabel = layout === 'row' ? dateLine.phrases[0] : undefined;
    const ownPhrase = findFallbackPhrase(phrase ? [] : ownLines) ?? rowLabel;
    return (ownPhrase ?? counter ?? page.headingPhrase ?? phrase)?.text ?? '';
  }
  const title = layout === 'poster' ? joinStackedTitle(page.lines, titleLine) : phrase.text;
  return counter && phrase.kind === 'name' && titleLine !== dateLine ? `${title}: ${counter.text}` : title;
}

function findLocation(lines, title) {
  const listPlaces = ({ phrases }) => phrases.filter(({ kind, text }) => kind === 'location' && text !== title);
  const places = lines.map(listPlaces).find(({ length }) => length > 0);
  return places?.map(({ text }) => text).join(', ') ?? null;
}

/** Returns the rows of a day's program: several named times under a date that has no time of its own. */
function findProgramLines({ dateLine, detailLines, layout }) {
  const timedLines = detailLines.filter(({ index, timeTokens }) => index > dateLine.index && timeTokens.length > 0);
  const hasNamedRow = timedLines.some((line) => selectPhrase(line) && line.timeTokens[0].startIndex === 0);
  // Next to a named row, text that reads like a place is a name too.
  const isNamed = (line) =>
    selectPhrase(line) || (hasNamedRow && line.timeTokens[0].startIndex === 0 && line.phrases[0]?.kind === 'location');
  const programLines = timedLines.filter((line) => !line.isSentence && isNamed(line) && !isSharedTimeLine(line));
  const isProgram = dateLine.timeTokens.length === 0 && programLines[0] === timedLines[0];
  const isDayHeading = layout === 'row' && selectPhrase(dateLine)?.kind === 'day';
  return isProgram && (isDayHeading || programLines.length >= (layout === 'poster' ? 3 : 2)) ? programLines : [];
}

/** A table prints a date once, and starts that day's further rows with their time. */
function findSameDayRows({ dateLine, detailLines, layout }) {
  if (layout !== 'row' || dateLine.timeTokens.length === 0) return [];
  return detailLines.filter((line) => {
    const [time] = listTimes(line);
    return time?.isNamed && time.role === 'plain' && time.startIndex === 0 && !line.isSentence;
  });
}

/** A routine such as `Choir every Tuesday at 4pm` gives no time to rows on other weekdays or beside timed rows. */
function filterApplicableLines(sharedTimeLines, groups) {
  const hasTimedRow = groups.some(({ dateLine }) => dateLine.timeTokens.length > 0);
  const rowWeekdays = [...new Set(groups.map(({ dateLine }) => getWeekdayIndex(dateLine.spans[0].startDate)))];
  return sharedTimeLines.filter(({ foldedText }) => {
    if (/\b(all|unless)\b/.test(foldedText)) return true;
    const weekdays = (foldedText.match(WEEKDAY_PATTERN) ?? []).map((name) => WEEKDAY_INDEX_BY_NAME.get(name));
    return weekdays.length > 0 ? rowWeekdays.every((weekday) => weekdays.includes(weekday)) : !hasTimedRow;
  });
}

/** Returns the lines whose time applies to each group that prints none. */
function findSharedTimeLines(groups, lines) {
  const markedLines = lines.filter(isSharedTimeLine);
  if (markedLines.length > 0) return filterApplicableLines(markedLines, groups);
  const timedLines = lines.filter(({ timeTokens }) => timeTokens.length > 0);
  const [firstGroup, lastGroup] = [groups[0], groups.at(-1)];
  const isFooter = (line) =>
    line.index > lastGroup.dateLine.index &&
    line !== lastGroup.titleLine &&
    (firstGroup.titleLine === lastGroup.titleLine ||
      (lastGroup.layout !== 'sentence' &&
        listTimes(line).some(
          ({ role }) => role === 'start' || (lastGroup.layout === 'row' && /^times?\b/.test(line.foldedText)),
        )));
  const firstLine = (firstGroup.layout === 'stack' && firstGroup.titleLine) || firstGroup.dateLine;
  const isHeader = ({ index }) => index < Math.min(firstLine.index, firstGroup.dateLine.index);
  return timedLines.filter((line) => isFooter(line) || (isHeader(line) && firstGroup.layout !== 'sentence'));
}

function describeGroup(group, page) {
  const { dateLine, titleLine, detailLines, layout } = group;
  const options = {
    hasArrivalColumn: page.hasArrivalColumn || (layout === 'columns' && !page.hasEndColumn),
    hasEndTime: page.hasEndColumn || dateLine.spans.some(({ endDate }) => endDate),
  };
  const createDescription = (title, lines, titleScore) => {
    const times = selectTimes(lines, options);
    const location = findLocation(lines, title) ?? (layout === 'poster' ? page.location : null);
    const sittings = (times.length > 0 ? times : page.sharedTimes).slice(0, MAXIMUM_SITTING_COUNT);
    return { title, titleScore, location, layout, spans: dateLine.spans, times: sittings };
  };
  const describeProgramLine = (line) => {
    const { text, score } = selectPhrase(line) ?? line.phrases[0];
    return createDescription(text, [line], score);
  };
  const programLines = findProgramLines(group);
  if (programLines.length > 0) return programLines.map(describeProgramLine);
  const lines = [...new Set([dateLine, titleLine ?? dateLine, ...detailLines])];
  const titleScore = (titleLine && selectPhrase(titleLine)?.score) ?? 0;
  return [
    createDescription(getTitle(group, page), lines, titleScore),
    ...findSameDayRows(group).map(describeProgramLine),
  ];
}

/** Returns `{ title, titleScore, location, layout, spans, times }` for each event of groups. */
export function describeGroups(groups, lines) {
  if (groups.length === 0) return [];
  const headerLines = lines.slice(0, groups[0].dateLine.index);
  const page = {
    lines,
    headingPhrase: findFallbackPhrase(headerLines.filter(({ phrases }) => phrases[0]?.kind !== 'detail')),
    location: findLocation(lines.filter(({ spans }) => spans.length === 0)),
    sharedTimes: selectTimes(findSharedTimeLines(groups, lines), {}),
    hasArrivalColumn: hasColumnHeader(lines, ARRIVAL_HEADER_PATTERN),
    hasEndColumn: hasColumnHeader(lines, END_HEADER_PATTERN),
  };
  return groups.flatMap((group) => describeGroup(group, page)).filter(({ title }) => !isNonEventText(foldText(title)));
}
