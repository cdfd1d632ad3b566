import { randomUUID } from 'node:crypto';
import { storeAttachment } from '@porchlight/backend/src/attachments/storeAttachment.js';
import { rebuildThreadSummary } from '@porchlight/backend/src/chat/threadSummaries.js';
import { addUpdatedAt } from '@porchlight/backend/src/firestore/documents.js';
import { GENERAL_THREAD_ID } from '@porchlight/common/chat';
import { MINUTE_MS } from '@porchlight/common/limits';
import { writeBackdatedMessages } from '../server/writeBackdatedMessages.js';

const CAMPING_THREAD_ID = 'camping';
const BIRTHDAY_THREAD_ID = 'birthday';
const BOOKING_TEXT = 'Heron Lake campsite\nPitch 14, two nights\nArrive after 14:00. The gate code is at reception.\n';

/** Each of `lines` is `[ageMinutes, sender, text, otherFields?]`. A message of age 0 is unread. */
async function seedThread(backend, { spaceId, threadId }, lines) {
  const now = backend.clock.now();
  const messages = lines.map(([ageMinutes, sender, text, otherFields], index) => ({
    sender,
    threadId,
    text,
    sentAt: now - ageMinutes * MINUTE_MS + index,
    ...otherFields,
  }));
  await writeBackdatedMessages(backend, spaceId, messages);
  await rebuildThreadSummary(backend, { spaceId, threadId });
}

async function uploadBooking(backend, spaceId, { userId }) {
  const name = 'Heron Lake booking.txt';
  const file = { attachmentId: randomUUID(), name, mime: 'text/plain', bytes: Buffer.from(BOOKING_TEXT) };
  return { ...(await storeAttachment(backend, { ...file, spaceId, uploaderId: userId })), name };
}

function markEarlierMessagesRead({ firestore, clock }, spaceId, { userId }) {
  const threadIds = [GENERAL_THREAD_ID, CAMPING_THREAD_ID, BIRTHDAY_THREAD_ID];
  const readUntil = Object.fromEntries(threadIds.map((threadId) => [threadId, clock.now() - MINUTE_MS]));
  return firestore.doc(`spaces/${spaceId}/readReceipts/${userId}`).set(addUpdatedAt({ userId, spaceId, readUntil }));
}

export async function seedChat(backend, { users, homeSpaceId: spaceId, teamSpaceId }) {
  const { owner, adult, child, guest, coach } = users;
  await backend.createDocuments(owner, spaceId, 'threads', [
    { id: CAMPING_THREAD_ID, name: 'Camping trip' },
    { id: BIRTHDAY_THREAD_ID, name: 'Zoe’s birthday' },
  ]);
  const booking = await uploadBooking(backend, spaceId, adult);
  const questionId = randomUUID();
  await Promise.all([
    ...[owner, adult, child].map((user) => markEarlierMessagesRead(backend, spaceId, user)),
    seedThread(backend, { spaceId, threadId: GENERAL_THREAD_ID }, [
      [1500, guest, 'Thank you for a lovely lunch. I think I left my reading glasses on your sofa!'],
      [1490, owner, 'Found them. Zoe will bring them round.'],
      [95, child, 'Can Priya come for tea after school?', { id: questionId }],
      [90, adult, 'My train is running late, so I’ll be home nearer seven.'],
      [84, owner, 'Yes, if your homework is done first', { replyToId: questionId }],
      [0, child, 'Done it already 🎉'],
      [0, adult, 'Passing the shop on the way. Do we need anything?'],
    ]),
    seedThread(backend, { spaceId, threadId: CAMPING_THREAD_ID }, [
      [2900, owner, 'This one has a lake and hot showers: https://example.org/heron-lake'],
      [2880, child, 'Can we bring marshmallows?'],
      [240, adult, 'Booked! Two nights, right by the water.', { attachments: [booking] }],
    ]),
    seedThread(backend, { spaceId, threadId: BIRTHDAY_THREAD_ID }, [
      [4400, owner, 'Climbing wall or cinema this year?'],
      [4380, child, 'Climbing!! And chocolate cake'],
      [4300, guest, 'Leave the cake to me.'],
    ]),
    seedThread(backend, { spaceId: teamSpaceId, threadId: GENERAL_THREAD_ID }, [
      [3000, coach, 'Great effort at the weekend, everyone.'],
      [0, coach, 'The top pitch is waterlogged, so this week’s training is indoors. Bring trainers, not boots.'],
    ]),
  ]);
}
