import { findTimeColumn, pairColumns } from './pairColumns.js';
import { findBest, hasText, selectPhrase, selectTitleLine } from './selectTitle.js';
import { startsInLowerCase } from './text.js';

const MAXIMUM_TITLE_DISTANCE = 12;
const DESCRIPTION_PATTERN = /[a-z]{2}\.$|(?: [a-z]{1,20},?){5}/;

/** Returns one record for each dated line, with the undated lines on either side of it. */
function createRecords(lines) {
  const dateLines = lines.filter(({ spans }) => spans.length > 0);
  return dateLines.map((dateLine, index) => ({
    dateLine,
    linesAbove: lines.slice((dateLines[index - 1]?.index ?? -1) + 1, dateLine.index),
    linesBelow: lines.slice(dateLine.index + 1, dateLines[index + 1]?.index),
  }));
}

/** In a list of rows, even text that reads like a place or an instruction is the row's title. */
function getLayout({ dateLine }, lines) {
  const phrase = selectPhrase(dateLine);
  if (dateLine.isSentence && (!phrase || phrase.isInSentence)) return 'sentence';
  const followsDescription = /\w{2}\. $/.test(dateLine.dateToken?.textBefore.slice(-4) ?? '') && phrase?.score < 2;
  if (followsDescription && lines[dateLine.index - 1]?.spans.length === 0) return 'sentence';
  const endsParagraph = !phrase && /\w{2}\.$/.test(dateLine.text) && lines[dateLine.index - 1]?.isSentence;
  if (endsParagraph) return 'sentence';
  const isRow = (line) => line?.spans.length > 0 && !line.isSentence && selectPhrase(line);
  const isInList = [lines[dateLine.index - 1], lines[dateLine.index + 1]].some(isRow);
  const isTrailingNote = phrase?.score < 1 && startsInLowerCase(phrase.text) && dateLine.text.endsWith('.');
  return (phrase && !isTrailingNote) || (isInList && dateLine.phrases.some(({ kind }) => kind !== 'counter'))
    ? 'row'
    : 'stack';
}

/** Splits records into runs with one layout. A month heading between two columns of dates also ends a run. */
function splitRuns(records, lines) {
  const runs = [];
  records.forEach((record, index) => {
    const layout = getLayout(record, lines);
    const startsColumn = record.linesAbove.length > 1 && record.linesBelow.length === 0 && index < records.length - 1;
    const followsColumn = records[index - 1]?.linesAbove.length === 0;
    const hasHeading = record.linesAbove.some(({ heading }) => heading.month && heading.isCalendarOnly);
    if (runs.at(-1)?.layout === layout && !(startsColumn && followsColumn && hasHeading)) {
      runs.at(-1).records.push(record);
    } else {
      runs.push({ layout, records: [record] });
    }
  });
  return runs;
}

/** Returns the best title among nearbyLines, which are ordered by their distance from dateLine. */
function findNearbyTitle(nearbyLines, dateLine) {
  const candidates = nearbyLines
    .slice(0, MAXIMUM_TITLE_DISTANCE)
    .filter(hasText)
    .map((line, distance) => {
      const score = selectPhrase(line)?.score ?? -Infinity;
      const blockBonus = line.blockIndex === dateLine.blockIndex ? 2 : 0;
      const isDescription = line.isSentence || DESCRIPTION_PATTERN.test(line.text);
      const rank = 2 + Math.min(score, 1) + score * 0.4 + blockBonus - distance - (isDescription ? 1.75 : 0);
      return { line, rank };
    });
  return findBest(candidates, ({ rank }) => rank);
}

/** Where most titles are at one offset from their dates, the text at that offset is the title in the other records too. */
function alignTitleLines(records, titles) {
  const offsets = records.map(({ dateLine }, index) => titles[index] && titles[index].line.index - dateLine.index);
  const commonOffset = [-1, 1, -2, 2].find(
    (offset) => offsets.filter((each) => each === offset).length > records.length / 2,
  );
  return records.map(({ dateLine, linesAbove, linesBelow }, index) => {
    const line = [...linesAbove, ...linesBelow].find((each) => each.index === dateLine.index + commonOffset);
    return titles[index]?.line ?? (line && hasText(line) && !line.isSentence ? line : undefined);
  });
}

