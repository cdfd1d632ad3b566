export { deleteChildProfile } from './deleteChildProfile.js';
export { eraseRemovedChildMessages } from './eraseRemovedChildMessages.js';
export { exportProfile, exportSpacePage } from './exportCallables.js';
export { getAccountStatus } from './getAccountStatus.js';
export { requestAccountDeletion, retryAccountClosure } from './requestAccountDeletion.js';
export { runCleanup } from './runCleanup.js';
export { cancelSpaceDeletion, requestSpaceDeletion, retrySpaceDeletionChange } from './spaceDeletionCallables.js';
