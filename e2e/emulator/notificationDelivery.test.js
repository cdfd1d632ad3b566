import assert from 'node:assert/strict';
import { test } from 'node:test';
import { handleNotificationAccessChange } from '@porchlight/backend/src/notifications/handleNotificationAccessChange.js';
import { MAIL_LEASE_MS, MAX_MAIL_ATTEMPTS } from '@porchlight/backend/src/notifications/mailPendingNotifications.js';
import { notifyAndMailUsers } from '@porchlight/backend/src/notifications/notifyAndMailUsers.js';
import { MAIL_DELAY_MS, notifyUsers } from '@porchlight/backend/src/notifications/notifyUsers.js';
import { DAY_MS } from '@porchlight/common/limits';
import { WriteBatch } from 'firebase-admin/firestore';
import { createIsolatedBackend, fetchMails } from '../support/emulators.js';

async function createDeliveryFixture(preferences, { emailVerified = true } = {}) {
  const backend = createIsolatedBackend();
  const [actor, recipient] = await Promise.all([
    backend.createUser('Maya'),
    backend.createUser('Daniel', { emailVerified }),
  ]);
  const { userId } = recipient;
  const spaceId = await backend.createSpace(actor, { timeZone: 'Europe/London', members: { adult: recipient } });
  const inboxPath = `users/${userId}/notifications`;

  function setPreferences(fields) {
    backend.advanceTime(1);
    return backend.commitAs(userId, [
      { spaceId: null, collection: 'users', documentId: userId, operation: 'update', fields },
    ]);
  }
  if (preferences) await setPreferences(preferences);

  return {
    backend,
    recipient,
    spaceId,
    setPreferences,
    sendNotification(id, fields = {}, send = notifyUsers) {
      const defaults = { type: 'message', moduleId: 'chat', linkPath: 'spaces', params: { threadId: 'general' } };
      return send(backend.context, [actor.userId, userId], {
        id,
        spaceId,
        actorId: actor.userId,
        ...defaults,
        ...fields,
      });
    },
    markRead: (id) => backend.firestore.doc(`${inboxPath}/${spaceId}_${id}`).update({ readAt: backend.clock.now() }),
    getInboxIds: async () => (await backend.getDocuments(inboxPath)).map(({ id }) => id.split('_')[1]).sort(),
    /** Resolves to all mails that the recipient has received. */
    async runMailJobAfter(durationMs) {
      backend.advanceTime(durationMs);
      await backend.runJob('mailUnreadNotifications');
      return fetchMails(recipient.email);
    },
  };
}

test('sends nothing to the actor, for a muted module or thread, or twice', async () => {
  const { backend, spaceId, setPreferences, sendNotification, getInboxIds } = await createDeliveryFixture();
  await setPreferences({ mutedModuleIds: ['polls'], mutedThreadKeys: [`${spaceId}:muted`] });
  await sendNotification('poll', { moduleId: 'polls' });
  await sendNotification('mutedThread', { params: { threadId: 'muted' } });
  await Promise.all([sendNotification('accepted'), sendNotification('accepted')]);
  assert.deepEqual([await getInboxIds(), backend.pushGateway.sends.length], [['accepted'], 1]);
});

test('writes concurrent sends in one commit, and each new one if another already exists', async ({ mock }) => {
  const { pushGateway } = createIsolatedBackend();
  const sendToUsers = (userIds) => Promise.all(userIds.map((userId) => pushGateway.send(userId, { id: 'notice' })));
  const commitSpy = mock.method(WriteBatch.prototype, 'commit');
  assert.deepEqual(await sendToUsers(['user1', 'user2']), [true, true]);
  assert.equal(commitSpy.mock.callCount(), 1);
  assert.deepEqual(await sendToUsers(['user2', 'user3']), [false, true]);
});

test('mails the unread notifications of the chosen modules once, in one batch', async () => {
  const { sendNotification, markRead, runMailJobAfter } = await createDeliveryFixture({
    emailModuleIds: ['chat', 'calendar'],
  });
  for (const id of ['first', 'second', 'read']) await sendNotification(id);
  await markRead('read');
  await sendNotification('poll', { moduleId: 'polls' });
  assert.deepEqual(await runMailJobAfter(MAIL_DELAY_MS - 1), []);
  const params = {
    title: '<b>Swim</b>\r\nBcc: {{start}}',
    oldStartAt: Date.parse('2027-07-01T16:00Z'),
    startDate: '2027-07-03',
  };
  await sendNotification('event', { type: 'eventMoved', moduleId: 'calendar', params });

  await Promise.all([runMailJobAfter(1), runMailJobAfter(0)]);
  const mails = await runMailJobAfter(DAY_MS);
  assert.deepEqual(
    mails.map(({ subject, text, html }) => [subject, html, ...text.split('\n\n')[1].split('\n')]),
    [
      [
        '3 unread notifications in Porchlight',
        false,
        'Home',
        '- Maya sent 2 messages',
        '- Maya moved “<b>Swim</b> Bcc: {{start}}” from Thu 1 Jul, 17:00 BST to Sat 3 Jul',
      ],
    ],
  );
  assert.deepEqual(mails[0].text.match(/\S+:\/\/\S+/g), [`${process.env.PORCHLIGHT_APP_URL}#notifications`]);
});

