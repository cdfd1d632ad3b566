import { LIMITS } from '../limits/index.js';
import { allocateItemId } from './deriveItemId.js';
import { groupByItemKey } from './getItemKey.js';
import { sumQuantities } from './quantities.js';

/**
 * Merges `{ text, qty }` entries that have one item key, under the longest name, which is the plural if there is one.
 * Returns one entry, or several if their amounts do not fit in one `qty`.
 */
export function mergeEqualEntries(entries) {
  const { text } = entries.reduce((longest, entry) => (entry.text.length > longest.text.length ? entry : longest));
  const qty = sumQuantities(entries.map((entry) => entry.qty));
  if ((qty?.length ?? 0) <= LIMITS.titleLength) return [{ text, qty }];
  if (entries.length === 1) return [{ text, qty: entries[0].qty }];
  const middleIndex = Math.ceil(entries.length / 2);
  return [entries.slice(0, middleIndex), entries.slice(middleIndex)].flatMap(mergeEqualEntries);
}

/**
 * Matches typed `{ text, qty }` entries with the items of a list. Each result has the existing `item` of that name,
 * an unchecked one if possible, or null; and the `id` of that item or of the one to create.
 */
export function planListAdditions(listId, entries, listItems) {
  const itemsByKey = groupByItemKey(listItems);
  const usedIds = new Set(listItems.map(({ id }) => id));
  return [...groupByItemKey(entries)].flatMap(([key, equalEntries]) => {
    const equalItems = itemsByKey.get(key) ?? [];
    const equalItem = equalItems.find(({ checked }) => !checked) ?? equalItems[0] ?? null;
    return mergeEqualEntries(equalEntries).map((entry, index) => {
      const item = index === 0 ? equalItem : null;
      return { ...entry, item, id: item ? item.id : allocateItemId(usedIds, listId, key) };
    });
  });
}
