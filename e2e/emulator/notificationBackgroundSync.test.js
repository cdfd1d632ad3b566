import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { getAttachmentUrl } from '@porchlight/common/chat';
import { DAY_MS } from '@porchlight/common/limits';
import { initializeTranslations } from '@porchlight/mobile/src/i18n/index.js';
import { updateDraft } from '@porchlight/mobile/src/store/chat/drafts.js';
import { sendDraft } from '@porchlight/mobile/src/store/chat/messages.js';
import { updateUser } from '@porchlight/mobile/src/store/users.js';
import { outboxTask } from '@porchlight/mobile/src/tasks/chat/outboxTask.js';
import { runBackgroundSync } from '@porchlight/mobile/src/tasks/notifications/runBackgroundSync.js';
import { notificationTask } from '@porchlight/mobile/src/tasks/notifications/sessionTasks.js';
import { reminderTask } from '@porchlight/mobile/src/tasks/reminders/sessionTasks.js';
import { createNotificationServices } from '../../dev/standIns/notifications/index.js';
import { createBackendDriver } from '../../dev/server/createBackendDriver.js';
import { disconnectSession, killSession, openSession } from '../support/openSession.js';
import { waitUntil } from '../support/waitUntil.js';

const LOCALE_SETTINGS = { languageTag: 'en-GB', timeZone: 'UTC', uses24HourClock: true };
const TASKS = [notificationTask, reminderTask, outboxTask];

initializeTranslations(LOCALE_SETTINGS);

/** Starts the app with no UI, as the system does for a background task. */
async function startHeadless(user, services) {
  const session = await openSession(user, {
    ...createNotificationServices(),
    getLocaleSettings: () => LOCALE_SETTINGS,
    lifecycle: { isActive: () => false, onActiveChange: () => () => {} },
    ...services,
  });
  const stopFunctions = TASKS.map((task) => task.start(session));
  // A second concurrent probe would start another emulator worker, which can take longer than the probe's timeout.
  await waitUntil(() => session.syncStatusStore.getState().connectionStatus === 'online');
  return {
    session,
    runTask: (tasks = TASKS) => runBackgroundSync({ waitForSession: async () => session }, tasks),
    stopApp() {
      stopFunctions.forEach((stopTask) => stopTask());
      return killSession(session);
    },
  };
}

test('drains the queue, displays notifications and schedules reminders in one headless run', async (context) => {
  const backend = createBackendDriver();
  const [owner, adult] = await Promise.all([backend.createUser('Maya'), backend.createUser('Daniel')]);
  const spaceId = await backend.createSpace(owner, { members: { adult } });
  const firstLaunch = await startHeadless(adult);
  await firstLaunch.runTask();
  await disconnectSession(firstLaunch.session);
  updateUser(firstLaunch.session, { mutedModuleIds: ['polls'] });
  await firstLaunch.stopApp();

  const start = new Date(Date.now() + DAY_MS).toISOString();
  const event = { title: 'Dentist', start, end: start, allDay: false, timeZone: 'UTC', reminderMinutes: 0 };
  await backend.createDocuments(owner, spaceId, 'events', [event]);
  await waitUntil(async () => (await backend.getDocuments(`users/${adult.userId}/notifications`)).length > 0);

  const { session, runTask, stopApp } = await startHeadless(adult, {
    asyncStorage: firstLaunch.session.services.asyncStorage,
  });
  context.after(stopApp);
  assert.equal(await runTask(), true);
  const { displayLog, listScheduled } = session.services.localNotifications;
  assert.deepEqual(
    displayLog.map(({ title }) => title),
    ['New event: Dentist'],
  );
  assert.deepEqual(
    (await listScheduled()).map(({ fireAt }) => fireAt),
    [Date.parse(start)],
  );
  assert.deepEqual((await backend.getDocument(`users/${adult.userId}`)).mutedModuleIds, ['polls']);
});

test('delivers a message whose upload completes only after the refresh', async (context) => {
  const backend = createBackendDriver();
  const owner = await backend.createUser('Maya');
  const spaceId = await backend.createSpace(owner);
  const file = { id: randomUUID(), name: 'plan.pdf', mime: 'application/pdf', sizeBytes: 1, aspectRatio: null };
  const response = { status: 200, body: JSON.stringify({ url: getAttachmentUrl({ spaceId, attachmentId: file.id }) }) };
  let resolveUpload;
  const upload = new Promise((resolve) => (resolveUpload = resolve));
  const { session, runTask, stopApp } = await startHeadless(owner, {
    attachmentFiles: { uploadFile: () => upload, copyFile() {}, removePath() {} },
  });
  context.after(stopApp);
  await runTask();

  const threadAddress = { spaceId, threadId: 'general' };
  updateDraft(session, threadAddress, { files: [file] });
  sendDraft(session, threadAddress);
  assert.equal(await runTask([{ refresh: () => resolveUpload(response) }]), true);
  const messages = await backend.getDocuments(`spaces/${spaceId}/messages`);
  assert.deepEqual(
    messages.map(({ attachments }) => attachments[0].name),
    [file.name],
  );
});
