import { getStoredFileIds, getThumbnailId } from '@porchlight/common/chat';
import { LIMITS } from '@porchlight/common/limits';
import { AppError } from '../../api/AppError.js';
import { discardAttachments } from '../../api/attachments.js';
import { getDeviceValue, setDeviceValue } from '../deviceValues.js';
import { getDraft, updateDraft } from './drafts.js';
import { getUnsentFilePath } from './filePaths.js';
import { encodePhoto, getValidatedSize, prepareDocument } from './prepareFiles.js';

/** The value is the id of the thread for which the image picker is open. */
const getOpenPickKey = ({ spaceId }) => ({ spaceId, name: 'chatOpenPick' });

async function addDraftFile(session, threadAddress, { uri, thumbnailUri, ...fields }) {
  const { attachmentFiles, createId } = session.services;
  const sizeBytes = await getValidatedSize(session.services, { uri, name: fields.name });
  const { spaceId } = threadAddress;
  const id = createId();
  await attachmentFiles.importFile(uri, getUnsentFilePath(spaceId, id));
  if (thumbnailUri) await attachmentFiles.importFile(thumbnailUri, getUnsentFilePath(spaceId, getThumbnailId(id)));
  updateDraft(session, threadAddress, {
    files: [...getDraft(session, threadAddress).files, { ...fields, id, sizeBytes }],
  });
}

/** Returns how many more files the draft can take, and throws if it can take none. */
function getRemainingFileCount(session, threadAddress) {
  const limit = LIMITS.attachmentsPerMessage;
  const remainingCount = limit - getDraft(session, threadAddress).files.length;
  if (remainingCount <= 0) throw new AppError('too-many-attachments', { params: { limit } });
  return remainingCount;
}

/** Adds every valid file, then throws the first file's error, if any. */
async function addPickedFiles(session, threadAddress, pickedFiles, prepareFile) {
  const errors = [];
  for (const pickedFile of pickedFiles) {
    try {
      getRemainingFileCount(session, threadAddress);
      await addDraftFile(session, threadAddress, await prepareFile(session.services, pickedFile));
    } catch (error) {
      errors.push(error);
    }
    // The picker's copy still has its location, and would outlive the message.
    session.services.files.deleteTemporaryFile(pickedFile.uri);
  }
  if (errors.length > 0) throw errors[0];
}

/** `source` is 'camera', 'gallery' or 'file'. */
export async function pickDraftFiles(session, threadAddress, source) {
  const { pickers } = session.services;
  const maxCount = getRemainingFileCount(session, threadAddress);
  if (source === 'file')
    return addPickedFiles(session, threadAddress, await pickers.pickFiles({ isMultiple: true }), prepareDocument);
  const pickKey = getOpenPickKey(threadAddress);
  setDeviceValue(session, pickKey, threadAddress.threadId);
  const images = await pickers
    .pickImages({ source, maxCount })
    .finally(() => setDeviceValue(session, pickKey, undefined));
  return addPickedFiles(session, threadAddress, images, encodePhoto);
}

/** Adds the photos of a pick for this thread during which Android destroyed the app's activity. */
export async function resumeInterruptedPick(session, threadAddress) {
  const pickKey = getOpenPickKey(threadAddress);
  if (getDeviceValue(session, pickKey) !== threadAddress.threadId) return;
  setDeviceValue(session, pickKey, undefined);
  await addPickedFiles(session, threadAddress, await session.services.pickers.getInterruptedImages(), encodePhoto);
}

export async function removeUnsentFiles({ services }, spaceId, files) {
  for (const fileId of files.flatMap(getStoredFileIds)) {
    await services.attachmentFiles.removePath(getUnsentFilePath(spaceId, fileId));
  }
}

export async function removeDraftFile(session, threadAddress, file) {
  const { spaceId } = threadAddress;
  const files = getDraft(session, threadAddress).files.filter(({ id }) => id !== file.id);
  updateDraft(session, threadAddress, { files });
  await removeUnsentFiles(session, spaceId, [file]);
  if (!file.wasSubmitted) return;
  try {
    await discardAttachments(session.firebase, { spaceId, attachmentIds: getStoredFileIds(file) });
  } catch (error) {
    // The server's purge job releases the quota instead.
    if (error.errorCode !== 'network') throw error;
  }
}
