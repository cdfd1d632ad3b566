import * as v from 'valibot';
import { LIMITS } from '../limits/index.js';
import { createIntegerSchema } from '../schemas/index.js';

export const BINARY_MIME = 'application/octet-stream';

const ATTACHMENT_URL_PATTERN = /^downloadAttachment\?spaceId=[\w-]{1,200}&attachmentId=([0-9a-f-]{36})$/;
const MIME_PATTERN = /^[a-z0-9.+_-]{1,127}\/[a-z0-9.+_-]{1,127}$/;
/** Control characters, lone surrogates, bidirectional overrides, and characters that file systems reserve. */
const UNSAFE_FILE_NAME_PATTERN = /[\p{Cc}\p{Cs}\u202A-\u202E\u2066-\u2069/\\:*?"<>|]/gu;
const EXTENSION_PATTERN = /\.\w{1,16}$/;

/** The id of a file or of its thumbnail. */
export const attachmentIdSchema = v.pipe(v.string(), v.regex(/^[0-9a-f-]{36}(-thumbnail)?$/));
export const fileNameSchema = v.pipe(v.string(), v.nonEmpty(), v.maxLength(LIMITS.fileNameBytes));
const mimeSchema = v.pipe(v.string(), v.regex(MIME_PATTERN));

export const attachmentSchema = v.strictObject({
  /** Relative to the functions' base URL, so a message cannot direct a reader's token to another host. */
  url: v.pipe(v.string(), v.regex(ATTACHMENT_URL_PATTERN)),
  mime: mimeSchema,
  sizeBytes: createIntegerSchema(0, LIMITS.attachmentSizeBytes),
  name: fileNameSchema,
  /** Width divided by height for a photo, which also has a thumbnail; null for any other file. */
  aspectRatio: v.nullish(v.pipe(v.number(), v.gtValue(0)), null),
});

export function getAttachmentUrl({ spaceId, attachmentId }) {
  return `downloadAttachment?${new URLSearchParams({ spaceId, attachmentId })}`;
}

export function getAttachmentId({ url }) {
  return url.match(ATTACHMENT_URL_PATTERN)[1];
}

export function getThumbnailId(attachmentId) {
  return `${attachmentId}-thumbnail`;
}

export function isPhoto({ aspectRatio }) {
  return typeof aspectRatio === 'number';
}

/** Returns the ids under which a file and, for a photo, its thumbnail are stored. */
export function getStoredFileIds(file) {
  return isPhoto(file) ? [getThumbnailId(file.id), file.id] : [file.id];
}

/** Returns the attachments of a message, each with its `id`. */
export function getMessageFiles({ attachments = [] }) {
  return attachments.map((attachment) => ({ ...attachment, id: getAttachmentId(attachment) }));
}

/** Drops parameters and case, and returns BINARY_MIME for a missing or malformed type. */
export function normalizeMime(mime) {
  const essence = (mime ?? '').split(';')[0].trim().toLowerCase();
  return MIME_PATTERN.test(essence) ? essence : BINARY_MIME;
}

/** Inserts suffix before the extension, and shortens the rest until the name fits LIMITS.fileNameBytes in UTF-8. */
function fitFileName(name, suffix = '') {
  const extension = name.match(EXTENSION_PATTERN)?.[0] ?? '';
  const characters = [...name.slice(0, name.length - extension.length)].slice(0, LIMITS.fileNameBytes);
  const joinName = () => characters.join('') + suffix + extension;
  while (new TextEncoder().encode(joinName()).length > LIMITS.fileNameBytes) characters.pop();
  return joinName();
}

/** Returns a single path segment that every file system accepts, keeping the script and the extension. */
export function sanitizeFileName(name) {
  return fitFileName(name.replace(UNSAFE_FILE_NAME_PATTERN, '_').trim().replace(/^\.*$/, '_'));
}

/** Returns `name`, numbered as in `plan (2).pdf` if existingNames has it in any letter case. */
export function getUnusedFileName(name, existingNames) {
  const foldName = (fileName) => fileName.normalize().toLowerCase();
  const usedNames = new Set(existingNames.map(foldName));
  let candidate = name;
  for (let copyNumber = 2; usedNames.has(foldName(candidate)); copyNumber++)
    candidate = fitFileName(name, ` (${copyNumber})`);
  return candidate;
}

export function getJpegFileName(name) {
  return sanitizeFileName(/\.jpe?g$/i.test(name) ? name : `${name.replace(EXTENSION_PATTERN, '')}.jpg`);
}
