export * from './choreInstances.js';
export * from './choreLists.js';
export * from './choreRules.js';
export * from './dayContext.js';
export * from './rewards.js';
export * from './routinePauses.js';
export * from './routineStreaks.js';
export * from './ticks.js';
