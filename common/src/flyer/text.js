/** Lower-cases text and strips its accents. Every index of the result is valid in the input. */
export function foldText(text) {
  if (!/[^\t -~]/.test(text)) return text.toLowerCase();
  return text.replace(/[A-ZÀ-ž]/g, (character) => character.normalize('NFD')[0].toLowerCase());
}

export function splitWords(text) {
  return text.split(/\s+/).filter(Boolean);
}

export function countWords(text) {
  return splitWords(text).length;
}

export function isUpperCase(text) {
  return text === text.toUpperCase() && text !== text.toLowerCase();
}

export function startsInLowerCase(text) {
  return /^[a-zß-ÿ]/.test(text);
}

/** Turns white-space-separated terms into a regular expression group. `_` in a term stands for a space. */
export function joinTerms(terms) {
  return `(?:${splitWords(terms).join('|').replaceAll('_', ' ')})`;
}

/** Returns a pattern that finds any of the terms, as whole words, in folded text. */
export function compileTerms(terms) {
  return new RegExp(`\\b${joinTerms(terms)}\\b`);
}
