import { IANA_ALIAS_MAP, WINDOWS_TO_IANA_MAP } from 'windows-iana';
import { isValidTimeZone } from '../time/index.js';

const WORLD_TERRITORY = '001';
const MAX_NAME_LENGTH = 200;

/** Leaves out ambiguous abbreviations such as CST and IST. */
const ZONES_BY_ABBREVIATION = new Map(
  Object.entries({
    UTC: ['GMT'],
    'America/New_York': ['EST', 'EDT'],
    'America/Denver': ['MST', 'MDT'],
    'America/Los_Angeles': ['PST', 'PDT'],
    'Europe/Berlin': ['CET', 'CEST'],
    'Europe/Athens': ['EET', 'EEST'],
  }).flatMap(([zone, abbreviations]) => abbreviations.map((abbreviation) => [abbreviation, zone])),
);

const zonesByWindowsName = new Map(
  WINDOWS_TO_IANA_MAP.filter(({ territory }) => territory === WORLD_TERRITORY).map(({ windowsName, iana }) => [
    windowsName.toLowerCase(),
    iana[0],
  ]),
);

/** One IANA zone for each set of rules in common use. */
export const REPRESENTATIVE_TIME_ZONES = [...zonesByWindowsName.values()];

/** Resolves a Windows name or an IANA name, also after a prefix such as `/mozilla.org/20050126_1/`. */
export function findNamedTimeZone(name) {
  if (/^(UTC|Z)$/i.test(name)) return 'UTC';
  const segments = name.slice(-MAX_NAME_LENGTH).split('/');
  // Engines disagree on abbreviations such as IST, and an event must be valid on every member's device.
  const ianaNames =
    segments.length > 1 ? [-3, -2].map((index) => segments.slice(index).join('/').replaceAll(' ', '_')) : [];
  return zonesByWindowsName.get(segments.at(-1).toLowerCase()) ?? ianaNames.find(isValidTimeZone);
}

/** Resolves a display name, such as `(UTC+01:00) Amsterdam, Berlin`, `Eastern Time (US & Canada)` or `PST`. */
export function findDescribedTimeZone(name) {
  // `GMT+0200` is an offset, not GMT Standard Time.
  if (/^(UTC|GMT) ?[+-]/i.test(name)) return undefined;
  const words =
    name
      .slice(0, MAX_NAME_LENGTH)
      .toLowerCase()
      .replace(/^\(.*?\)/, '')
      .match(/[a-z.]+/g) ?? [];
  const region = words.join(' ').replace(/( (standard|daylight|summer))?( time)?( us( and)? canada)?$/, '');
  const isCityNamed = (zone) =>
    /^(A|Europe|Indian|Pacific)\w*\//.test(zone) &&
    `_${words.join('_')}_`.includes(`_${zone.split('/').at(-1).toLowerCase()}_`);
  return [
    ZONES_BY_ABBREVIATION.get(name.toUpperCase()),
    IANA_ALIAS_MAP.find(({ alias }) => alias.includes(name))?.alias[0],
    zonesByWindowsName.get(`${region} standard time`),
    IANA_ALIAS_MAP.map(({ alias }) => alias[0]).find(isCityNamed),
    IANA_ALIAS_MAP.find(({ alias }) => alias.some(isCityNamed))?.alias[0],
  ].find((zone) => zone && isValidTimeZone(zone));
}
