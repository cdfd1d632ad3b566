import { hasText, selectPhrase } from './selectTitle.js';

const TITLE_HEADER_PATTERN =
  /^(event|activity|opponents?|opposition|versus|vs\.?|against|what|description|fixture|actividad|evento|rival)$/;
const DATE_HEADER_PATTERN = /^(\w+ )?(date|when|fecha)$/;
const LOCATION_HEADER_PATTERN = /^(venue|location|where|ground|place|field|lugar)$/;
const PHONE_NUMBER_PATTERN = /\d{3}[ -]\d{3}/;
const EMPTY_TIME_PATTERN = /^(tb[acd]|all day|-|n\/a)$/;

function isTimeCell(line) {
  return line.timeTokens.length > 0
    ? !selectPhrase(line) && !line.isSentence
    : EMPTY_TIME_PATTERN.test(line.foldedText);
}

function isTextCell(line) {
  return hasText(line) && line.spans.length === 0 && !line.isSentence && !isTimeCell(line);
}

function readHeadedColumn(regionLines, headerPattern, rowCount) {
  const headerIndex = regionLines.findIndex(({ foldedText }) => headerPattern.test(foldedText));
  const cells = regionLines.slice(headerIndex + 1, headerIndex + 1 + rowCount);
  return headerIndex >= 0 && cells.length === rowCount && cells.every(isTextCell) ? cells : undefined;
}

/** Slides a window of one cell for each date over the text cells, and keeps the one that reads most like titles. */
function findTitleColumn(regionLines, dateLines) {
  const rowCount = dateLines.length;
  const cells = regionLines.filter(isTextCell);
  const getLineAbove = ({ index }) => regionLines[index - regionLines[0].index - 1];
  const hasHeaders = DATE_HEADER_PATTERN.test(getLineAbove(dateLines[0])?.foldedText ?? '');
  const hasEventHeading = cells.some(
    (cell) => cell.index < Math.min(2, dateLines[0].index) && selectPhrase(cell)?.score > 3,
  );
  // Teams are often named after places.
  const locationWeight = hasEventHeading ? 0.2 : 0.6;
  const weights = cells.map((cell) => {
    const phrase = selectPhrase(cell);
    if (!phrase) return cell.phrases[0].kind === 'location' || hasHeaders ? locationWeight : -0.5;
    if (cell.index === 0 || PHONE_NUMBER_PATTERN.test(cell.text)) return 0.1;
    if (hasEventHeading && phrase.score < 2 && / [a-z]{4}/.test(phrase.text)) return 0.5;
    return (phrase.kind === 'opponent' ? 1.2 : 1) + (cell.index > dateLines[0].index ? 0.05 : 0);
  });
  let best = { weight: rowCount * (rowCount > 2 ? 0.7 : 0.9) };
  let weight = 0;

  const isHeaderCandidate = (line) => line && line.spans.length + line.timeTokens.length === 0;

  const isAbove = (cell) => cell.index < dateLines[0].index;
  const isInterleaved = cells.some((cell) => !isAbove(cell) && cell.index < dateLines.at(-1).index);
  cells.forEach((cell, index) => {
    weight += weights[index] - (weights[index - rowCount] ?? 0);
    const firstCell = cells[index - rowCount + 1];
    if (!firstCell || (!isInterleaved && isAbove(firstCell) !== isAbove(cell))) return;
    const isOneBlock = firstCell.blockIndex === cell.blockIndex && cell.blockIndex !== dateLines[0].blockIndex;
    const lacksHeader = hasHeaders && !isInterleaved && !isHeaderCandidate(getLineAbove(firstCell));
    const totalWeight = weight + (isOneBlock && rowCount > 2 ? 0.5 : 0) - (lacksHeader ? 1 : 0);
    if (totalWeight > best.weight + 0.01) best = { weight: totalWeight, endIndex: index + 1 };
  });
  return best.endIndex && cells.slice(best.endIndex - rowCount, best.endIndex);
}

/** Returns the time cells of each row, if regionLines has exactly one or two columns of them. */
export function findTimeColumn(regionLines, rowCount) {
  const cells = regionLines.filter((line) => line.spans.length === 0 && isTimeCell(line));
  if (cells.length !== rowCount && cells.length !== 2 * rowCount) return undefined;
  return cells.slice(0, rowCount).map((cell, index) => [cell, cells[index + rowCount]].filter(Boolean));
}

/**
 * Pairs the nth date with the nth title, time and location, for a table that arrived column by column or interleaved.
 * Returns undefined if regionLines has no column of titles.
 */
export function pairColumns(regionLines, dateLines) {
  const rowCount = dateLines.length;
  const titleLines =
    readHeadedColumn(regionLines, TITLE_HEADER_PATTERN, rowCount) ?? findTitleColumn(regionLines, dateLines);
  if (!titleLines) return undefined;
  const titleLineSet = new Set(titleLines);
  const otherLines = regionLines.filter((line) => !titleLineSet.has(line));
  const playedLines = titleLines.filter(({ foldedText }) => !/\bbye\b/.test(foldedText));
  const mapCells = (cells = []) => {
    const rowLines = [titleLines, playedLines].find(({ length }) => length === cells.length) ?? [];
    return new Map(rowLines.map((line, index) => [line, cells[index]]));
  };
  const columns = [
    findTimeColumn(otherLines, rowCount) ?? findTimeColumn(otherLines, playedLines.length),
    readHeadedColumn(regionLines, LOCATION_HEADER_PATTERN, rowCount) ??
      otherLines.filter((line) => isTextCell(line) && line.phrases[0].kind === 'location'),
  ].map(mapCells);
  return dateLines.map((dateLine, index) => ({
    dateLine,
    titleLine: titleLines[index],
    detailLines: columns.flatMap((column) => column.get(titleLines[index])).filter(Boolean),
    layout: 'columns',
  }));
}
