export * from './appLinks.js';
export * from './emailCodes.js';
