import {
  getJpegFileName,
  getStoredFileIds,
  getThumbnailId,
  normalizeMime,
  removeImageMetadata,
  sanitizeFileName,
} from '@porchlight/common/chat';
import { LIMITS, MEGABYTE_BYTES } from '@porchlight/common/limits';
import { AppError } from '../../api/AppError.js';
import { discardAttachments } from '../../api/attachments.js';
import { getDeviceValue, setDeviceValue } from '../deviceValues.js';
import { getDraft, updateDraft } from './drafts.js';
import { getUnsentFilePath } from './filePaths.js';

const PHOTO_DIMENSION = 2560;
const THUMBNAIL_DIMENSION = 640;

/** Cameras record a position in these formats, so they are re-encoded even when they are picked as files. */
const CAMERA_FORMAT_PATTERN = /[./](jpe?g|hei[cf]|avif)$/i;

/** These formats can hold a position too, but conversion to JPEG would lose their transparency and animation. */
const CHUNKED_FORMAT_PATTERN = /[./](a?png|webp)$/i;

/** The value is the id of the thread for which the image picker is open. */
const getOpenPickKey = ({ spaceId }) => ({ spaceId, name: 'chatOpenPick' });

async function encodePhoto({ pickers, clock }, pickedFile) {
  const name = getJpegFileName(pickedFile.name ?? `IMG_${clock.now()}`);
  try {
    const photo = await pickers.encodeJpeg(pickedFile, { maxDimension: PHOTO_DIMENSION });
    const thumbnail = await pickers.encodeJpeg(photo, { maxDimension: THUMBNAIL_DIMENSION });
    const aspectRatio = photo.width / photo.height;
    return { uri: photo.uri, thumbnailUri: thumbnail.uri, name, mime: 'image/jpeg', aspectRatio };
  } catch (error) {
    throw new AppError('photo-unreadable', { params: { name: pickedFile.name ?? name }, cause: error });
  }
}

/** Resolves to the size of a file in bytes, and throws if it exceeds the limit. */
async function getValidatedSize({ files }, { uri, name }) {
  const sizeBytes = await files.getFileSize(uri);
  if (sizeBytes <= LIMITS.attachmentSizeBytes) return sizeBytes;
  throw new AppError('attachment-too-large', { params: { name, limit: LIMITS.attachmentSizeBytes / MEGABYTE_BYTES } });
}

async function prepareDocument(services, { uri, name, mime }) {
  const file = { uri, name: sanitizeFileName(name), mime: normalizeMime(mime), aspectRatio: null };
  const hasFormat = (pattern) => pattern.test(file.mime) || pattern.test(file.name);
  if (hasFormat(CAMERA_FORMAT_PATTERN)) return encodePhoto(services, file);
  if (!hasFormat(CHUNKED_FORMAT_PATTERN)) return file;
  await getValidatedSize(services, file);
  const bytes = removeImageMetadata(await services.files.readBytes(uri));
  // A JPEG is often saved with another format's extension.
  return bytes
    ? { ...file, uri: await services.attachmentFiles.replaceBytes(uri, bytes) }
    : encodePhoto(services, file);
}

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
