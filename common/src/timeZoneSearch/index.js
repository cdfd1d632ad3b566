import { IANA_ALIAS_MAP, WINDOWS_TO_IANA_MAP } from 'windows-iana';
import { isValidTimeZone } from '../time/index.js';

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

/** The principal zone of each offset region comes first, so that a country's largest cities lead its results. */
function buildSearchIndex() {
  const principalZones = new Set(
    WINDOWS_TO_IANA_MAP.filter(({ territory }) => territory === WORLD_TERRITORY).flatMap(({ iana }) => iana),
  );
  return IANA_ALIAS_MAP.map(({ description, alias }) => ({
    timeZone: alias[0],
    words: normalizeWords(`${description} ${alias}`),
  })).sort((left, right) => principalZones.has(right.timeZone) - principalZones.has(left.timeZone));
}

/** Returns the city and country of an IANA time zone, in English. */
export function describeTimeZone(timeZone) {
  return IANA_ALIAS_MAP.find(({ alias }) => alias.includes(timeZone))?.description ?? timeZone.replaceAll('_', ' ');
}

/** Returns the time zones in whose city, country or IANA names every word of `query` starts a word. */
export function searchTimeZones(query) {
  searchIndex ??= buildSearchIndex();
  const queryWords = normalizeWords(query).trim().split(' ');
  return searchIndex
    .filter(({ words }) => queryWords.every((word) => words.includes(` ${word}`)))
    .slice(0, MAX_RESULT_COUNT)
    .map(({ timeZone }) => timeZone)
    .filter(isValidTimeZone);
}
