import { getInstant } from '../time/index.js';
import { getProperties, getText, parseProperties } from './components.js';
import { createCustomTimeZone } from './createCustomTimeZone.js';
import { parseTimeValue } from './timeValues.js';
import { findDescribedTimeZone, findNamedTimeZone, REPRESENTATIVE_TIME_ZONES } from './timeZoneNames.js';

const normalizeZoneId = (zoneId) => zoneId.replace(/["\\]/g, '').trim();

/** Returns the VTIMEZONE that a name such as `GMT+05:30` or `(UTC-07:00) Arizona` stands for. */
function defineFixedOffset(zoneId) {
  const offset = /^\(?(?:UTC|GMT)? ?([+-][\d:]+)(?:\)|$)/i.exec(zoneId)?.[1];
  return offset && { children: [{ lines: ['DTSTART:19700101', `TZOFFSETTO:${offset}`] }] };
}

/**
 * Returns `readTimes(component, propertyName, floatingTimeZone?)`, which gives each value of a property as null if it
 * is invalid, as `{ date, time: null }`, or as `{ date, time, instant, timeZone, warning?, periodEnd? }`.
 */
export function createTimeReader(components, defaultTimeZone) {
  const definitionsByKey = new Map();
  for (const definition of components.filter(({ name }) => name === 'VTIMEZONE').map(parseProperties)) {
    definitionsByKey.set(
      `${definition.calendarIndex}/${normalizeZoneId(getText(definition, 'tzid')).toLowerCase()}`,
      definition,
    );
  }
  const resolversByKey = new Map();

  function createResolver(zoneId, fileDefinition) {
    const namedZone = findNamedTimeZone(zoneId);
    const knownZone = namedZone ?? findDescribedTimeZone(zoneId);
    const definition = fileDefinition ?? (!knownZone && defineFixedOffset(zoneId));
    const customZone = !namedZone && definition && createCustomTimeZone(definition);
    const createWarning = (code) => ({ code, params: { zone: zoneId.slice(0, 80) } });
    if (!customZone) {
      const timeZone = knownZone ?? defaultTimeZone;
      return (localTime) => ({
        instant: getInstant(localTime, timeZone),
        timeZone,
        warning: !knownZone && createWarning('unknown-time-zone'),
      });
    }
    const candidates = [knownZone ?? defaultTimeZone, defaultTimeZone, ...REPRESENTATIVE_TIME_ZONES];
    return (localTime) => {
      const { timeZone, isExact } = customZone.findClosestMatch(localTime, candidates);
      const instant = Date.parse(`${localTime}Z`) - customZone.getLocalOffsetMs(localTime);
      return {
        instant,
        timeZone,
        warning: !isExact && { ...createWarning('approximate-time-zone'), isForRepeats: true },
      };
    };
  }

  function resolveLocalTime(localTime, zoneId, calendarIndex) {
    const key = `${calendarIndex}/${zoneId.toLowerCase()}`;
    if (!resolversByKey.has(key)) resolversByKey.set(key, createResolver(zoneId, definitionsByKey.get(key)));
    return resolversByKey.get(key)(localTime);
  }

  function readTime(text, { zoneId, calendarIndex, floatingTimeZone }) {
    const value = parseTimeValue(text);
    if (!value?.time) return value;
    const localTime = `${value.date}T${value.time}`;
    if (value.offsetMs !== null)
      return { instant: Date.parse(`${localTime}Z`) - value.offsetMs, timeZone: 'UTC', ...value };
    if (zoneId) return { ...value, ...resolveLocalTime(localTime, zoneId, calendarIndex) };
    return { instant: getInstant(localTime, floatingTimeZone), timeZone: floatingTimeZone, ...value };
  }

  return (component, propertyName, floatingTimeZone = defaultTimeZone) =>
    getProperties(component, propertyName).flatMap(({ params, values }) => {
      const options = {
        zoneId: normalizeZoneId(String(params.tzid ?? '')),
        calendarIndex: component.calendarIndex,
        floatingTimeZone,
      };
      return values
        .filter((text) => text.trim())
        .map((text) => {
          const [startText, endText] = text.split('/');
          const start = readTime(startText, options);
          return start && endText ? { ...start, periodEnd: readTime(endText, options) ?? endText } : start;
        });
    });
}
