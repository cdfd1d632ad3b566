export * from './accessCodes.js';
export * from './getInviteStatus.js';
export * from './inviteLabels.js';
export * from './memberColors.js';
export * from './roles.js';
export * from './spaceTypes.js';
