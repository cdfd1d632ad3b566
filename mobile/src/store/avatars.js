import * as usersApi from '../api/users.js';
import { createAvatarCache } from './createAvatarCache.js';
import { AppError } from './errors.js';

const AVATAR_MAX_DIMENSION = 320;

const cachesBySession = new WeakMap();

export function getAvatarCache(session) {
  if (!cachesBySession.has(session)) {
    cachesBySession.set(
      session,
      createAvatarCache(session, (userId) => usersApi.fetchAvatar(session.firebase, userId)),
    );
  }
  return cachesBySession.get(session);
}

/** Resolves to the JPEG in base64, and deletes the temporary files: the picker's copy holds the photo's GPS tags. */
export async function encodeAvatar({ pickers, files }, image) {
  try {
    const jpeg = await pickers.encodeJpeg(image, { maxDimension: AVATAR_MAX_DIMENSION, includesBase64: true });
    files.deleteTemporaryFile(jpeg.uri);
    return jpeg.base64;
  } catch (cause) {
    throw new AppError('avatar-unreadable', { cause });
  } finally {
    files.deleteTemporaryFile(image.uri);
  }
}

/** Lets the user pick a photo from `source` ('camera' or 'gallery'), and uploads it for userId. */
export async function pickAvatar({ firebase, services }, { userId, source }) {
  const [image] = await services.pickers.pickImages({ source });
  if (image) await usersApi.setAvatar(firebase, { userId, jpegBase64: await encodeAvatar(services, image) });
}

export function removeAvatar({ firebase }, { userId }) {
  return usersApi.setAvatar(firebase, { userId, jpegBase64: null });
}
