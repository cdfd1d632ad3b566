export { createSpace } from './createSpace.js';
