import { userDefinition } from '@porchlight/common/collections';
import { updateDocument } from './documents.js';
import { selectView } from './views.js';

const USER_SOURCE = { spaceId: null, definition: userDefinition };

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
