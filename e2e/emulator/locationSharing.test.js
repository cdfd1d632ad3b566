import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { revokeSessions } from '@porchlight/backend/src/accounts/sessions.js';
import { DAY_MS } from '@porchlight/common/limits';
import { planUpload } from '@porchlight/common/location';
import { writeLocationPoint } from '@porchlight/mobile/src/api/location.js';
import { initializeTranslations } from '@porchlight/mobile/src/i18n/index.js';
import { sendRevocations } from '@porchlight/mobile/src/store/location/revocations.js';
import { getSharingSwitch, setLocationSharing } from '@porchlight/mobile/src/store/location/sharing.js';
import { handleBackgroundReadings, locationTask } from '@porchlight/mobile/src/tasks/location/locationTask.js';
import { createBackendDriver } from '../../dev/server/createBackendDriver.js';
import { createClient, matchRejection } from '../support/emulators.js';
import { disconnectSession, killSession, openSession, restoreConnection, waitForSync } from '../support/openSession.js';
import { waitUntil } from '../support/waitUntil.js';

const backend = createBackendDriver();

initializeTranslations({ languageTag: 'en-GB' });

function createFakeLocation() {
  const location = {
    permission: { status: 'granted', isBackgroundAllowed: true, isPrecise: true, isServiceEnabled: true },
    isRunning: false,
    getPermission: async () => location.permission,
    startBackgroundUpdates: async () => (location.isRunning = true),
    stopBackgroundUpdates: async () => (location.isRunning = false),
  };
  return location;
}

async function createFixture(context) {
  const user = await backend.createUser('Maya');
  const spaceId = await backend.createSpace(user);

  /** Starts the app with no UI. */
  async function startDevice({ isActive = true, location = createFakeLocation(), ...services } = {}) {
    let elapsedMs = 0;
    const clock = { now: () => Date.now() + elapsedMs, getMonotonicTime: () => performance.now() + elapsedMs };
    const lifecycle = { isActive: () => isActive, onActiveChange: () => () => {} };
    const session = await openSession(user, { location, lifecycle, clock, ...services });
    const stopTask = locationTask.start(session);
    const stopApp = () => Promise.all([stopTask(), killSession(session)]);
    context.after(stopApp);
    await waitForSync(session);
    return {
      session,
      location,
      stopApp,
      getSwitch: () => getSharingSwitch(session, spaceId),
      async setSharing(isOn) {
        await setLocationSharing(session, spaceId, isOn);
        await locationTask.refresh(session);
        // A reading in the same millisecond could be rounded to before switchedAt, and so be discarded.
        elapsedMs += 1000;
      },
      reportLatitude(lat, { afterMs = 0, ageMs = 0 } = {}) {
        elapsedMs += afterMs;
        const reading = { lat, lng: 0, accuracyM: 10, timestamp: clock.now() - ageMs };
        return handleBackgroundReadings({ waitForSession: async () => session }, [reading]);
      },
      advanceTime: (durationMs) => (elapsedMs += durationMs),
      signOut: () => stopApp().then(() => locationTask.erase(session)),
      sendRevocations: async () => sendRevocations({ ...session.services, firebase: await createClient() }),
    };
  }

  const device = await startDevice();
  await device.setSharing(true);
  await device.reportLatitude(1);
  const fetchLatitude = async () =>
    (await backend.getDocument(`spaces/${spaceId}/locationPoints/${user.userId}`))?.lat ?? null;
  assert.deepEqual([await fetchLatitude(), device.location.isRunning], [1, true]);

  async function restartDevice() {
    await device.stopApp();
    return startDevice({
      isActive: false,
      location: device.location,
      asyncStorage: device.session.services.asyncStorage,
    });
  }

  return { key: { spaceId, userId: user.userId }, device, startDevice, restartDevice, fetchLatitude };
}

test('reports from a headless start, still throttled, and never stores an older reading', async (context) => {
  const { restartDevice, fetchLatitude } = await createFixture(context);
  const firstReportTime = Date.now();
  const device = await restartDevice();
  await device.reportLatitude(2, { afterMs: 15_000, ageMs: Date.now() - firstReportTime });
  assert.equal(await fetchLatitude(), 1);
  await device.reportLatitude(3, { afterMs: 120_000 });
  await device.reportLatitude(4, { ageMs: 60_000 });
  assert.deepEqual([await fetchLatitude(), device.location.isRunning], [3, true]);
});

