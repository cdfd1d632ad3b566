import { getDistanceM, MINIMUM_UPLOAD_INTERVAL_MS, offsetPosition } from '@porchlight/common/location';
import { expect, test } from '../support/fixtures.js';
import { getButton, getField, getTile, openModule, openSpace, setOffline, waitUntilSynced } from '../support/steps.js';

const SCHOOL = { lat: 51.46, lng: -0.3 };

function createGeolocation(eastM = 0) {
  const { lat, lng } = offsetPosition(SCHOOL, { eastM });
  return { latitude: lat, longitude: lng, accuracy: 10 };
}

const AT_SCHOOL = { permissions: ['geolocation'], geolocation: createGeolocation() };

const getSharingSwitch = (page) => page.getByRole('switch', { name: 'Share my location' });

async function createFamily(backend) {
  const [owner, child, guest] = await Promise.all(['Maya', 'Zoe', 'Rose'].map((name) => backend.createUser(name)));
  const spaceId = await backend.createSpace(owner, { members: { child, guest } });
  const fetchDocuments = (collection) => backend.getDocuments(`spaces/${spaceId}/${collection}`);
  const expectPointCount = (count) => expect.poll(() => fetchDocuments('locationPoints')).toHaveLength(count);
  return { owner, child, guest, spaceId, fetchDocuments, expectPointCount };
}

async function openMap(page) {
  await openSpace(page, 'Home');
  await openModule(page, 'Map');
  return page;
}

test('acceptance 5: zone entry', async ({ backend, openDevice }) => {
  const { owner, child, fetchDocuments, expectPointCount } = await createFamily(backend);
  const fetchAlerts = () => backend.getDocuments(`users/${owner.userId}/notifications`);
  const ownerPage = await openMap(await openDevice({ user: owner, ...AT_SCHOOL }));
  await getButton(ownerPage, 'New safe zone').click();
  await getField(ownerPage, 'Name').fill('School');
  await getButton(ownerPage, 'Use where I am').click();
  await expect(ownerPage.getByRole('img', { name: 'Place' })).toBeVisible();
  await ownerPage.getByRole('radio', { name: '100 m' }).click();
  await ownerPage.getByRole('checkbox', { name: 'Zoe' }).click();
  await getButton(ownerPage, 'Save').click();
  await expect.poll(() => fetchDocuments('safeZones')).toMatchObject([{ name: 'School', ...SCHOOL, radiusM: 100 }]);

  const childPage = await openMap(await openDevice({ user: child, ...AT_SCHOOL }));
  await expect(childPage.getByText('100 m · Watches you')).toBeVisible();
  await expect(getSharingSwitch(childPage)).toContainText('Only with Maya in Home');
  await expect(getSharingSwitch(childPage)).not.toBeChecked();
  await expectPointCount(0);
  await getSharingSwitch(childPage).click();
  await expect(ownerPage.getByRole('img', { name: 'Zoe, At School · Just now' })).toBeVisible();
  await expect.poll(() => fetchDocuments('zoneStates')).toMatchObject([{ inside: false }]);
  expect(await fetchAlerts()).toEqual([]);

  await childPage.clock.setSystemTime(Date.now() + MINIMUM_UPLOAD_INTERVAL_MS);
  await childPage.context().setGeolocation(createGeolocation(20));
  const getDisplayedTitles = () =>
    ownerPage.evaluate(() =>
      globalThis.porchlightNotifications.localNotifications.displayLog.map(({ title }) => title),
    );
  await expect.poll(getDisplayedTitles).toEqual(['Zoe arrived at School']);

  await setOffline(childPage, true);
  await getSharingSwitch(childPage).click();
  await expect(childPage.getByText('Your last position will be removed')).toBeVisible();
  await setOffline(childPage, false);
  await expect(ownerPage.getByText('Not sharing')).toHaveCount(2);
  await expect.poll(() => fetchDocuments('zoneStates')).toEqual([]);
  expect(await fetchAlerts()).toHaveLength(1);
});

test('acceptance 6: location denied', async ({ backend, openDevice }) => {
  const { child, expectPointCount } = await createFamily(backend);
  const page = await openDevice({ user: child, geolocation: createGeolocation() });
  // Granting an empty list denies every other permission.
  await page.context().grantPermissions([]);
  await openMap(page);
  await expect(page.getByText('Porchlight isn’t allowed to use your location')).toBeVisible();
  const settingsMessage = page.waitForEvent('console', (message) => message.text().includes('Settings app'));
  await getButton(page, 'Open Settings').click();
  await settingsMessage;

  await getSharingSwitch(page).click();
  await expect(page.getByText('Allow Porchlight to use your location')).toBeVisible();
  await expect(getSharingSwitch(page)).not.toBeChecked();
  await waitUntilSynced(page);
  await expectPointCount(0);
});

