import { spaceDefinition } from '@porchlight/common/collections';
import * as spacesApi from '../api/spaces.js';
import { ownMembershipDefinition } from '../sync/sources.js';
import { getDeviceValue, setDeviceValue } from './deviceValues.js';
import { updateDocument } from './documents.js';
import { selectUser } from './users.js';
import { selectView } from './views.js';
import { waitForState } from './waitForState.js';

const SPACE_ARRIVAL_TIMEOUT_MS = 15_000;

export const LAST_SPACE_KEY = { name: 'lastSpaceId' };

export function selectSpace(state, spaceId) {
  return selectView(state, { spaceId, definition: spaceDefinition }).documents[0];
}

export function selectOwnMembership(state, spaceId) {
  return selectView(state, { spaceId, definition: ownMembershipDefinition }).documents[0];
}

/** Returns 'granted', 'denied' or 'loading'. */
export function selectSpaceAccess(state, spaceId) {
  const membership = selectOwnMembership(state, spaceId);
  if (membership) return selectSpace(state, spaceId) ? 'granted' : 'loading';
  const isUnlisted = selectUser(state)?.spaceIds.includes(spaceId) === false;
  return isUnlisted || selectView(state, { spaceId, definition: ownMembershipDefinition }).isSynced
    ? 'denied'
    : 'loading';
}

/** Returns a new array of the user's spaces, in the order joined. */
export function selectSpaces(state) {
  return (selectUser(state)?.spaceIds ?? [])
    .filter((spaceId) => selectSpaceAccess(state, spaceId) === 'granted')
    .map((spaceId) => selectSpace(state, spaceId));
}

export function selectIsSpaceListLoading(state) {
  return selectUser(state)?.spaceIds.some((spaceId) => selectSpaceAccess(state, spaceId) === 'loading') ?? true;
}

export function createSpace({ firebase, services }, { spaceId, name, type }) {
  return spacesApi.createSpace(firebase, { spaceId, name, type, timeZone: services.getLocaleSettings().timeZone });
}

/** Resolves to true once the listeners have delivered a space that the user has just created or joined. */
export function waitForSpace({ documentStore }, spaceId) {
  return waitForState(
    documentStore,
    (state) => selectSpaceAccess(state, spaceId) === 'granted',
    SPACE_ARRIVAL_TIMEOUT_MS,
  );
}

export function updateSpace(session, space, newFields) {
  updateDocument(session, spaceDefinition, space, newFields);
}

export function setModuleEnabled(session, space, moduleId, isEnabled) {
  const otherModuleIds = space.enabledModules.filter((id) => id !== moduleId);
  updateSpace(session, space, { enabledModules: isEnabled ? [...otherModuleIds, moduleId] : otherModuleIds });
}

/** Returns the space that was open last, if the user can still open it. */
export function getLastSpaceId(session) {
  const spaceId = getDeviceValue(session, LAST_SPACE_KEY);
  return spaceId && selectSpaceAccess(session.documentStore.getState(), spaceId) === 'granted' ? spaceId : null;
}

export function setLastSpaceId(session, spaceId) {
  setDeviceValue(session, LAST_SPACE_KEY, spaceId);
}
