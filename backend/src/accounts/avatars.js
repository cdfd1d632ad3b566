import { randomUUID } from 'node:crypto';
import { LIMITS } from '@porchlight/common/limits';
import { idSchema } from '@porchlight/common/schemas';
import * as v from 'valibot';
import { addUpdatedAt } from '../firestore/documents.js';
import { createRejection } from '../functions/createRejection.js';
import { defineCallable } from '../functions/defineCallable.js';
import { getUserMemberships } from './getUserMemberships.js';

/** The JPEG signature FF D8 FF. */
const JPEG_BASE64_PREFIX = '/9j/';

const jpegBase64Schema = v.pipe(v.string(), v.startsWith(JPEG_BASE64_PREFIX));

/** No rule matches this path, and deleting the user document recursively removes it. */
export const getAvatarRef = (firestore, userId) => firestore.doc(`users/${userId}/avatars/current`);

function decodeJpeg(jpegBase64) {
  const jpeg = Buffer.from(jpegBase64, 'base64');
  if (jpeg.length <= LIMITS.avatarSizeBytes) return jpeg;
  const message = `sizeBytes=${jpeg.length} exceeds avatarSizeBytes=${LIMITS.avatarSizeBytes}`;
  throw createRejection('invalid-argument', 'avatar-too-large', message, { limit: LIMITS.avatarSizeBytes / 1024 });
}

async function canEditProfile({ firestore, caller }, transaction, user) {
  if (!user?.childProfileSpaceId) return user?.authId === caller.userId;
  return (await transaction.get(firestore.doc(`spaces/${user.childProfileSpaceId}`))).get('ownerId') === caller.userId;
}

/** Sets the photo of the caller, or of a child profile in a space that the caller owns. jpegBase64=null removes it. */
export const setAvatar = defineCallable(
  { argumentSchema: v.strictObject({ userId: idSchema, jpegBase64: v.nullable(jpegBase64Schema) }) },
  ({ userId, jpegBase64 }, context) => {
    const { firestore, caller } = context;
    const jpeg = jpegBase64 && decodeJpeg(jpegBase64);
    const avatarUrl = jpeg && `avatar:${randomUUID()}`;
    return firestore.runTransaction(async (transaction) => {
      const { user, userRef, membershipSnapshots } = await getUserMemberships(firestore, transaction, userId);
      if (!(await canEditProfile(context, transaction, user))) {
        throw createRejection(
          'permission-denied',
          'role-not-permitted',
          `callerId=${caller.userId} cannot edit the profile of userId=${userId}`,
        );
      }
      if (jpeg) transaction.set(getAvatarRef(firestore, userId), { jpeg });
      else transaction.delete(getAvatarRef(firestore, userId));
      transaction.update(userRef, addUpdatedAt({ avatarUrl }));
      for (const { ref } of membershipSnapshots) transaction.update(ref, addUpdatedAt({ avatarUrl }));
    });
  },
);

/** Returns the photo of userId, or jpegBase64=null, to that user and to those who share a space with them. */
export const getAvatar = defineCallable(
  { argumentSchema: v.strictObject({ userId: idSchema }) },
  async ({ userId }, { firestore, caller }) => {
    const [userSnapshot, avatarSnapshot] = await firestore.getAll(
      firestore.doc(`users/${userId}`),
      getAvatarRef(firestore, userId),
    );
    const sharesSpace = userSnapshot.get('spaceIds')?.some((spaceId) => caller.user.spaceIds.includes(spaceId));
    if (userId !== caller.userId && !sharesSpace) {
      throw createRejection(
        'permission-denied',
        'not-a-member',
        `callerId=${caller.userId} shares no space with userId=${userId}`,
      );
    }
    return { jpegBase64: avatarSnapshot.get('jpeg')?.toString('base64') ?? null };
  },
);
