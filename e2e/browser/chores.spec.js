import { DAY_MS } from '@porchlight/common/limits';
import { getLocalDate } from '@porchlight/common/time';
import { getMiddayTimeZone } from '../support/createChoreFixture.js';
import { expect, test } from '../support/fixtures.js';
import {
  getButton,
  getField,
  openModule,
  openSpace,
  restartApp,
  setOffline,
  waitUntilSynced,
} from '../support/steps.js';

const getTask = (scope, name) => scope.getByRole('checkbox', { name });
const getFigure = (scope, name) => scope.getByRole('img', { name, exact: true });
const chooseOption = (page, name) => page.getByRole('dialog').getByRole('radio', { name, exact: true }).click();

async function createFamily(backend) {
  const timeZone = getMiddayTimeZone();
  const [owner, child] = await Promise.all([backend.createUser('Maya'), backend.createUser('Zoe')]);
  const spaceId = await backend.createSpace(owner, { timeZone, members: { child } });
  const chore = {
    id: 'chore',
    title: 'Feed the cat',
    assigneeId: child.userId,
    dueDate: getLocalDate(Date.now(), timeZone),
  };
  return {
    owner,
    child,
    spaceId,
    createChore: (fields) => backend.createDocuments(owner, spaceId, 'chores', [{ ...chore, ...fields }]),
    getPoints: async () => (await backend.getDocument(`spaces/${spaceId}/memberships/${child.userId}`)).points,
  };
}

async function openHome(openDevice, user, moduleName) {
  const page = await openDevice({ user });
  await openSpace(page, 'Home');
  if (moduleName) await openModule(page, moduleName);
  return page;
}

test('acceptance 8: chore points', async ({ backend, openDevice }) => {
  const { owner, child, getPoints } = await createFamily(backend);
  const [ownerPage, childPage] = await Promise.all([
    openHome(openDevice, owner, 'Chores'),
    openHome(openDevice, child),
  ]);
  await getButton(ownerPage, 'New chore').click();
  await getField(ownerPage, 'Title').fill('Feed the cat');
  await chooseOption(ownerPage, 'Zoe');
  await chooseOption(ownerPage, 'Daily');
  await getField(ownerPage, 'Points').fill('101');
  await getButton(ownerPage, 'Save').click();
  await expect(ownerPage.getByText('Enter 100 or less.')).toBeVisible();
  await getField(ownerPage, 'Points').fill(' 10 ');
  await getButton(ownerPage, 'Save').click();
  await expect(getTask(childPage, 'Feed the cat')).toBeVisible();
  await expect(getFigure(childPage, '0 points')).toBeVisible();

  await childPage.goto('/widget');
  await getTask(childPage.getByRole('group', { name: 'Widget' }), 'Feed the cat').click();
  await expect(childPage.getByText('All done for today!')).toBeVisible();
  await expect(getTask(ownerPage, 'Feed the cat, Zoe, Today')).toBeChecked();
  expect(await getPoints()).toBe(10);

  await getTask(ownerPage, 'Feed the cat, Zoe, Tomorrow').click();
  await expect(ownerPage.getByText('It’s too early to tick this one off.')).toBeVisible();
  await getButton(childPage, 'Open Porchlight').click();
  await expect(getFigure(childPage, '10 points')).toBeVisible();
  await waitUntilSynced(childPage);
  await getTask(childPage, 'Feed the cat').click();
  await expect(getTask(ownerPage, 'Feed the cat, Zoe, Tomorrow')).toBeHidden();
  await expect(getFigure(childPage, '0 points')).toBeVisible();
});

