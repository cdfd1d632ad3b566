import { v5 as createNameBasedUuid } from 'uuid';
import {
  getCoveringQuantity,
  groupByItemKey,
  mergeEqualEntries,
  parseItemLine,
  sumQuantities,
} from '../shopping/index.js';

const ITEM_ID_NAMESPACE = '6f1d3c0e-52b7-4a49-9c55-0b8f6e7a2d14';

/** Two members who add the same meals offline derive the same id, and so create one item. */
function getIngredientItemId(key, slotId, partIndex = 0) {
  // JSON escapes an unpaired surrogate, which uuid cannot encode.
  return createNameBasedUuid(JSON.stringify([slotId, key, partIndex]), ITEM_ID_NAMESPACE);
}

const getDistinctValues = (values) => [...new Set(values)];

/** Returns the writes after which equalItems include `entries`, the uses of one ingredient. */
function planWrites(key, entries, equalItems) {
  const getIncludingItem = ({ slotId }) => equalItems.find(({ mealSlotIds }) => mealSlotIds.includes(slotId));
  const newEntries = entries.filter((entry) => !getIncludingItem(entry));
  const uncheckedItem = equalItems.find(({ checked }) => !checked);

  // An edit can have raised an amount since its meal was added to uncheckedItem.
  const includedQty = sumQuantities(
    entries.filter((entry) => uncheckedItem && getIncludingItem(entry) === uncheckedItem).map(({ qty }) => qty),
  );
  const isSplit = equalItems.filter(({ mealSlotIds }) => mealSlotIds.includes(entries[0].slotId)).length > 1;
  const currentEntries = uncheckedItem
    ? [{ text: uncheckedItem.text, qty: getCoveringQuantity(uncheckedItem.qty, isSplit ? null : includedQty) }]
    : [];
  if (newEntries.length === 0 && currentEntries[0]?.qty === uncheckedItem?.qty) return [];

  // A checked item that came from a meal records that purchase, so it is not reused.
  const item = uncheckedItem ?? equalItems.find(({ mealSlotIds }) => mealSlotIds.length === 0) ?? null;
  const mealSlotIds = getDistinctValues([...(item?.mealSlotIds ?? []), ...newEntries.map(({ slotId }) => slotId)]);
  return mergeEqualEntries([...currentEntries, ...newEntries]).map((entry, partIndex) => ({
    ...entry,
    mealSlotIds,
    item: partIndex === 0 ? item : null,
    newItemId: getIngredientItemId(key, (newEntries[0] ?? entries[0]).slotId, partIndex),
  }));
}

/**
 * Merges the ingredients of `slots` and compares them with the shopping list. Returns one row for each ingredient:
 * `{ id, text, qty, dishes, writes }`. `writes` is empty if the list already includes it; otherwise each write is
 * `{ text, qty, mealSlotIds }` for the existing `item`, or for a new one with `newItemId` if that is null.
 */
export function planIngredientAdditions(slots, listItems) {
  const itemsByKey = groupByItemKey(listItems);
  const itemsById = new Map(listItems.map((item) => [item.id, item]));
  const allEntries = slots.flatMap(({ id, dish, ingredients }) =>
    ingredients.map((line) => ({ ...parseItemLine(line), slotId: id, dish })),
  );

  return [...groupByItemKey(allEntries)].map(([key, entries]) => {
    // The derived id still finds an item that was renamed on the list.
    const derivedItems = entries.flatMap(({ slotId }) => itemsById.get(getIngredientItemId(key, slotId)) ?? []);
    const equalItems = getDistinctValues([...derivedItems, ...(itemsByKey.get(key) ?? [])]);
    return {
      id: getIngredientItemId(key, entries[0].slotId),
      text: mergeEqualEntries(entries)[0].text,
      qty: sumQuantities(entries.map(({ qty }) => qty)),
      dishes: getDistinctValues(entries.map(({ dish }) => dish)),
      writes: planWrites(key, entries, equalItems),
    };
  });
}
