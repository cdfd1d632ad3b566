import { foldItemText } from '../shopping/index.js';

const SUGGESTION_COUNT = 3;

/** Returns the input of findEarlierDishes: each dish once, latest first, with its latest non-empty ingredients. */
export function buildDishIndex(slots) {
  const dishesByName = new Map();
  const latestSlots = slots.filter(({ dish }) => dish).sort((left, right) => (left.id < right.id ? 1 : -1));
  for (const { dish, ingredients } of latestSlots) {
    const foldedName = foldItemText(dish);
    if (!dishesByName.get(foldedName)?.ingredients.length) {
      dishesByName.set(foldedName, { dish, ingredients, foldedName });
    }
  }
  return [...dishesByName.values()];
}

/** Returns the dishes in which a word starts with typedText, an exact match first. */
export function findEarlierDishes(dishIndex, typedText) {
  const prefix = foldItemText(typedText);
  if (!prefix) return [];
  return dishIndex
    .filter(({ foldedName }) => ` ${foldedName}`.includes(` ${prefix}`))
    .sort((left, right) => (right.foldedName === prefix) - (left.foldedName === prefix))
    .slice(0, SUGGESTION_COUNT);
}
