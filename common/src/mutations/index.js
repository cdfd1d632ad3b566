export * from './applyMutation.js';
export * from './getPermissionErrorCode.js';
export * from './mutationSchema.js';
