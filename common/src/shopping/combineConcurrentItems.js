import { LIMITS } from '../limits/index.js';
import { groupByItemKey } from './getItemKey.js';
import { sumQuantities } from './quantities.js';

export const isIngredient = ({ mealSlotIds }) => mealSlotIds.length > 0;

/**
 * A typed item and an equal ingredient have different ids if neither author saw the other's. Returns `items` with each
 * such pair replaced by the typed item with the total `qty` and `parts`, the two documents. Combining them when they
 * are read needs no write that could race with an offline edit and lose an amount.
 */
export function combineConcurrentItems(items) {
  if (!items.some(isIngredient)) return items;
  const replacementsById = new Map();
  for (const equalItems of groupByItemKey(items).values()) {
    const typedItem = equalItems.find((item) => !isIngredient(item));
    const ingredient = equalItems.find((item) => isIngredient(item) && item.checked === typedItem?.checked);
    if (!ingredient) continue;
    const qty = sumQuantities([typedItem.qty, ingredient.qty]);
    if (qty?.length > LIMITS.titleLength) continue;
    replacementsById.set(typedItem.id, { ...typedItem, qty, parts: [typedItem, ingredient] }).set(ingredient.id, []);
  }
  return items.flatMap((item) => replacementsById.get(item.id) ?? item);
}

/** Returns the documents behind a result of combineConcurrentItems. */
export function getItemDocuments(item) {
  return item.parts ?? [item];
}