test('stops at once when switched off offline, and deletes the point after a restart', async (context) => {
  const { device, restartDevice, fetchLatitude } = await createFixture(context);
  await disconnectSession(device.session);
  await device.setSharing(false);
  await device.reportLatitude(2, { afterMs: 60_000 });
  assert.deepEqual([await fetchLatitude(), device.location.isRunning], [1, false]);
  await restartDevice();
  await waitUntil(async () => (await fetchLatitude()) === null);
});

test('stops the first device when a second takes over, even if the second has since switched off', async (context) => {
  const { device, startDevice, fetchLatitude } = await createFixture(context);
  const secondDevice = await startDevice();
  secondDevice.advanceTime(20_000);
  await secondDevice.setSharing(true);
  await secondDevice.reportLatitude(2);
  assert.equal(await fetchLatitude(), 2);
  await secondDevice.setSharing(false);
  await device.reportLatitude(3, { afterMs: 60_000 });
  assert.deepEqual([await fetchLatitude(), device.getSwitch()], [null, undefined]);
  await waitUntil(() => !device.location.isRunning);
});

test('deletes the point at sign-out, and ignores a wrong revocationKey', async (context) => {
  const { key, device, fetchLatitude } = await createFixture(context);
  const revokeSharing = (args) => backend.callAs(null, 'revokeLocationSharing', { ...key, ...args });
  const { revocationKey } = device.getSwitch();
  for (const args of [
    { revocationKey: randomUUID() },
    { revocationKey, userId: 'other' },
    { revocationKey, spaceId: 'other' },
  ])
    assert.equal((await revokeSharing(args)) ?? null, null);
  for (const args of [{ revocationKey: null }, { revocationKey: '' }, { revocationKey, userId: 'a/b/c' }])
    await assert.rejects(revokeSharing(args), matchRejection('invalid-argument'));
  assert.equal((await backend.getDocuments(`spaces/${key.spaceId}/locationSwitches`)).length, 1);
  assert.equal(await fetchLatitude(), 1);
  await device.signOut();
  assert.equal(await device.sendRevocations(), true);
  assert.deepEqual([await fetchLatitude(), device.location.isRunning], [null, false]);
});

test('ignores the revocationKey of a device that another has superseded', async (context) => {
  const { key, device, startDevice, fetchLatitude } = await createFixture(context);
  const { revocationKey } = device.getSwitch();
  const secondDevice = await startDevice();
  secondDevice.advanceTime(20_000);
  await secondDevice.setSharing(true);
  await secondDevice.reportLatitude(2);
  await backend.callAs(null, 'revokeLocationSharing', { ...key, revocationKey });
  assert.equal(await fetchLatitude(), 2);
});

for (const [action, switchValues] of [
  ['stops sharing', [false]],
  ['switches on and off', [true, false]],
  ['takes over', [true]],
]) {
  test(`stops the first device when a second ${action} offline and signs out before reconnecting`, async (context) => {
    const { device, startDevice, fetchLatitude } = await createFixture(context);
    const secondDevice = await startDevice();
    secondDevice.advanceTime(20_000);
    await disconnectSession(secondDevice.session);
    for (const isOn of switchValues) await secondDevice.setSharing(isOn);
    await secondDevice.signOut();
    assert.equal(await fetchLatitude(), 1);
    assert.equal(await secondDevice.sendRevocations(), true);
    await device.reportLatitude(3, { afterMs: 60_000 });
    assert.deepEqual([await fetchLatitude(), device.getSwitch()], [null, undefined]);
  });
}

test('stops sharing on reconnecting when the clock was set a day forward offline', async (context) => {
  const { device, fetchLatitude } = await createFixture(context);
  await disconnectSession(device.session);
  device.advanceTime(DAY_MS);
  await device.setSharing(false);
  await restoreConnection(device.session);
  await waitUntil(async () => (await fetchLatitude()) === null);
});

