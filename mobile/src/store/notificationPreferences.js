import { getDeviceValue, setDeviceValue } from './deviceValues.js';
import { selectUser, updateUser } from './users.js';

/** The system's last known answer: 'granted', 'requestable' or 'blocked'. */
export const NOTIFICATION_PERMISSION_KEY = { name: 'notificationPermission' };
export const PERMISSION_PROMPT_DISMISSED_KEY = { name: 'isNotificationPromptDismissed' };

function storePermission(session, permission) {
  if (permission !== getDeviceValue(session, NOTIFICATION_PERMISSION_KEY)) {
    setDeviceValue(session, NOTIFICATION_PERMISSION_KEY, permission);
  }
  return permission;
}

export async function refreshNotificationPermission(session) {
  return storePermission(session, await session.services.localNotifications.getPermission());
}

/** Shows the system's prompt, or the system's settings once it no longer prompts. */
export async function requestNotificationPermission(session) {
  const { localNotifications, openSystemSettings } = session.services;
  if ((await refreshNotificationPermission(session)) === 'blocked') await openSystemSettings();
  else storePermission(session, await localNotifications.requestPermission());
}

export function dismissPermissionPrompt(session) {
  setDeviceValue(session, PERMISSION_PROMPT_DISMISSED_KEY, true);
}

export function selectCanEditPreferences(state) {
  return selectUser(state)?.childProfileSpaceId === null;
}

function setModuleListed(session, fieldName, moduleId, isListed) {
  const otherIds = selectUser(session.documentStore.getState())[fieldName].filter((id) => id !== moduleId);
  updateUser(session, { [fieldName]: isListed ? [...otherIds, moduleId] : otherIds });
}

export function setModuleMuted(session, moduleId, isMuted) {
  setModuleListed(session, 'mutedModuleIds', moduleId, isMuted);
}

export function setModuleMailed(session, moduleId, isMailed) {
  setModuleListed(session, 'emailModuleIds', moduleId, isMailed);
}
