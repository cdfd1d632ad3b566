import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildEventTimeFields } from '@porchlight/common/calendar';
import { initializeTranslations } from '../../i18n/index.js';
import { describeTimeOnDate } from './describeEvents.js';

const DATES = ['2027-03-01', '2027-03-02', '2027-03-03'];
const OCCURRENCE = {
  startDate: DATES[0],
  endDate: DATES[2],
  ...buildEventTimeFields({ start: `${DATES[0]}T13:30`, end: `${DATES[2]}T01:00` }, 'UTC'),
};

for (const [languageTag, uses24HourClock, expectedTexts] of [
  ['en-GB', true, ['From 13:30', 'All day', 'Until 01:00']],
  ['es-ES', true, ['Desde las 13:30', 'Todo el día', 'Hasta la 01:00']],
  ['es-US', false, ['Desde la 1:30 PM', 'Todo el día', 'Hasta la 1:00 AM']],
]) {
  test(`describeTimeOnDate describes each date of a three-day occurrence for languageTag=${languageTag}`, () => {
    initializeTranslations({ languageTag, uses24HourClock });
    assert.deepEqual(
      DATES.map((date) => describeTimeOnDate(OCCURRENCE, date, 'UTC')),
      expectedTexts,
    );
  });
}
