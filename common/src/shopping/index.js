export * from './combineConcurrentItems.js';
export * from './deriveItemId.js';
export * from './getItemKey.js';
export * from './parseItemLine.js';
export * from './planListAdditions.js';
export * from './quantities.js';
export * from './suggestions.js';
