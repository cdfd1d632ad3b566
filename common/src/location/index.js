export * from './clusterPositions.js';
export * from './evaluateZone.js';
export * from './geometry.js';
export * from './limits.js';
export * from './planUpload.js';
export * from './switches.js';
