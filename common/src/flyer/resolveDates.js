import { isExists } from 'date-fns/isExists';
import { lightFormat } from 'date-fns/lightFormat';
import { addDaysToDate, countDaysBetween, getWeekdayIndex } from '../time/index.js';

const SCHOOL_YEAR_FIRST_MONTH = 8;
const MAXIMUM_HEADING_YEAR_DISTANCE = 2;
const WEEK_HEADING_PATTERN = /\b(week (of|beginning|commencing)|w\/c|semana del)\b/;

function formatDate(year, month, day) {
  return isExists(year, month - 1, day) ? lightFormat(new Date(year, month - 1, day), 'yyyy-MM-dd') : null;
}

function splitNumbers(numericText) {
  return numericText.split(/\D/).map(Number);
}

/** The locale gives the order of day and month, unless the flyer's own dates are valid only in the other order. */
function detectNumericOrder(lines, isMonthFirst) {
  const numberPairs = lines
    .flatMap(({ dateToken }) => dateToken?.parts ?? [])
    .filter(({ numericText }) => numericText)
    .map(({ numericText }) => splitNumbers(numericText))
    .filter(([first, second]) => Math.max(first, second) <= 31 && Math.min(first, second) <= 12);
  const hasDayFirst = numberPairs.some(([first]) => first > 12);
  const hasMonthFirst = numberPairs.some(([, second]) => second > 12);
  const isOrderProven = hasDayFirst !== hasMonthFirst;
  return { isOrderProven, isMonthFirst: isOrderProven ? hasMonthFirst : isMonthFirst };
}

function readNumericPart(part, { isMonthFirst, isOrderProven }) {
  const [first, second, third] = splitNumbers(part.numericText);
  if (first > 999) return { ...part, year: first, month: second, day: third };
  const [month, day] = second > 12 || (isMonthFirst && first <= 12) ? [first, second] : [second, first];
  const isAmbiguous = !isOrderProven && day <= 12 && day !== month;
  return { ...part, month, day, year: third < 100 ? 2000 + third : third, isAmbiguous };
}

function inferYear({ month, day, weekdayIndex }, context) {
  const { schoolYear, printedYear, printedYearMonth, referenceYear } = context;
  if (!schoolYear && !printedYear) return referenceYear;
  const year = printedYear
    ? printedYear + (printedYearMonth - month > 6 ? 1 : 0)
    : schoolYear + (month < SCHOOL_YEAR_FIRST_MONTH ? 1 : 0);
  const matchesWeekday = (candidate) => new Date(candidate, month - 1, day).getDay() === weekdayIndex;
  return [year, referenceYear, ...(schoolYear ? [schoolYear, schoolYear + 1] : [])].find(matchesWeekday) ?? year;
}

function listDoubts(part, date, year) {
  if (part.weekdayIndex === getWeekdayIndex(date)) return [];
  return [
    part.weekdayIndex !== undefined && { code: 'weekday-mismatch', printedWeekdayIndex: part.weekdayIndex },
    part.isAmbiguous && {
      code: 'ambiguous-date',
      printedText: part.numericText,
      alternativeDate: formatDate(year, part.day, part.month),
    },
  ].filter(Boolean);
}

function resolveParts(parts, context) {
  const spans = [];
  for (const printedPart of parts) {
    const part = printedPart.numericText
      ? readNumericPart(printedPart, context)
      : { ...printedPart, month: printedPart.month ?? context.headingMonth };
    if (part.weekdayIndex !== undefined) part.month ??= context.previousMonth;
    const year = part.year ?? inferYear(part, context);
    const date = formatDate(year, part.month, part.day);
    if (!date) continue;
    const span = spans.at(-1);
    if (part.isRangeEnd && span) {
      const startYear = Number(span.startDate.slice(0, 4));
      const endDates = [part.year ?? startYear, startYear + 1].map((year) => formatDate(year, part.month, part.day));
      span.endDate = endDates.find((endDate) => endDate >= span.startDate) ?? null;
    } else {
      spans.push({ startDate: date, endDate: null, doubts: listDoubts(part, date, year) });
    }
    context.previousMonth = part.month;
    if (year >= context.referenceYear && (context.printedYear || (part.year && !context.schoolYear))) {
      Object.assign(context, { printedYear: year, printedYearMonth: part.month });
    }
  }
  return spans;
}

function applyHeading({ heading, isSentence }, context) {
  const isNear = (year) => Math.abs(year - context.referenceYear) <= MAXIMUM_HEADING_YEAR_DISTANCE;
  if (isNear(heading.schoolYear)) Object.assign(context, { schoolYear: heading.schoolYear, printedYear: undefined });
  if (isSentence || (heading.year && !isNear(heading.year))) return;
  if (heading.month && (heading.isCalendarOnly || !context.hasPlainMonthHeading)) {
    Object.assign(context, { headingMonth: heading.month, hasPlainMonthHeading: heading.isCalendarOnly });
  }
  if (isNear(heading.year)) Object.assign(context, { printedYear: heading.year, printedYearMonth: heading.month });
}

/** Dates a row such as `Tuesday: odd socks` within the week that an earlier line prints. */
function resolveWeekday({ heading, isSentence, phrases }, { weekStartDate }) {
  if (!weekStartDate || heading.weekdayIndex === undefined || isSentence) return [];
  if (!phrases.some(({ score }) => score > 0)) return [];
  const dayCount = (heading.weekdayIndex - getWeekdayIndex(weekStartDate) + 7) % 7;
  return [{ startDate: addDaysToDate(weekStartDate, dayCount), endDate: null, doubts: [] }];
}

function getWeekStartDate({ foldedText }, [span]) {
  const dayCount = span?.endDate ? countDaysBetween(span.startDate, span.endDate) : 0;
  return (dayCount >= 4 && dayCount < 7) || WEEK_HEADING_PATTERN.test(foldedText) ? span?.startDate : undefined;
}

/** Gives each line its `spans`, `{ startDate, endDate, doubts }`, using the month and year headings above it. */
export function resolveDates(lines, { referenceDate, isMonthFirst }) {
  const context = { referenceYear: Number(referenceDate.slice(0, 4)), ...detectNumericOrder(lines, isMonthFirst) };
  return lines.map((line) => {
    applyHeading(line, context);
    if (!line.dateToken) return { ...line, spans: resolveWeekday(line, context) };
    const spans = resolveParts(line.dateToken.parts, context);
    context.weekStartDate = getWeekStartDate(line, spans);
    return { ...line, spans };
  });
}
