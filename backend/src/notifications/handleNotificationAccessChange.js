import { isModuleAvailable, MODULE_IDS } from '@porchlight/common/modules';
import { deleteNotifications } from './deleteNotifications.js';

/** Deletes a removed member's notifications for the space, or those of the modules that a member may no longer open. */
export async function handleNotificationAccessChange({ firestore }, { spaceId, userId, membership }) {
  const spaceQuery = firestore.collection(`users/${userId}/notifications`).where('spaceId', '==', spaceId);
  if (!membership) return deleteNotifications(spaceQuery);
  const access = { space: { enabledModules: MODULE_IDS }, membership };
  const deniedModuleIds = MODULE_IDS.filter((moduleId) => !isModuleAvailable(moduleId, access));
  if (deniedModuleIds.length > 0) await deleteNotifications(spaceQuery.where('moduleId', 'in', deniedModuleIds));
}
