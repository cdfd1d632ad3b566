import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { foldText } from './text.js';

const LOCALES = [enUS, es];

function listNames(unit, count) {
  return LOCALES.flatMap(({ localize }) =>
    ['wide', 'abbreviated'].flatMap((width) =>
      Array.from({ length: count }, (_, index) => [foldText(localize[unit](index, { width })), index]),
    ),
  );
}

// The literal entries are common abbreviations that date-fns never prints.
export const MONTH_INDEX_BY_NAME = new Map([...listNames('month', 12), ['sept', 8]]);
export const WEEKDAY_INDEX_BY_NAME = new Map([
  ...listNames('day', 7),
  ...Object.entries({ tues: 2, weds: 3, thur: 4, thurs: 4 }),
]);

export const MONTH_SOURCE = `(?:${[...MONTH_INDEX_BY_NAME.keys()].join('|')})`;
export const WEEKDAY_SOURCE = `(?:${[...WEEKDAY_INDEX_BY_NAME.keys()].join('|')})`;
