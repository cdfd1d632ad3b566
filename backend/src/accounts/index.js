export { getAvatar, setAvatar } from './avatars.js';
export { changePassword } from './changePassword.js';
export { createProfile } from './createProfile.js';
export { openAppLink } from './openAppLink.js';
export { propagateDisplayName } from './propagateDisplayName.js';
export { redeemEmailCode } from './redeemEmailCode.js';
export { requestEmailCode } from './requestEmailCode.js';
