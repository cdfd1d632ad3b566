// A path of the attachmentFiles service is a list of segments, of which the first is one of these areas.

/** `[area, spaceId, fileId]`: the only copy of each file in a draft or the outbox. */
export const UNSENT_AREA = 'unsent';

/** `[area, spaceId, messageId, fileId]`: copies that can be downloaded again. */
export const CACHE_AREA = 'cache';

export function getUnsentFilePath(spaceId, fileId) {
  return [UNSENT_AREA, spaceId, fileId];
}

export function getMessageDirectoryPath({ spaceId, id }) {
  return [CACHE_AREA, spaceId, id];
}

export function getCachedFilePath(message, fileId) {
  return [...getMessageDirectoryPath(message), fileId];
}
