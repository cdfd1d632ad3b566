export * from './matchDrafts.js';
export * from './parseFlyerText.js';
export * from './scanDrafts.js';