/** Decides once for the whole run whether titles stand above or below their dates. */
function groupStacks(records) {
  const titlesAbove = records.map(({ linesAbove, dateLine }) => findNearbyTitle([...linesAbove].reverse(), dateLine));
  const titlesBelow = records.map(({ linesBelow, dateLine }) => findNearbyTitle(linesBelow, dateLine));
  const sumRanks = (titles) => titles.reduce((sum, title) => sum + Math.max(title?.rank ?? 0, 0), 0);
  const enclosedTitleCount = records.filter(({ dateLine, linesBelow }, index) => {
    const timeLine = [dateLine, ...linesBelow].find(({ timeTokens }) => timeTokens.length > 0);
    return !timeLine?.isSentence && timeLine?.index >= titlesBelow[index]?.line.index;
  }).length;
  const pageHeadingPenalty = titlesAbove[0]?.line.index === 0 && records.length > 1 ? 1.5 : 0;
  const isBelow =
    titlesBelow.filter(Boolean).length > records.length / 2 &&
    sumRanks(titlesBelow) + enclosedTitleCount > sumRanks(titlesAbove) - pageHeadingPenalty;
  const titleLines = alignTitleLines(records, isBelow ? titlesBelow : titlesAbove);
  let sharedTitleLine;
  return records.map((record, index) => {
    const titleLine = titleLines[index];
    if (!isBelow) sharedTitleLine = titleLine ?? sharedTitleLine;
    return { ...record, titleLine: titleLine ?? sharedTitleLine, layout: 'stack' };
  });
}

function startsWithTime({ timeTokens }) {
  return timeTokens.length > 0 && /^(at |from )?$/.test(timeTokens[0].textBefore);
}

function groupRun({ layout, records }, lines) {
  const dateLines = records.map(({ dateLine }) => dateLine);
  if (layout === 'sentence') {
    let titleLine;
    return records.map((record) => {
      const candidateLines = [...record.linesAbove.slice(-MAXIMUM_TITLE_DISTANCE), record.dateLine];
      titleLine = selectTitleLine(lines, candidateLines, record.dateLine) ?? titleLine;
      return { ...record, titleLine, layout };
    });
  }
  const innerRecords = records.slice(0, -1);
  if (layout === 'row') {
    const isColumn = records.length > 1 && innerRecords.every(({ linesBelow }) => linesBelow.length === 0);
    const timeLines = isColumn ? findTimeColumn(records.at(-1).linesBelow, records.length) : undefined;
    return records.map((record, index) => ({
      ...record,
      titleLine: record.dateLine,
      // Text below a list of one-line rows is the list's footer, unless it is a further row of the last day.
      detailLines: timeLines?.[index] ?? (isColumn ? record.linesBelow.filter(startsWithTime) : undefined),
      layout,
    }));
  }

  if (innerRecords.some(({ linesBelow }) => !linesBelow.some(hasText))) {
    const regionLines = [records[0].linesAbove, ...records.map((record) => [record.dateLine, record.linesBelow])];
    const groups = pairColumns(regionLines.flat(2), dateLines);
    if (groups) return groups;
  }
  if (records.length > 1 && !innerRecords.some(({ linesBelow }) => linesBelow.some(selectPhrase))) {
    const titleLine = selectTitleLine(lines, records[0].linesAbove, dateLines[0]);
    return records.map((record) => ({ ...record, titleLine, layout: 'poster' }));
  }
  return groupStacks(records);
}

/** A group's details run from its first line to the first line of the next group. */
function addDetailLines(group, nextGroup) {
  if (group.detailLines) return group;
  const nextTitleIndex = nextGroup?.titleLine?.index > group.dateLine.index ? nextGroup.titleLine.index : Infinity;
  const hasTitleAbove = group.titleLine?.index >= group.linesAbove[0]?.index;
  const detailLines = [
    ...group.linesBelow.filter(({ index }) => index < nextTitleIndex),
    ...group.linesAbove.filter(({ index }) => hasTitleAbove && index > group.titleLine.index),
  ];
  return { ...group, detailLines };
}

/**
 * Returns `{ dateLine, titleLine, detailLines, layout }` for each dated line. The layout is 'poster' (one title for
 * the page), 'row' (title and date on one line), 'stack' (on neighboring lines), 'columns' or 'sentence'.
 */
export function groupTokens(lines) {
  const records = createRecords(lines);
  if (records.length === 1) {
    const [{ dateLine, linesAbove, linesBelow }] = records;
    const titleLine = selectTitleLine(lines, lines, dateLine);
    return [{ dateLine, titleLine, detailLines: [...linesBelow, ...linesAbove.reverse()], layout: 'poster' }];
  }
  const groups = splitRuns(records, lines).flatMap((run) => groupRun(run, lines));
  return groups.map((group, index) => addDetailLines(group, groups[index + 1]));
}
