export { handleLocationPointWrite } from './handleLocationPointWrite.js';
export { handleMapModuleChange } from './handleMapModuleChange.js';
export { handleSafeZoneUpdate } from './handleSafeZoneUpdate.js';
export { revokeLocationSharing } from './revokeLocationSharing.js';