test('mails nothing when the module is turned off while a notification is pending', async () => {
  const { backend, spaceId, sendNotification, runMailJobAfter } = await createDeliveryFixture({
    emailModuleIds: ['chat'],
  });
  await sendNotification('message');
  await backend.firestore.doc(`spaces/${spaceId}`).update({ enabledModules: [] });
  assert.deepEqual(await runMailJobAfter(MAIL_DELAY_MS), []);
});

test('mails nothing to an unverified address', async () => {
  const { sendNotification, runMailJobAfter } = await createDeliveryFixture(
    { emailModuleIds: ['chat'] },
    { emailVerified: false },
  );
  await sendNotification('batched');
  await sendNotification('immediate', {}, notifyAndMailUsers);
  assert.deepEqual(await runMailJobAfter(DAY_MS), []);
});

test('mails nothing when the user opts out while a notification is pending', async () => {
  const { sendNotification, setPreferences, runMailJobAfter } = await createDeliveryFixture({
    emailModuleIds: ['chat'],
  });
  await sendNotification('message');
  await setPreferences({ emailModuleIds: [] });
  assert.deepEqual(await runMailJobAfter(DAY_MS), []);
});

test("mails an alert immediately in the user's language, and keeps it out of the batch", async () => {
  const { sendNotification, runMailJobAfter } = await createDeliveryFixture({
    emailModuleIds: ['chat', 'map'],
    language: 'es',
  });
  await sendNotification('message');
  const alert = { type: 'zoneArrived', moduleId: 'map', params: { zoneName: 'Colegio', changedAt: 0 } };
  await sendNotification('alert', alert, notifyAndMailUsers);
  await sendNotification('alert', alert, notifyAndMailUsers);
  const getSubjects = (mails) => mails.map(({ subject }) => subject.replace(/ \(.+\)$/, ''));
  assert.deepEqual(getSubjects(await runMailJobAfter(0)), ['Maya ha llegado a Colegio']);
  assert.deepEqual(getSubjects(await runMailJobAfter(DAY_MS)), [
    'Maya ha llegado a Colegio',
    'Maya ha enviado un mensaje',
  ]);
});

test('retries a failed mail after its lease, up to MAX_MAIL_ATTEMPTS times', async (context) => {
  const { backend, sendNotification, runMailJobAfter } = await createDeliveryFixture({ emailModuleIds: ['chat'] });
  const sendSpy = context.mock.method(backend.mailTransport, 'sendMail', () =>
    Promise.reject(new Error('SMTP failure')),
  );
  await sendNotification('abandoned');
  for (let index = 0; index < MAX_MAIL_ATTEMPTS + 2; index += 1) await runMailJobAfter(MAIL_LEASE_MS);
  assert.equal(sendSpy.mock.callCount(), MAX_MAIL_ATTEMPTS);
  await sendNotification('retried', {}, notifyAndMailUsers);
  sendSpy.mock.restore();
  assert.deepEqual(
    (await runMailJobAfter(MAIL_LEASE_MS)).map(({ subject }) => subject),
    ['Maya sent a message'],
  );
});

test('deletes the notifications of a revoked module, then of a revoked space, and the rest after 30 days', async () => {
  const { backend, recipient, spaceId, sendNotification, getInboxIds } = await createDeliveryFixture();
  const changeAccess = (membership) =>
    handleNotificationAccessChange(backend.context, { spaceId, userId: recipient.userId, membership });
  await sendNotification('message');
  await sendNotification('alert', { moduleId: 'map' });
  await sendNotification('otherSpace', { spaceId: await backend.createSpace(recipient) });
  await changeAccess({ role: 'guest', canViewMap: false });
  assert.deepEqual(await getInboxIds(), ['message', 'otherSpace']);
  await changeAccess(null);
  for (const [dayCount, expectedIds] of [
    [29, ['otherSpace']],
    [2, []],
  ]) {
    backend.advanceTime(dayCount * DAY_MS);
    await backend.runJob('runCleanup');
    assert.deepEqual(await getInboxIds(), expectedIds);
  }
});
