import { addDaysToDate } from '../time/index.js';

export const MEALS = ['breakfast', 'lunch', 'dinner'];
export const MEAL_PLAN_DAY_COUNT = 7;

/** Every device derives the same id, so two members who fill an empty slot offline write one document. */
export function getMealSlotId({ date, meal }) {
  return `${date}_${meal}`;
}

/** Returns the slot's document, or an equivalent with `dish: null` if it has none. */
export function getMealSlot(slotsById, { date, meal }) {
  const id = getMealSlotId({ date, meal });
  return slotsById.get(id) ?? { id, date, meal, dish: null, ingredients: [] };
}

/** Returns `{ date, slots }` for each day of the week. */
export function getMealPlanDays(slotsById, weekStartDate) {
  return Array.from({ length: MEAL_PLAN_DAY_COUNT }, (_value, dayIndex) => {
    const date = addDaysToDate(weekStartDate, dayIndex);
    return { date, slots: MEALS.map((meal) => getMealSlot(slotsById, { date, meal })) };
  });
}

/** Returns the empty slots of the week, each filled with the meal of seven days earlier, where there was one. */
export function planWeekCopy(slotsById, weekStartDate) {
  return getMealPlanDays(slotsById, weekStartDate)
    .flatMap(({ slots }) => slots.filter(({ dish }) => !dish))
    .map(({ id, date, meal }) => {
      const { dish, ingredients } = getMealSlot(slotsById, { date: addDaysToDate(date, -MEAL_PLAN_DAY_COUNT), meal });
      return { id, date, meal, dish, ingredients };
    })
    .filter(({ dish }) => dish);
}
