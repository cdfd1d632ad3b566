import { userDefinition } from '@porchlight/common/collections';
import { USER_SOURCE } from '../sync/sources.js';
import { updateDocument } from './documents.js';
import { selectView } from './views.js';

export function selectUser(state) {
  return selectView(state, USER_SOURCE).documents[0];
}

/** True if sign-up was interrupted between creating the account and creating its user document. */
export function selectIsProfileMissing(state) {
  return selectView(state, USER_SOURCE).isSynced && !selectUser(state);
}

export function updateUser(session, newFields) {
  updateDocument(session, userDefinition, selectUser(session.documentStore.getState()), newFields);
}

/** Returns why a session that the user did not end has ended, as far as its last state shows. */
export function selectSignOutReason(state) {
  if (selectIsProfileMissing(state)) return 'accountDeleted';
  return selectUser(state)?.childProfileSpaceId ? 'deviceUnpaired' : 'sessionEnded';
}
