import pluralize from 'pluralize';

/** Plurals that name another thing than their singular does. */
const DISTINCT_PLURALS = ['chocolates', 'glasses', 'greens', 'peppers', 'shorts'];

/** Removes the differences of case, accents and spacing. */
export function foldItemText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replaceAll('’', "'")
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

/** Returns a string that is equal for two names of the same thing, such as "onions" and " Onion". */
export function getItemKey(text) {
  const name = foldItemText(text).replace(/(?<=\p{L})[.,;]+$/u, '');
  if (DISTINCT_PLURALS.includes(name)) return name;
  // pluralize knows only English, and leaves the "e" of Spanish plurals such as "limones" and "frijoles".
  return pluralize.singular(name).replace(/(?<=\p{L}{2}o[lnr])e$/u, '');
}

// A document is immutable, and pluralize tries dozens of patterns for each name.
const keysByItem = new WeakMap();

/** Returns a Map from each item key to the entries of `items` whose `text` has it, in order. */
export function groupByItemKey(items) {
  const itemsByKey = new Map();
  for (const item of items) {
    if (!keysByItem.has(item)) keysByItem.set(item, getItemKey(item.text));
    const key = keysByItem.get(item);
    if (!itemsByKey.has(key)) itemsByKey.set(key, []);
    itemsByKey.get(key).push(item);
  }
  return itemsByKey;
}
