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

/** Lets the user pick a photo from `source` ('camera' or 'gallery'), and uploads it for userId. */
export async function pickAvatar({ firebase, services: { pickers } }, { userId, source }) {
  const [image] = await pickers.pickImages({ source });
  if (!image) return;
  const { base64 } = await pickers
    .encodeJpeg(image, { maxDimension: AVATAR_MAX_DIMENSION, includesBase64: true })
    .catch((cause) => {
      throw new AppError('avatar-unreadable', { cause });
    });
  await usersApi.setAvatar(firebase, { userId, jpegBase64: base64 });
}

export function removeAvatar({ firebase }, { userId }) {
  return usersApi.setAvatar(firebase, { userId, jpegBase64: null });
}
