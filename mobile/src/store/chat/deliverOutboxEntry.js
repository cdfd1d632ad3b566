import { getStoredFileIds, getThumbnailId, isPhoto } from '@porchlight/common/chat';
import { DAY_MS } from '@porchlight/common/limits';
import { AppError } from '../../api/AppError.js';
import { uploadAttachment } from '../../api/attachments.js';
import { removeUnsentFiles } from './draftFiles.js';
import { getCachedFilePath, getUnsentFilePath } from './filePaths.js';
import { enqueueMessage } from './messages.js';
import { removeOutboxEntry, replaceOutboxFile, returnToDraft } from './outbox.js';
import { trackProgress } from './transferProgress.js';

const MAX_ONLINE_ATTEMPT_COUNT = 3;

/** An older upload is repeated, which renews it well before the server purges it as abandoned. */
const UPLOAD_REUSE_MS = DAY_MS;

async function uploadFile({ services }, spaceId, file, { signal, onProgress }) {
  if (file.uploadedAt > services.clock.now() - UPLOAD_REUSE_MS) return file;
  const uploadPart = (attachmentId, options) =>
    uploadAttachment(
      services,
      { ...file, spaceId, attachmentId, path: getUnsentFilePath(spaceId, attachmentId) },
      options,
    );
  if (isPhoto(file)) await uploadPart(getThumbnailId(file.id), { signal });
  return { ...file, ...(await uploadPart(file.id, { signal, onProgress })), uploadedAt: services.clock.now() };
}

/** Resolves to the message's attachments. */
function uploadFiles(session, entry, signal) {
  const totalSizeBytes = entry.files.reduce((sum, file) => sum + file.sizeBytes, 0);
  return trackProgress(session, { id: entry.id, sizeBytes: totalSizeBytes }, async (reportProgress) => {
    const attachments = [];
    let completedByteCount = 0;
    for (const file of entry.files) {
      const onProgress = (byteCount) => reportProgress(completedByteCount + byteCount);
      onProgress(0);
      const uploadedFile = await uploadFile(session, entry.spaceId, file, { signal, onProgress });
      replaceOutboxFile(session, entry, uploadedFile);
      const { url, mime, sizeBytes, name, aspectRatio } = uploadedFile;
      attachments.push({ url, mime, sizeBytes, name, aspectRatio });
      completedByteCount += sizeBytes;
    }
    return attachments;
  });
}

async function moveToMutationQueue(session, entry, signal) {
  const { attachmentFiles } = session.services;
  const attachments = await uploadFiles(session, entry, signal);
  // A file that cannot be copied, for lack of storage, is downloaded when it is needed.
  await Promise.allSettled(
    entry.files
      .flatMap(getStoredFileIds)
      .map((id) => attachmentFiles.copyFile(getUnsentFilePath(entry.spaceId, id), getCachedFilePath(entry, id))),
  );
  if (signal.aborted) return;
  if (!(await enqueueMessage(session, entry, attachments))) throw new AppError('storage-full');
  await removeOutboxEntry(session, entry);
  await removeUnsentFiles(session, entry.spaceId, entry.files);
}

function describeFailure({ services }, error) {
  const isExpected = error instanceof AppError;
  if (!isExpected) services.crashReporter.reportError(error);
  if (!isExpected || error.errorCode === 'network') return { errorCode: 'upload-failed' };
  return { errorCode: error.errorCode, params: error.params };
}

/**
 * Uploads the files of an outbox entry and queues its message. If the device turns out to be offline, the entry
 * stays in the outbox; after any other failure it returns to the draft with the reason.
 */
export async function deliverOutboxEntry(session, entry, signal, attemptCount = 1) {
  try {
    await moveToMutationQueue(session, entry, signal);
  } catch (error) {
    if (signal.aborted) return;
    if (error.errorCode === 'network') {
      await session.sync.reconnect();
      if (session.syncStatusStore.getState().connectionStatus !== 'online') return;
      if (attemptCount < MAX_ONLINE_ATTEMPT_COUNT) {
        await deliverOutboxEntry(session, entry, signal, attemptCount + 1);
        return;
      }
    }
    returnToDraft(session, entry, describeFailure(session, error));
  }
}
