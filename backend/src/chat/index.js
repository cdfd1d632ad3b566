export { processMessageWrite } from './processMessageWrite.js';
