export * from './palettes.js';
export * from './scales.js';
