import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { RRuleTemporal } from 'rrule-temporal';
import { addDaysToDate, getUtcDate } from '../time/index.js';
import { compileRecurrence } from './recurrenceRules.js';

const PATTERNS = [
  'DAILY',
  'DAILY;BYDAY=MO',
  'WEEKLY',
  'WEEKLY;BYDAY=SU,WE',
  'WEEKLY;BYDAY=SU,MO;WKST=SU',
  'WEEKLY;BYDAY=MO,FR;BYSETPOS=1',
  'WEEKLY;BYMONTH=3',
  'MONTHLY',
  'MONTHLY;BYMONTHDAY=5',
  'MONTHLY;BYMONTHDAY=31',
  'MONTHLY;BYMONTHDAY=-1',
  'MONTHLY;BYMONTHDAY=1,15',
  'MONTHLY;BYDAY=2TU',
  'YEARLY',
  'YEARLY;BYMONTH=1,6',
  'YEARLY;BYMONTHDAY=15',
  'YEARLY;BYMONTH=1;BYMONTHDAY=1',
  'YEARLY;BYWEEKNO=20',
  'YEARLY;BYYEARDAY=100',
];

const compileRule = (rrule, start) => compileRecurrence({ start, end: start, allDay: true, rrule });

test('lists the dates of an independently evaluated rule, whichever series were queried before', () => {
  const scenario = fc.record({
    pattern: fc.constantFrom(...PATTERNS),
    interval: fc.integer({ min: 1, max: 3 }),
    count: fc.constantFrom(undefined, undefined, 1, 6),
    dayOffset: fc.nat(1400),
  });
  const property = fc.property(scenario, ({ pattern, interval, count, dayOffset }) => {
    const start = addDaysToDate('2023-01-01', dayOffset);
    const endDate = addDaysToDate(start, /DAILY|WEEKLY/.test(pattern) ? 120 : 800);
    const rrule = `FREQ=${pattern};INTERVAL=${interval}`;
    const ruleDates = new RRuleTemporal({ rruleString: `DTSTART:${start.replaceAll('-', '')}T000000\nRRULE:${rrule}` })
      .between(new Date(start), new Date(endDate), true)
      .map(({ epochMilliseconds }) => getUtcDate(epochMilliseconds));
    const expectedDates = [...new Set([start, ...ruleDates])].slice(0, count);

    const { listDates } = compileRule(count ? `${rrule};COUNT=${count}` : rrule, start);
    const lastDate = expectedDates.at(-1);
    assert.deepEqual(listDates(lastDate, lastDate), [lastDate]);
    assert.equal(listDates(addDaysToDate(lastDate, -20), lastDate).at(-1), lastDate);
    assert.deepEqual(listDates('2022-01-01', endDate), expectedDates);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('lists the dates of a series whose pattern was first queried for a series that is centuries older', () => {
  const rrule = 'FREQ=DAILY;BYMONTH=3;BYMONTHDAY=7;BYSETPOS=1';
  compileRule(rrule, '1500-03-07').listDates('1500-01-01', '1501-01-01');
  assert.deepEqual(compileRule(rrule, '2026-03-07').listDates('2027-01-01', '2028-01-01'), ['2027-03-07']);
});

test('returns null for SKIP without RSCALE', () => {
  assert.equal(compileRule('FREQ=MONTHLY;SKIP=FORWARD', '2027-01-31'), null);
});
