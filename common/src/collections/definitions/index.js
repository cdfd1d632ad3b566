// Every export of these files is a collection definition.
export * from './addOns.js';
export * from './calendar.js';
export * from './chat.js';
export * from './chores.js';
export * from './location.js';
export * from './meals.js';
export * from './notifications.js';
export * from './shopping.js';
export * from './spaces.js';
export * from './users.js';
