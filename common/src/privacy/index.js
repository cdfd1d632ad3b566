export * from './personalData.js';
export * from './spaceSuccession.js';
