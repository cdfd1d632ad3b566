import {
  eraseLocationTags,
  getJpegFileName,
  hasMediaSignature,
  hasOpaqueMetadata,
  normalizeMime,
  removeImageMetadata,
  sanitizeFileName,
} from '@porchlight/common/chat';
import { LIMITS, MEGABYTE_BYTES } from '@porchlight/common/limits';
import { AppError } from '../../api/AppError.js';

const PHOTO_DIMENSION = 2560;
const THUMBNAIL_DIMENSION = 640;

/** Files in these formats are sent as photos, with a thumbnail. */
const PHOTO_FORMAT_PATTERN = /[./](jpe?g|hei[cf]|avif)$/i;
const MEDIA_MIME_PATTERN = /^(image|video)\//;

/** Re-encoding removes all metadata. */
export async function encodePhoto({ pickers, clock }, pickedFile) {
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
export async function getValidatedSize({ files }, { uri, name }) {
  const sizeBytes = await files.getFileSize(uri);
  if (sizeBytes <= LIMITS.attachmentSizeBytes) return sizeBytes;
  throw new AppError('attachment-too-large', { params: { name, limit: LIMITS.attachmentSizeBytes / MEGABYTE_BYTES } });
}

/** Removes the position from an image or a video, and leaves any other file as it is. */
export async function prepareDocument(services, { uri, name, mime }) {
  const file = { uri, name: sanitizeFileName(name), mime: normalizeMime(mime), aspectRatio: null };
  if (PHOTO_FORMAT_PATTERN.test(file.mime) || PHOTO_FORMAT_PATTERN.test(file.name)) return encodePhoto(services, file);
  await getValidatedSize(services, file);
  const bytes = await services.files.readBytes(uri);
  if (hasOpaqueMetadata(bytes)) return encodePhoto(services, file);
  const replaceContent = async (content) => ({
    ...file,
    uri: await services.attachmentFiles.replaceBytes(uri, content),
  });
  const imageBytes = removeImageMetadata(bytes);
  if (imageBytes) return replaceContent(imageBytes);
  if (!hasMediaSignature(bytes) && !MEDIA_MIME_PATTERN.test(file.mime)) return file;
  eraseLocationTags(bytes);
  return replaceContent(bytes);
}
