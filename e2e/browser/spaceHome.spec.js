import { DAY_MS } from '@porchlight/common/limits';
import { expect, test } from '../support/fixtures.js';
import { getItem } from '../support/listSteps.js';
import { getButton, getTile, openSpace, setOffline, waitUntilSynced } from '../support/steps.js';

test('shows an unanswered poll on Space home, and opens modules offline that were never visited', async ({
  backend,
  openDevice,
}) => {
  const enabledModules = ['shopping', 'routines', 'rewards', 'polls'];
  const [owner, adult, child] = await Promise.all(['Maya', 'Daniel', 'Leo'].map((name) => backend.createUser(name)));
  const spaceId = await backend.createSpace(owner, { enabledModules, members: { adult, child } });
  const steps = [{ id: 'dress', text: 'Get dressed' }];
  const createDocument = (collection, fields) => backend.createDocuments(owner, spaceId, collection, [fields]);
  await Promise.all([
    createDocument('listItems', { listId: 'shopping', position: 0, text: 'Milk' }),
    createDocument('routines', { childId: child.userId, name: 'Morning', kind: 'morning', steps, days: [1] }),
    createDocument('rewards', { title: 'Ice cream', cost: 20 }),
    createDocument('polls', { question: 'Where to?', options: ['Beach', 'Zoo'], closesAt: Date.now() + DAY_MS }),
  ]);
  const page = await openDevice({ user: adult });
  await openSpace(page, /^Home/);
  const pollRow = getButton(page, /^Where to\?/);
  await pollRow.click();
  await page.getByRole('radio', { name: 'Zoo' }).click();
  await getButton(page, 'Back').click();
  await expect(getTile(page, 'Polls')).toBeVisible();
  await expect(pollRow).toBeHidden();

  await waitUntilSynced(page);
  await setOffline(page, true);
  await getTile(page, 'Shopping').click();
  await expect(getItem(page, 'Milk')).toBeVisible();
  await getButton(page, 'Back').click();
  await getTile(page, 'Rewards').click();
  await expect(page.getByText('Ice cream')).toBeVisible();
  await getButton(page, 'Back').click();
  await getTile(page, 'Routines').click();
  await expect(page.getByText('To change it, ask Maya')).toBeVisible();
  await getButton(page, 'Pause').click();
  await expect(page.getByRole('dialog', { name: 'Pause “Morning”' })).toBeVisible();
});