test('acceptance 9: redemption refused', async ({ backend, openDevice }) => {
  const { owner, child, createChore, getPoints } = await createFamily(backend);
  await Promise.all([createChore({ points: 5 }), createChore({ id: 'car', title: 'Wash the car', points: 25 })]);
  const [ownerPage, childPage] = await Promise.all([
    openHome(openDevice, owner, 'Rewards'),
    openHome(openDevice, child),
  ]);
  await getTask(childPage, 'Feed the cat').click();
  await openModule(childPage, 'Rewards');
  await getButton(ownerPage, 'New reward').click();
  await getField(ownerPage, 'Title').fill('Ice cream');
  await getField(ownerPage, 'Cost in points').fill('20');
  await getButton(ownerPage, 'Save').click();

  await expect(childPage.getByText('15 points to go')).toBeVisible();
  await getButton(childPage, 'Request Ice cream').click();
  await getButton(ownerPage, 'Approve').click();
  await expect(ownerPage.getByText('Not enough points')).toBeVisible();
  expect(await getPoints()).toBe(5);

  await getButton(childPage, 'Back').click();
  await expect(getButton(childPage, '15 more points for “Ice cream”')).toBeVisible();
  await getTask(childPage, 'Wash the car').click();
  await getButton(childPage, 'You have enough for “Ice cream”!').click();
  await expect(childPage.getByText('Waiting for Maya')).toBeVisible();
  await expect(ownerPage.getByRole('group', { name: 'Zoe would like Ice cream' })).toContainText('Zoe has 30 points');
  await getButton(ownerPage, 'Approve').click();
  await getButton(ownerPage, /^10 points/).click();
  await expect(ownerPage.getByText(/^[+−]\d+$/)).toHaveText(['−20', '+25', '+5']);
  await expect(childPage.getByText('Approved. Enjoy it! · Today')).toBeVisible();

  const fetchReadStates = async () =>
    (await backend.getDocuments(`users/${child.userId}/notifications`)).map(({ readAt }) => readAt !== null);
  await expect.poll(fetchReadStates, 'two completed chores and the decision').toEqual([true, true, true]);
});

test('acceptance 10: streak reset', async ({ backend, openDevice }) => {
  const { owner, child } = await createFamily(backend);
  const [ownerPage, childPage] = await Promise.all([
    openHome(openDevice, owner, 'Routines'),
    openHome(openDevice, child),
  ]);
  await getButton(ownerPage, 'New routine').click();
  await chooseOption(ownerPage, 'Bedtime');
  await getButton(ownerPage, 'Options for step 2').click();
  await getButton(ownerPage, 'Up').click();
  await getButton(ownerPage, 'Save').click();

  const steps = childPage.getByRole('group', { name: 'Bedtime' }).getByRole('checkbox');
  await expect(steps.first()).toHaveAccessibleName('Have a bath');
  for (const step of await steps.all()) await step.click();
  await expect(childPage.getByText('All done. Great job!')).toBeVisible();
  await expect(getFigure(ownerPage, 'Streak 1')).toBeVisible();
  await waitUntilSynced(childPage);

  await childPage.clock.setSystemTime(Date.now() + DAY_MS);
  await childPage.reload();
  await expect(steps.first()).not.toBeChecked();
  await expect(getFigure(childPage, '1 day in a row')).toBeVisible();
  await childPage.clock.setSystemTime(Date.now() + 2 * DAY_MS);
  await childPage.reload();
  await expect(getFigure(childPage, '0 days in a row')).toBeVisible();
  await waitUntilSynced(childPage);

  await getButton(ownerPage, 'Pause').click();
  await getButton(ownerPage, 'Pause these days').click();
  await expect(getFigure(childPage, '1 day in a row')).toBeVisible();
});

test('shows the points of an offline tick at once, and awards them once after a restart', async ({
  backend,
  openDevice,
}) => {
  const { child, createChore, getPoints } = await createFamily(backend);
  await createChore({ points: 10, rrule: 'FREQ=DAILY' });
  const page = await openHome(openDevice, child);
  await setOffline(page, true);
  await getTask(page, 'Feed the cat').click();
  await expect(getFigure(page, '10 points')).toBeVisible();
  await restartApp(page);
  await expect(getTask(page, 'Feed the cat')).toBeChecked();
  await setOffline(page, false);
  await waitUntilSynced(page);
  expect(await getPoints()).toBe(10);
  await expect(getFigure(page, '10 points')).toBeVisible();
});
