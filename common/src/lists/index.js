export * from './positions.js';
export * from './textLines.js';

export const SHOPPING_LIST_ID = 'shopping';
