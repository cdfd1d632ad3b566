import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { getThumbnailId } from '@porchlight/common/chat';
import { storeAttachment } from '../../backend/src/attachments/storeAttachment.js';
import { ROOT_DIRECTORY } from '../../dev/scripts/environment.js';
import { seedFamily } from '../../dev/seed/seedFamily.js';
import { waitUntil } from './waitUntil.js';

/** Seeds a copy of the sample family, plus a photo message. Resolves to its `users` and the `ids` of SCREEN_CASES. */
export async function seedScreenData(backend) {
  const { users, homeSpaceId: spaceId } = await seedFamily(backend, {
    emailPrefix: `${randomUUID().slice(0, 8)}.`,
    timeZone: 'UTC',
  });
  const photo = {
    attachmentId: randomUUID(),
    name: 'lantern.png',
    mime: 'image/png',
    bytes: readFileSync(join(ROOT_DIRECTORY, 'mobile/assets/icon.png')),
  };
  const storePhoto = (attachmentId) =>
    storeAttachment(backend, { ...photo, attachmentId, spaceId, uploaderId: users.adult.userId });
  await storePhoto(getThumbnailId(photo.attachmentId));
  const attachment = { ...(await storePhoto(photo.attachmentId)), name: photo.name, aspectRatio: 1 };
  const [messageId] = await backend.createDocuments(users.adult, spaceId, 'messages', [
    { threadId: 'camping', text: '', sentAt: Date.now(), attachments: [attachment] },
  ]);
  const checklist = (await backend.getDocuments(`spaces/${spaceId}/checklists`)).find(
    ({ name }) => name === 'Camping trip',
  );
  await waitUntil(async () =>
    (await backend.getDocuments(`users/${users.owner.userId}/notifications`)).some(
      (notification) => notification.spaceId === spaceId,
    ),
  );
  return {
    users,
    ids: {
      home: spaceId,
      child: users.child.userId,
      checklist: checklist.id,
      message: messageId,
      photo: photo.attachmentId,
    },
  };
}
