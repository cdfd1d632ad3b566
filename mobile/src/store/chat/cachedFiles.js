import { sanitizeFileName } from '@porchlight/common/chat';
import { AppError } from '../../api/AppError.js';
import { downloadAttachment } from '../../api/attachments.js';
import { getSignedInUserId } from '../../api/authentication.js';
import { getView } from '../views.js';
import { getCachedFilePath, getMessageDirectoryPath } from './filePaths.js';
import { getMessageSource } from './messages.js';
import { trackProgress } from './transferProgress.js';

const loadsByPath = new Map();

async function readOrDownloadFile(session, message, file) {
  const { services } = session;
  const { spaceId } = message;
  const path = getCachedFilePath(message, file.id);
  const cachedUri = await services.attachmentFiles.getFileUri(path);
  if (cachedUri) return cachedUri;
  await trackProgress(session, file, (onProgress) =>
    downloadAttachment(services, { spaceId, attachmentId: file.id, path }, { onProgress }),
  );
  // A deletion, a removal or a sign-out during the download has already run its cleanup.
  const isReadable =
    getSignedInUserId(session.firebase) === session.userId &&
    getView(session, getMessageSource(spaceId)).documentsById.has(message.id);
  if (isReadable) return services.attachmentFiles.getFileUri(path);
  await services.attachmentFiles.removePath(getMessageDirectoryPath(message));
  throw new AppError('attachment-not-found');
}

/** Resolves to the local URI of `file` (`{ id, sizeBytes }`), downloading it once if the device has no copy. */
export function loadMessageFile(session, message, file) {
  const pathKey = getCachedFilePath(message, file.id).join('/');
  if (!loadsByPath.has(pathKey)) {
    const load = readOrDownloadFile(session, message, file).finally(() => loadsByPath.delete(pathKey));
    loadsByPath.set(pathKey, load);
  }
  return loadsByPath.get(pathKey);
}

async function exportMessageFile(session, message, file, exportFile) {
  await loadMessageFile(session, message, file);
  return exportFile(getCachedFilePath(message, file.id), { name: sanitizeFileName(file.name), mime: file.mime });
}

export function shareMessageFile(session, message, file) {
  return exportMessageFile(session, message, file, session.services.attachmentFiles.shareFile);
}

/** Resolves to false if the user cancels the choice of a directory. */
export function saveMessageFile(session, message, file) {
  return exportMessageFile(session, message, file, session.services.attachmentFiles.saveFile);
}
