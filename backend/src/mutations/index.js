export { commitMutations } from './commitMutations.js';
export { getServerTime } from './getServerTime.js';
