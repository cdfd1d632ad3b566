export { outboxTask } from './outboxTask.js';
export { readMarkTask } from './readMarkTask.js';
