import { CACHE_AREA, UNSENT_AREA } from '../../store/chat/filePaths.js';
import { getMessageSource } from '../../store/chat/messages.js';
import { getOutbox } from '../../store/chat/outbox.js';
import { selectUser } from '../../store/users.js';
import { getView, selectView } from '../../store/views.js';

const AREAS = [CACHE_AREA, UNSENT_AREA];

async function removeEntries({ services: { attachmentFiles } }, directoryPath, shouldKeep) {
  for (const name of await attachmentFiles.listDirectory(directoryPath)) {
    if (!shouldKeep(name)) await attachmentFiles.removePath([...directoryPath, name]);
  }
}

function removeFormerSpaces(session) {
  const isCurrentSpace = (spaceId) => selectUser(session.documentStore.getState())?.spaceIds.includes(spaceId) ?? true;
  return Promise.all(AREAS.map((area) => removeEntries(session, [area], isCurrentSpace)));
}

function removeUncachedMessages(session, spaceId) {
  const isKnownMessage = (messageId) =>
    getView(session, getMessageSource(spaceId)).documentsById.has(messageId) ||
    getOutbox(session, spaceId).some(({ id }) => id === messageId);
  return removeEntries(session, [CACHE_AREA, spaceId], isKnownMessage);
}

function mayHaveOrphanedFiles(view, previousView) {
  if (view === previousView || !view.isLoaded) return false;
  const wasRemoved = ({ id, attachments }) => attachments.length > 0 && !view.documentsById.has(id);
  return !previousView.isLoaded || previousView.documents.some(wasRemoved);
}

/** A downloaded file stays on the device only while its message is in the cache and is not deleted. */
export const fileCleanupTask = {
  start(session) {
    const { reportError } = session.services.crashReporter;
    function handleStateChange(state, previousState) {
      const user = selectUser(state);
      if (!user) return;
      if (user !== selectUser(previousState)) removeFormerSpaces(session).catch(reportError);
      for (const spaceId of user.spaceIds) {
        const source = getMessageSource(spaceId);
        if (mayHaveOrphanedFiles(selectView(state, source), selectView(previousState, source)))
          removeUncachedMessages(session, spaceId).catch(reportError);
      }
    }
    handleStateChange(session.documentStore.getState(), {});
    return session.documentStore.subscribe(handleStateChange);
  },

  /** After an expired token the drafts and the outbox stay, and so do their files. */
  erase({ services }, { keepsUnsentEdits }) {
    const areas = keepsUnsentEdits ? [CACHE_AREA] : AREAS;
    return Promise.all(areas.map((area) => services.attachmentFiles.removePath([area])));
  },

  eraseUnsentData: ({ attachmentFiles }) => attachmentFiles.removePath([UNSENT_AREA]),
};
