import { foldItemText, getItemKey, groupByItemKey } from './getItemKey.js';

const HISTORY_SIZE = 300;
const SUGGESTION_COUNT = 8;

/** Returns `history`, which is most recent first, with `texts` at its start. */
export function addToItemHistory(history, texts) {
  const textsByFoldedText = new Map([...texts, ...history].map((text) => [foldItemText(text), text]));
  return [...textsByFoldedText.values()].slice(0, HISTORY_SIZE);
}

/** Returns the input of findSuggestions. */
export function buildSuggestionIndex(history, listItems) {
  const checkedTexts = listItems.filter(({ checked }) => checked).map(({ text }) => text);
  return {
    entries: [...history, ...checkedTexts].map((text) => ({ text, foldedText: ` ${foldItemText(text)}` })),
    uncheckedItemsByKey: groupByItemKey(listItems.filter(({ checked }) => !checked)),
  };
}

/** Returns the most recent names in which a word starts with typedText, except those of unchecked items. */
export function findSuggestions({ entries, uncheckedItemsByKey }, typedText) {
  const prefix = ` ${foldItemText(typedText)}`;
  const textsByKey = new Map();
  for (const { text } of entries.filter(({ foldedText }) => foldedText.includes(prefix))) {
    const key = getItemKey(text);
    if (!uncheckedItemsByKey.has(key) && !textsByKey.has(key)) textsByKey.set(key, text);
    if (textsByKey.size === SUGGESTION_COUNT) break;
  }
  return [...textsByKey.values()];
}