test('validates, moves, deletes and restores a zone, and marks an old point as last seen', async ({
  backend,
  openDevice,
}) => {
  const { owner, child, guest, spaceId, fetchDocuments } = await createFamily(backend);
  await backend.firestore
    .doc(`spaces/${spaceId}/locationPoints/${child.userId}`)
    .set({ ...SCHOOL, spaceId, userId: child.userId, accuracyM: 10, recordedAt: Date.now() - 31 * 60_000 });
  const page = await openMap(await openDevice({ user: owner }));
  await expect(page.getByRole('button', { name: /^Zoe Last seen/ })).toBeVisible();

  await getButton(page, 'New safe zone').click();
  await getField(page, 'Radius in metres').fill('2001');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toHaveText([
    'Fill in this field.',
    'Choose where the zone is.',
    'Enter 2000 or less.',
  ]);
  const picker = page.getByRole('group', { name: 'Tap the map' });
  const fetchOffsetM = async () => Math.round(getDistanceM((await fetchDocuments('safeZones'))[0] ?? {}, SCHOOL));
  await getField(page, 'Name').fill('Park');
  await picker.click();
  await getField(page, 'Radius in metres').fill(' 50 ');
  await getButton(page, 'Save').click();
  await expect.poll(fetchOffsetM).toBeLessThan(5);

  await getButton(page, 'Edit Park').click();
  await picker.click({ position: { x: 20, y: 20 } });
  await getButton(page, 'Save').click();
  await expect.poll(fetchOffsetM).toBeGreaterThan(200);
  await getButton(page, 'Edit Park').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByText('No safe zones yet')).toBeVisible();
  await getButton(page, 'Undo').click();
  await expect(getButton(page, 'Edit Park')).toBeVisible();

  const guestPage = await openDevice({ user: guest });
  await openSpace(guestPage, 'Home');
  await expect(getTile(guestPage, 'Shopping')).toBeVisible();
  await expect(getTile(guestPage, 'Map')).toBeHidden();
});

test('merges overlapping markers, and separates them after a press or a zoom', async ({ backend, openDevice }) => {
  const { owner, child, spaceId } = await createFamily(backend);
  await backend.createDocuments(owner, spaceId, 'safeZones', [
    { name: 'Lake', ...offsetPosition(SCHOOL, { eastM: 5000 }), radiusM: 100, watchedUserIds: [] },
  ]);
  for (const [index, { userId }] of [owner, child].entries()) {
    const position = offsetPosition(SCHOOL, { northM: index * 80 });
    await backend.firestore
      .doc(`spaces/${spaceId}/locationPoints/${userId}`)
      .set({ ...position, spaceId, userId, accuracyM: 10, recordedAt: Date.now() });
  }
  const page = await openMap(await openDevice({ user: owner }));
  const markers = page.getByRole('img', { name: /^(Maya|Zoe),/ });
  await expect(markers).toHaveCount(1);
  await markers.click();
  await expect(markers).toHaveCount(2);
  await getButton(page, 'Zoom out').click();
  await expect(markers).toHaveCount(1);
  await getButton(page, 'Zoom in').click();
  await expect(markers).toHaveCount(2);
});

test('shares with one space from Settings, and stops after an offline sign-out on either device', async ({
  backend,
  openDevice,
}) => {
  const { owner, expectPointCount } = await createFamily(backend);
  const teamId = await backend.createSpace(owner, { name: 'Team', type: 'team', enabledModules: ['map'] });
  const page = await openDevice({ user: owner, ...AT_SCHOOL });
  await page.evaluate(
    () => (globalThis.porchlightLocationPermission = { isBackgroundAllowed: false, isPrecise: false }),
  );
  await getButton(page, 'Settings').click();
  const homeSwitch = page.getByRole('switch', { name: 'Share my location in Home' });
  await homeSwitch.click();
  await getButton(page, 'Not now').click();
  await expect(page.getByText(/only while Porchlight is open.+safe-zone alerts won’t work/s)).toBeVisible();
  await expectPointCount(1);
  expect(await backend.getDocuments(`spaces/${teamId}/locationPoints`)).toEqual([]);

  const secondPage = await openDevice({ user: owner });
  await getButton(secondPage, 'Settings').click();
  await expect(secondPage.getByText('Another of your devices is sharing')).toHaveCount(1);
  await setOffline(secondPage, true);
  await getButton(secondPage, 'Stop sharing').click();
  await expect(secondPage.getByText('Your other device keeps sharing until')).toBeVisible();
  await getButton(secondPage, 'Sign out').click();
  await expect(getSharingSwitch(secondPage)).toHaveCount(0);
  await setOffline(secondPage, false);
  await expect(homeSwitch).not.toBeChecked();
  await expectPointCount(0);
  await homeSwitch.click();
  await getButton(page, 'Not now').click();
  await expectPointCount(1);
  await expect(page.getByText('Another of your devices is sharing')).toBeHidden();

  await setOffline(page, true);
  await getButton(page, 'Sign out').click();
  await expect(getSharingSwitch(page)).toHaveCount(0);
  await expectPointCount(1);
  await setOffline(page, false);
  await expectPointCount(0);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(owner.userId);
});
