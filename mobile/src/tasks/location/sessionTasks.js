export { locationTask } from './locationTask.js';
