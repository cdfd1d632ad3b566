import {
  allocateItemId,
  deriveItemId,
  getCoveringQuantity,
  getItemKey,
  groupByItemKey,
  isIngredient,
  mergeEqualEntries,
  parseItemLine,
  sumQuantities,
} from '../shopping/index.js';
import { removePreparationNote } from './removePreparationNote.js';

const getDistinctValues = (values) => [...new Set(values)];

/** Returns the writes after which equalItems include `entries`, the uses of one ingredient. */
function planWrites({ key, entries, equalItems, usedIds }) {
  const getIncludingItem = ({ slotId }) => equalItems.find(({ mealSlotIds }) => mealSlotIds.includes(slotId));
  const newEntries = entries.filter((entry) => !getIncludingItem(entry));
  const uncheckedItems = equalItems.filter(({ checked }) => !checked);
  // A typed item that received mealSlotIds would no longer be combined with an equal ingredient.
  const uncheckedItem = uncheckedItems.find(isIngredient) ?? uncheckedItems[0];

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
  const reusedItem = uncheckedItem ?? equalItems.find((item) => !isIngredient(item)) ?? null;
  const mealSlotIds = getDistinctValues([
    ...(reusedItem?.mealSlotIds ?? []),
    ...newEntries.map(({ slotId }) => slotId),
  ]);
  const { slotId } = newEntries[0] ?? entries[0];
  return mergeEqualEntries([...currentEntries, ...newEntries]).map((entry, index) => {
    const item = index === 0 ? reusedItem : null;
    return { ...entry, mealSlotIds, item, id: item ? item.id : allocateItemId(usedIds, slotId, key) };
  });
}

function parseSlotEntries({ id: slotId, dish, ingredients }) {
  return ingredients
    .map(parseItemLine)
    .map(({ text, qty }) => ({ text: removePreparationNote(text), typedText: text, qty, slotId, dish }));
}

/**
 * Merges the ingredients of `slots` and compares them with the shopping list. Returns one row for each ingredient:
 * `{ id, text, qty, dishes, writes }`. `writes` is empty if the list already includes it; otherwise each write is
 * `{ id, text, qty, mealSlotIds }` for the existing `item`, or for a new one if that is null.
 */
export function planIngredientAdditions(slots, listItems) {
  const itemsByKey = groupByItemKey(listItems);
  const itemsById = new Map(listItems.map((item) => [item.id, item]));
  const usedIds = new Set(itemsById.keys());

  return [...groupByItemKey(slots.flatMap(parseSlotEntries))].map(([key, entries]) => {
    // The derived id still finds an item that was renamed on the list.
    const derivedItems = entries.flatMap(({ slotId }) => itemsById.get(deriveItemId(slotId, key)) ?? []);
    // A line that was pasted into the list keeps its preparation note.
    const noteKeys = entries.flatMap(({ text, typedText }) => (text === typedText ? [] : getItemKey(typedText)));
    const namedItems = [key, ...noteKeys].flatMap((itemKey) => itemsByKey.get(itemKey) ?? []);
    const equalItems = getDistinctValues([...derivedItems, ...namedItems]);
    return {
      id: deriveItemId(entries[0].slotId, key),
      text: mergeEqualEntries(entries)[0].text,
      qty: sumQuantities(entries.map(({ qty }) => qty)),
      dishes: getDistinctValues(entries.map(({ dish }) => dish)),
      writes: planWrites({ key, entries, equalItems, usedIds }),
    };
  });
}
