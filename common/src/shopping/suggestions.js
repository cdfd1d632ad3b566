import { foldItemText, groupByItemKey } from './getItemKey.js';

const HISTORY_SIZE = 300;
const SUGGESTION_COUNT = 8;

/** Returns `history`, which is most recent first, with `texts` at its start. */
export function addToItemHistory(history, texts) {
  const textsByFoldedText = new Map([...texts, ...history].map((text) => [foldItemText(text), text]));
  return [...textsByFoldedText.values()].slice(0, HISTORY_SIZE);
}

/** Returns the input of findSuggestions: the names in `history` and of checked items, except those still unchecked. */
export function buildSuggestionIndex(history, listItems) {
  const entries = [...history.map((text) => ({ text, checked: true })), ...listItems];
  return [...groupByItemKey(entries).values()]
    .filter((equalEntries) => equalEntries.every(({ checked }) => checked))
    .map(([{ text }]) => ({ text, foldedText: foldItemText(text) }));
}

/** Returns the most recent names in which a word starts with typedText. */
export function findSuggestions(suggestionIndex, typedText) {
  const prefix = foldItemText(typedText);
  return suggestionIndex
    .filter(({ foldedText }) => ` ${foldedText}`.includes(` ${prefix}`))
    .slice(0, SUGGESTION_COUNT)
    .map(({ text }) => text);
}
