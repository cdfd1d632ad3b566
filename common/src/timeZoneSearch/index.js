import { IANA_ALIAS_MAP, WINDOWS_TO_IANA_MAP } from 'windows-iana';
import { isValidTimeZone } from '../time/index.js';
import { SPANISH_PLACE_NAMES } from './spanishPlaceNames.js';

const MAX_RESULT_COUNT = 30;
const WORLD_TERRITORY = '001';

let searchIndex;

/** Returns lower-case words without diacritics, each preceded by a space. */
function normalizeWords(text) {
  return ` ${text}`
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[\s/_,.()-]+/g, ' ');
}

function translateToSpanish(description) {
  return description
    .replace(/^(\d+) hours? ahead of UTC$/, 'UTC+$1')
    .replace(/^(\d+) hours? behind UTC$/, 'UTC-$1')
    .split(', ')
    .map((placeName) => SPANISH_PLACE_NAMES[placeName] ?? placeName)
    .join(', ');
}

/** The principal zone of each offset region comes first, so that a country's largest cities lead its results. */
function buildSearchIndex() {
  const principalZones = new Set(
    WINDOWS_TO_IANA_MAP.filter(({ territory }) => territory === WORLD_TERRITORY).flatMap(({ iana }) => iana),
  );
  return IANA_ALIAS_MAP.map(({ description, alias }) => ({
    timeZone: alias[0],
    descriptionWords: normalizeWords(`${description} ${translateToSpanish(description)}`),
    aliasWords: normalizeWords(alias.join()),
  })).sort((left, right) => principalZones.has(right.timeZone) - principalZones.has(left.timeZone));
}

/** Returns the city and country of an IANA time zone, in Spanish for language='es' and otherwise in English. */
export function describeTimeZone(timeZone, language) {
  const description = IANA_ALIAS_MAP.find(({ alias }) => alias.includes(timeZone))?.description;
  if (!description) return timeZone.replaceAll('_', ' ');
  return language === 'es' ? translateToSpanish(description) : description;
}

/**
 * Returns the time zones in whose English, Spanish or IANA names every word of `query` starts a word. A zone that
 * matches only through an IANA name, which the user does not see, follows the others.
 */
export function searchTimeZones(query) {
  searchIndex ??= buildSearchIndex();
  const queryWords = normalizeWords(query).trim().split(' ');
  const matchesQuery = (words) => queryWords.every((word) => words.includes(` ${word}`));
  return searchIndex
    .filter(({ descriptionWords, aliasWords }) => matchesQuery(descriptionWords + aliasWords))
    .sort((left, right) => matchesQuery(right.descriptionWords) - matchesQuery(left.descriptionWords))
    .slice(0, MAX_RESULT_COUNT)
    .map(({ timeZone }) => timeZone)
    .filter(isValidTimeZone);
}
