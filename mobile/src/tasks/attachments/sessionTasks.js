export { fileCleanupTask } from './fileCleanupTask.js';
