import * as v from 'valibot';
import { compileRecurrence } from '../calendar/index.js';
import { eventDefinition } from '../collections/definitions/calendar.js';
import { LIMITS } from '../limits/index.js';
import { getProperties, getText, parseProperties, splitComponents } from './components.js';
import { convertRuleSet } from './convertRuleSet.js';
import { convertOrphanOverrides, convertSeries, isCancelled } from './convertSeries.js';
import { createTimeReader } from './createTimeReader.js';
import { groupRevisions } from './groupRevisions.js';
import { checkEventCount, checkIcsFileSize } from './IcsFileError.js';
import { readEventFields, truncateText } from './readEventFields.js';
import { isRuleTooFrequent, readRules } from './readRules.js';

const ITEMS_PER_STEP = 200;
const NON_EVENT_NAMES = ['VTODO', 'VJOURNAL', 'VFREEBUSY'];
const SKIP_CODES = [
  'cancelled',
  'file-truncated',
  'incomplete-event',
  'invalid-start',
  'not-an-event',
  'out-of-range',
  'repeat-empty',
  'repeat-too-complex',
  'repeat-too-frequent',
  'superseded',
];

function convertGroup({ id, component, overrideComponents }, context) {
  if (!component) return convertOrphanOverrides(id, overrideComponents, context);
  const skipEvent = (code, params) => {
    context.addWarning(component, code, params);
    return [];
  };
  if (isCancelled(component)) return skipEvent('cancelled', { eventId: id });
  const [start] = context.readTimes(component, 'dtstart');
  if (!start) return skipEvent('invalid-start');
  if (isRuleTooFrequent(component)) return skipEvent('repeat-too-frequent');
  const event = { id, ...readEventFields(component, start, context) };
  const { rules, exclusionRules } = readRules(component, { event, start }, context);
  if (rules.length > 1 || exclusionRules.length > 0) {
    const events = convertRuleSet(event, { component, overrideComponents, rules, exclusionRules }, context);
    return events ?? skipEvent('repeat-too-complex');
  }
  if (rules[0] === null) context.addWarning(component, 'invalid-repeat');
  const series = { rrule: rules[0] ?? null, ...event };
  const recurrence = compileRecurrence(series);
  if (recurrence && recurrence.lastDate < recurrence.firstDate) {
    return [...skipEvent('repeat-empty', { eventId: id }), ...convertOrphanOverrides(id, overrideComponents, context)];
  }
  return convertSeries(series, { component, overrideComponents }, context);
}

function convertToValidEvents(group, context) {
  try {
    return convertGroup(group, context).map(({ id, ...fields }) => ({
      id,
      ...v.parse(eventDefinition.schema, fields),
    }));
  } catch (error) {
    // Every other field is already within its limit, so either error means a date outside the years 100 to 9999.
    if (!(error instanceof RangeError || v.isValiError(error))) throw error;
    context.addWarning(group.component ?? group.overrideComponents[0], 'out-of-range');
    return [];
  }
}

function* mapInSteps(items, transformItem, { fromProgress, toProgress }) {
  const results = [];
  for (const [index, item] of items.entries()) {
    if (index % ITEMS_PER_STEP === 0) yield fromProgress + ((toProgress - fromProgress) * index) / items.length;
    results.push(transformItem(item));
  }
  return results;
}

function countListedDates(component) {
  return ['rdate', 'exdate']
    .flatMap((name) => getProperties(component, name))
    .reduce((count, { values }) => count + values.length, 0);
}

/** parseIcsFile as a generator that yields its progress from 0 to 1, so that a caller can keep the screen responsive. */
export function* parseIcsFileInSteps(text, { timeZone, defaultTitle = '(No title)' }) {
  checkIcsFileSize(text.length);
  const { components, truncatedLineNumber } = splitComponents(text);
  const warnings = [];
  function addWarning(component, code, params = {}) {
    const title = truncateText(getText(component, 'summary'), LIMITS.titleLength) || null;
    warnings.push({ code, isSkipped: SKIP_CODES.includes(code), title, lineNumber: component.lineNumber, params });
  }

  const eventComponents = [];
  for (const component of yield* mapInSteps(components, parseProperties, { fromProgress: 0, toProgress: 0.3 })) {
    if (NON_EVENT_NAMES.includes(component.name)) addWarning(component, 'not-an-event');
    else if (component.name === 'VEVENT' && component.isIncomplete) addWarning(component, 'incomplete-event');
    else if (component.name === 'VEVENT') eventComponents.push(component);
  }
  if (truncatedLineNumber) addWarning({ properties: [], lineNumber: truncatedLineNumber }, 'file-truncated');
  checkEventCount(eventComponents.reduce((count, component) => count + countListedDates(component), 0));

  const context = {
    timeZone,
    defaultTitle,
    addWarning,
    readTimes: createTimeReader(components, timeZone),
    combinedRuleCount: 0,
  };
  const eventLists = yield* mapInSteps(
    groupRevisions(eventComponents, context),
    (group) => convertToValidEvents(group, context),
    { fromProgress: 0.3, toProgress: 1 },
  );
  const eventsById = new Map(eventLists.flat().map((event) => [event.id, event]));
  return {
    events: [...eventsById.values()],
    warnings: warnings.sort((left, right) => left.lineNumber - right.lineNumber),
  };
}

/**
 * Returns the `events` of an iCalendar file, each with an id derived from its UID, and `warnings`, each
 * `{ code, isSkipped, title, lineNumber, params }`. options.timeZone applies to floating times. Throws an IcsFileError
 * if the text is not a calendar or exceeds a limit.
 */
export function parseIcsFile(text, options) {
  const steps = parseIcsFileInSteps(text, options);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
