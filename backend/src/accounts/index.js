export { createProfile } from './createProfile.js';
