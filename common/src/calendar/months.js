import { addDaysToDate } from '../time/index.js';

const getMonthIndex = (date) => Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7)) - 1;

function formatMonthStart(monthIndex) {
  return `${String(Math.floor(monthIndex / 12)).padStart(4, '0')}-${String((monthIndex % 12) + 1).padStart(2, '0')}-01`;
}

export function getMonthStartDate(date) {
  return formatMonthStart(getMonthIndex(date));
}

export function countMonthsBetween(startDate, endDate) {
  return getMonthIndex(endDate) - getMonthIndex(startDate);
}

/** Keeps the day of the month, or gives the last day of a shorter month. */
export function addMonthsToDate(date, monthCount) {
  const lastDate = addDaysToDate(formatMonthStart(getMonthIndex(date) + monthCount + 1), -1);
  const sameDayDate = lastDate.slice(0, 8) + date.slice(8);
  return sameDayDate < lastDate ? sameDayDate : lastDate;
}
