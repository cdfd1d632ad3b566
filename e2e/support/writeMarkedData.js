import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { storeAttachment } from '@porchlight/backend/src/attachments/storeAttachment.js';
import { MINUTE_MS } from '@porchlight/common/limits';
import { getLocalDate } from '@porchlight/common/time';
import { FieldValue } from 'firebase-admin/firestore';

// Every text that these functions write for a user contains `user.marker`.

export async function createMarkedUser(backend) {
  const marker = `marker${randomUUID().slice(0, 8)}`;
  const user = await backend.createUser(marker, { email: `${marker}@porchlight.test` });
  const jpegBase64 = `/9j/${Buffer.from(marker).toString('base64')}`;
  await backend.callAs(user.userId, 'setAvatar', { userId: user.userId, jpegBase64 });
  return { ...user, marker };
}

export async function joinWithLabeledInvite(backend, { spaceId, owner, user, role }) {
  await backend.callAs(owner.userId, 'createLabeledInvites', {
    spaceId,
    batchId: randomUUID(),
    role,
    labels: [user.marker],
  });
  const invites = await backend.getDocuments(`spaces/${spaceId}/invites`);
  await backend.callAs(user.userId, 'redeemInvite', { code: invites.find(({ label }) => label === user.marker).code });
}

export async function sendMarkedMessage(backend, spaceId, user) {
  const name = `${user.marker}.txt`;
  const file = { spaceId, attachmentId: randomUUID(), uploaderId: user.userId, name, mime: 'text/plain' };
  const attachment = { ...(await storeAttachment(backend, { ...file, bytes: Buffer.from(user.marker) })), name };
  const messageRef = backend.firestore.doc(`spaces/${spaceId}/messages/${randomUUID()}`);
  const before = await messageRef.get();
  await backend.createDocuments(user, spaceId, 'messages', [
    { id: messageRef.id, threadId: 'general', text: user.marker, attachments: [attachment], sentAt: 1 },
  ]);
  await backend.functions.processMessageWrite.run({ data: { before, after: await messageRef.get() } });
}

/** Writes one document as `author` in each shared collection. `subject` is assigned and watched. */
export async function writeSharedDocuments(backend, spaceId, { author, subject, text, meal }) {
  const date = getLocalDate(backend.clock.now(), 'UTC');
  const userIds = [subject.userId, author.userId];
  const fieldsByCollection = {
    events: { title: text, start: date, end: date, allDay: true, timeZone: 'UTC', assigneeIds: userIds },
    mealSlots: { id: `${date}_${meal}`, date, meal, dish: text },
    listItems: { listId: 'shopping', text, position: 0 },
    countdowns: { title: text, targetDate: date },
    checklists: { name: text },
    threads: { name: text },
    polls: { question: text, options: ['Yes', 'No'], closesAt: Date.UTC(2999, 0) },
    chores: {
      title: text,
      assigneeId: subject.userId,
      dueDate: date,
      rrule: 'FREQ=DAILY',
      rotationIds: userIds,
      points: 5,
    },
  };
  const idsByCollection = {};
  for (const [collection, fields] of Object.entries(fieldsByCollection)) {
    [idsByCollection[collection]] = await backend.createDocuments(author, spaceId, collection, [fields]);
  }
  return idsByCollection;
}

/** Reports two readings outside a zone and two inside it, which alerts the adults. */
async function reportZoneArrival(backend, spaceId, { owner, user: { userId } }) {
  const { firestore, functions, clock } = backend;
  const zone = { name: 'School', lat: 50, lng: 0, radiusM: 100, watchedUserIds: [userId, owner.userId] };
  await backend.createDocuments(owner, spaceId, 'safeZones', [zone]);
  const params = { spaceId, userId };
  await firestore.doc(`spaces/${spaceId}/locationSwitches/${userId}`).set({ ...params, switchedAt: 1 });
  const pointRef = firestore.doc(`spaces/${spaceId}/locationPoints/${userId}`);
  for (const [index, lat] of [50.01, 50.01, 50, 50].entries()) {
    const before = await pointRef.get();
    const recordedAt = clock.now() + index * MINUTE_MS;
    await pointRef.set({ ...params, lat, lng: 0, accuracyM: 5, recordedAt, sharingStartedAt: 1 });
    await functions.handleLocationPointWrite.run({ params, data: { before, after: await pointRef.get() } });
  }
  assert.equal(backend.pushGateway.sends.at(-1).payload.type, 'zoneArrived');
}

/** Writes the documents that are about `user`, an adult member. sharedIds are the owner's shared documents. */
export async function writePersonalDocuments(backend, spaceId, { owner, user, sharedIds }) {
  const { userId, marker } = user;
  const date = getLocalDate(backend.clock.now(), 'UTC');
  const setRole = (role) => backend.callAs(owner.userId, 'updateMembership', { spaceId, userId, role });
  const createDocument = async (author, collection, fields) =>
    (await backend.createDocuments(author, spaceId, collection, [fields]))[0];
  async function commitMutation(collection, documentId, operation, fields) {
    backend.advanceTime(1);
    const [result] = await backend.commitAs(userId, [{ spaceId, collection, documentId, operation, fields }]);
    assert.equal(result.status, 'applied', result.errorCode);
  }

  await sendMarkedMessage(backend, spaceId, user);
  await backend.firestore
    .doc(`spaces/${spaceId}/readReceipts/${userId}`)
    .set({ userId, spaceId, readUntil: { general: 1 }, updatedAt: FieldValue.serverTimestamp() });
  await createDocument(user, 'votes', { id: `${sharedIds.polls}_${userId}`, pollId: sharedIds.polls, optionIndex: 1 });
  await commitMutation('listItems', sharedIds.listItems, 'update', { checked: true });
  await commitMutation('chores', sharedIds.chores, 'completeChore', {});

  await reportZoneArrival(backend, spaceId, { owner, user });

  await setRole('child');
  const routine = { childId: userId, name: marker, kind: 'other', days: [0, 1, 2, 3, 4, 5, 6] };
  const routineId = await createDocument(owner, 'routines', { ...routine, steps: [{ id: 'step', text: marker }] });
  const tick = { routineId, date, stepId: 'step', isDone: true };
  await commitMutation('routineDays', `${routineId}_${date}`, 'setRoutineStep', tick);
  const reward = { title: 'Cinema', cost: 1 };
  await createDocument(user, 'redemptions', { ...reward, rewardId: await createDocument(owner, 'rewards', reward) });
  await setRole('adult');
}
