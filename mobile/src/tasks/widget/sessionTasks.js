export { widgetTask } from './widgetTask.js';
