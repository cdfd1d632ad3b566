export { decideRedemption } from './decideRedemption.js';
export { handleRedemptionWrite } from './handleRedemptionWrite.js';
export { requestRewardForChild } from './requestRewardForChild.js';