test('deletes the own point when the stored switchedAt is ahead of the server time', async (context) => {
  const { device, fetchLatitude } = await createFixture(context);
  device.advanceTime(180_000);
  await device.setSharing(true);
  await device.reportLatitude(2);
  assert.equal(await fetchLatitude(), 2);
  await disconnectSession(device.session);
  await device.setSharing(false);
  await restoreConnection(device.session);
  await waitUntil(async () => (await fetchLatitude()) === null);
});

test('accepts accountRevocationKey only for an earlier switch in a joined space, until sessions are revoked', async (context) => {
  const { key, device, fetchLatitude } = await createFixture(context);
  const { switchedAt } = device.getSwitch();
  const { accountRevocationKey } = await backend.getDocument(`users/${key.userId}`);
  const revocation = { ...key, revocationKey: randomUUID(), accountRevocationKey, switchedAt: switchedAt + DAY_MS };
  const revokeSharing = (args) => backend.callAs(null, 'revokeLocationSharing', { ...revocation, ...args });
  const fetchSwitch = (spaceId) => backend.getDocument(`spaces/${spaceId}/locationSwitches/${key.userId}`);
  await device.stopApp();
  for (const args of [
    { accountRevocationKey: randomUUID() },
    { accountRevocationKey: null },
    { switchedAt: switchedAt - 1 },
    { spaceId: 'other' },
  ])
    await revokeSharing(args);
  assert.deepEqual([await fetchLatitude(), await fetchSwitch('other')], [1, undefined]);

  await revokeSharing();
  const expectedSwitch = await fetchSwitch(key.spaceId);
  assert.equal(await fetchLatitude(), null);
  assert.ok(expectedSwitch.switchedAt < revocation.switchedAt, 'switchedAt must be capped at the server time');
  await revokeSessions(backend.context, key.userId);
  await revokeSharing();
  assert.deepEqual(await fetchSwitch(key.spaceId), expectedSwitch);
});

test('does not resume sharing on a device that was offline while the module was off', async (context) => {
  const { key, device, fetchLatitude } = await createFixture(context);
  const spaceRef = backend.firestore.doc(`spaces/${key.spaceId}`);
  const switchPath = `${spaceRef.path}/locationSwitches/${key.userId}`;
  await disconnectSession(device.session);
  await spaceRef.update({ enabledModules: [] });
  await waitUntil(async () => (await backend.getDocument(switchPath)).revocationKey === null);
  await spaceRef.update({ enabledModules: ['map'] });
  await restoreConnection(device.session);
  await device.reportLatitude(2, { afterMs: 60_000 });
  assert.deepEqual([await fetchLatitude(), device.getSwitch()], [null, undefined]);
});

test('ends sharing when the permission is withdrawn', async (context) => {
  const { device, fetchLatitude } = await createFixture(context);
  device.location.permission = { ...device.location.permission, status: 'denied' };
  await device.reportLatitude(2, { afterMs: 60_000 });
  await waitUntil(() => !device.getSwitch());
  assert.deepEqual([await fetchLatitude(), device.location.isRunning], [null, false]);
});

test('deletes the points, ends sharing and rejects a new point once the module is off', async (context) => {
  const { key, device, fetchLatitude } = await createFixture(context);
  const { firebase } = device.session;
  await disconnectSession(device.session);
  await backend.firestore.doc(`spaces/${key.spaceId}`).update({ enabledModules: [] });
  await waitUntil(async () => (await fetchLatitude()) === null);
  const switchPath = `spaces/${key.spaceId}/locationSwitches/${key.userId}`;
  await waitUntil(async () => (await backend.getDocument(switchPath)).revocationKey === null);
  const laterSwitch = { switchedAt: device.getSwitch().switchedAt + 1, revocationKey: randomUUID() };
  const selectPoint = () => planUpload({ reading: { lat: 2, lng: 0, accuracyM: 10, recordedAt: Date.now() } });
  await assert.rejects(
    writeLocationPoint(firebase, key, { ...laterSwitch, selectPoint }),
    matchRejection('role-not-permitted'),
  );
  await restoreConnection(device.session);
  await waitUntil(() => !device.getSwitch() && !device.location.isRunning);
});

test("deletes the point when the member's sessions are revoked", async (context) => {
  const { key, device, fetchLatitude } = await createFixture(context);
  await device.stopApp();
  await revokeSessions(backend.context, key.userId);
  assert.equal(await fetchLatitude(), null);
});
