export * from './dishes.js';
export * from './mealSlots.js';
export * from './planIngredientAdditions.js';
