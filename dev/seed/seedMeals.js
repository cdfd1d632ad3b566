import { getMealSlotId } from '@porchlight/common/meals';
import { addDaysToDate } from '@porchlight/common/time';

const INGREDIENTS_BY_DISH = {
  Pancakes: ['1½ cups flour', '2 eggs', '300 ml milk'],
  Porridge: ['200 g oats', '500 ml milk', '2 bananas'],
  'Tomato soup': ['1 kg tomatoes', '1 onion', '2 cloves garlic'],
  Leftovers: [],
  'Chicken curry': ['600 g chicken thighs', '2 onions', '3 cloves garlic', '1 tin coconut milk', '300 g rice'],
  'Spaghetti bolognese': ['500 g minced beef', '400 g spaghetti', '1 onion', '2 tins tomatoes', 'parmesan'],
  'Fish tacos': ['400 g cod', '8 tortillas', '2 limes', '1 avocado'],
  'Veggie stir-fry': ['1 head broccoli', '2 peppers', '250 g noodles', 'soy sauce'],
  'Pizza night': ['2 pizza bases', '250 g mozzarella', '1 jar passata'],
};

/** Each entry is `[days from today, meal, dish]`. */
const PLAN = [
  [-7, 'dinner', 'Fish tacos'],
  [-6, 'dinner', 'Pizza night'],
  [-5, 'lunch', 'Tomato soup'],
  [-4, 'breakfast', 'Pancakes'],
  [-3, 'dinner', 'Veggie stir-fry'],
  [-2, 'lunch', 'Leftovers'],
  [-1, 'dinner', 'Spaghetti bolognese'],
  [0, 'breakfast', 'Porridge'],
  [0, 'lunch', 'Leftovers'],
  [0, 'dinner', 'Chicken curry'],
  [1, 'lunch', 'Tomato soup'],
  [1, 'dinner', 'Fish tacos'],
  [2, 'breakfast', 'Pancakes'],
  [2, 'dinner', 'Pizza night'],
  [4, 'dinner', 'Veggie stir-fry'],
];

export async function seedMeals(backend, { users, homeSpaceId, today }) {
  const slots = PLAN.map(([dayOffset, meal, dish]) => {
    const date = addDaysToDate(today, dayOffset);
    return { id: getMealSlotId({ date, meal }), date, meal, dish, ingredients: INGREDIENTS_BY_DISH[dish] };
  });
  await backend.createDocuments(users.owner, homeSpaceId, 'mealSlots', slots);
}
