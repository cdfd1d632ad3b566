import { LOOPBACK_HOST, PROJECT_ID } from '../../dev/project.js';
import { createClient, getEmulators } from '../support/emulators.js';
import { expect, test } from '../support/fixtures.js';
import { getButton, getField, getTile, openSpace, restartApp } from '../support/steps.js';

test('acceptance 1: fresh install', async ({ openDevice }) => {
  const page = await openDevice();
  await getButton(page, 'Create account').click();
  await getField(page, 'Your name').fill('Owner');
  await getField(page, 'E-mail').fill(` Owner-${crypto.randomUUID()}@Porchlight.test `);
  await getField(page, 'Password').fill('a long password');
  await getButton(page, 'Create account').click();
  await expect(page.getByText('Create your first space')).toBeVisible();

  await getButton(page, /^New space/).click();
  await getField(page, 'Name').fill('Home');
  await getButton(page, 'Create space').click();
  for (const name of ['Calendar', 'Chat', 'Shopping', 'Meals', 'Chores', 'Routines', 'Rewards', 'Map'])
    await expect(getTile(page, name)).toBeVisible();
  await expect(getTile(page, 'Polls')).toBeHidden();

  await getButton(page, 'All spaces').click();
  await expect(page.getByRole('heading', { name: 'Spaces', level: 1 })).toBeVisible();
  await expect(getButton(page, /^Home, /)).toBeVisible();
});

test('acceptance 11: space isolation', async ({ backend, openDevice }) => {
  const [parent, coach] = await Promise.all([backend.createUser('Parent'), backend.createUser('Coach')]);
  const homeSpaceId = await backend.createSpace(parent, { name: 'Home' });
  await backend.createSpace(coach, { name: 'Team', type: 'team', members: { guest: parent } });
  await backend.createDocuments(parent, homeSpaceId, 'events', [
    { title: 'Dentist', start: '2027-05-01', end: '2027-05-01', allDay: true, timeZone: 'UTC' },
  ]);

  async function fetchEventsStatus(user) {
    const token = await (await createClient(user)).auth.currentUser.getIdToken();
    const url = `http://${LOOPBACK_HOST}:${getEmulators().firestore.port}/v1/projects/${PROJECT_ID}/databases/(default)/documents/spaces/${homeSpaceId}/events`;
    return (await fetch(url, { headers: { Authorization: `Bearer ${token}` } })).status;
  }
  expect(await fetchEventsStatus(parent)).toBe(200);
  expect(await fetchEventsStatus(coach)).toBe(403);

  const page = await openDevice({ user: coach });
  await page.goto(`/spaces/${homeSpaceId}/calendar`);
  await expect(getButton(page, /^Team, /)).toBeVisible();
  await expect(getButton(page, /^Home, /)).toBeHidden();
});

test('stays signed in and reopens the last space after a restart', async ({ backend, openDevice }) => {
  const owner = await backend.createUser('Owner');
  await backend.createSpace(owner, { name: 'Home' });
  await backend.createSpace(owner, { name: 'Chess club', type: 'club' });
  const page = await openDevice({ user: owner });
  await openSpace(page, 'Chess club');
  await restartApp(page);
  await expect(page.getByRole('heading', { name: 'Chess club', level: 1 })).toBeVisible();
});

test('names the length limit and asks before discarding when a form has changes', async ({ backend, openDevice }) => {
  const page = await openDevice({ user: await backend.createUser('Owner'), reducedMotion: 'no-preference' });
  await getButton(page, /^New space/).click();
  await getField(page, 'Name').fill('x'.repeat(61));
  await getButton(page, 'Create space').click();
  await expect(page.getByRole('alert')).toHaveText('Use at most 60 characters.');

  await getButton(page, 'Close').click();
  await getButton(page, 'Keep editing').click();
  await expect(getField(page, 'Name')).toHaveValue('x'.repeat(61));
  await getButton(page, 'Close').click();
  await getButton(page, 'Discard').click();
  await expect(getButton(page, /^New space/)).toBeVisible();
});
