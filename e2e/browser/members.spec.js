import { buildEventTimeFields } from '@porchlight/common/calendar';
import { GENERAL_THREAD_ID } from '@porchlight/common/chat';
import { getLocalDate } from '@porchlight/common/time';
import { auditAccessibility } from '../support/auditAccessibility.js';
import { createChatSpace, getMessages, getThreadRow, openGeneralThread } from '../support/chatSteps.js';
import { expect, test } from '../support/fixtures.js';
import { confirmDialog, getHeading, openMenuScreen, requestCodeMail } from '../support/memberSteps.js';
import { getButton, getField, getTile, openSpace, openTab, waitUntilSynced } from '../support/steps.js';

/** From Members on ownerPage and Welcome on childPage. Ends on the child profile's sheet. */
async function pairDevice(ownerPage, childPage) {
  await getButton(ownerPage, /^Leo/).click();
  await getButton(ownerPage, 'Pair a device').click();
  await getButton(ownerPage, 'Show pairing code').click();
  await getButton(childPage, 'Set up a child’s device').click();
  await getField(childPage, 'Pairing code').fill(await ownerPage.getByTestId('pairing-code').textContent());
  await auditAccessibility(ownerPage, 'PairingSheet');
  await getButton(childPage, 'Pair this device').click();
  await getButton(ownerPage, 'Done').click();
  await expect(childPage.getByText('Hi, Leo!'), 'a paired device opens Space home').toBeVisible();
  await getButton(childPage, 'All spaces').click();
  await expect(getHeading(childPage, 'Spaces')).toBeVisible();
  await waitUntilSynced(childPage);
}

test('acceptance membership: invite by mailed link, pair a child profile, remove both', async ({
  backend,
  openDevice,
}) => {
  const owner = await backend.createUser('Maya');
  await backend.createSpace(owner, { name: 'Maple Street' });
  const ownerPage = await openDevice({ user: owner, permissions: ['clipboard-read', 'clipboard-write'] });
  await openSpace(ownerPage, 'Maple Street');
  await openMenuScreen(ownerPage, 'Members');
  await getButton(ownerPage, 'Invite someone').click();
  await getButton(ownerPage, 'Create invite code').click();
  await getButton(ownerPage, 'Copy link').click();
  await expect(ownerPage.getByText('Copied')).toBeVisible();
  await getButton(ownerPage, 'Close').click();

  const adultPage = await openDevice({ path: await ownerPage.evaluate(() => navigator.clipboard.readText()) });
  await expect(adultPage.getByText('Your invite is saved.')).toBeVisible();
  await getButton(adultPage, 'Sign in').click();
  const { link } = await requestCodeMail(adultPage, `${crypto.randomUUID()}@porchlight.test`);
  // A mail scanner opens the link first, and runs its scripts.
  const scannerPage = await openDevice({ path: link });
  await expect(getHeading(scannerPage, 'Finish signing in')).toBeVisible();
  await scannerPage.close();
  await adultPage.goto(link);
  await expect(adultPage.getByRole('dialog')).toBeInViewport();
  await auditAccessibility(adultPage, 'EmailLinkSheet');
  await getButton(adultPage.getByRole('dialog'), 'Sign in').click();
  await getField(adultPage, 'Your name').fill('Daniel');
  await auditAccessibility(adultPage, 'CompleteProfileScreen');
  await getButton(adultPage, 'Continue').click();
  await getButton(adultPage, 'Join space').click();
  await expect(getButton(ownerPage, 'Daniel Adult')).toBeVisible();
  await openMenuScreen(adultPage, 'Members');

  await getButton(ownerPage, /^Add a child profile/).click();
  await getField(ownerPage, 'Name').fill('Leo');
  await getButton(ownerPage, 'Create profile').click();
  const childPage = await openDevice();
  await pairDevice(ownerPage, childPage);
  await expect(getButton(childPage, /^(New space|Join with code)/)).toHaveCount(0);
  await openSpace(childPage, 'Maple Street');
  await expect(adultPage.getByRole('listitem')).toHaveCount(3);

  await getButton(ownerPage, /^Remove from space/).click();
  await confirmDialog(ownerPage, 'Remove');
  await expect(childPage.getByText(/this account or child profile was deleted/)).toBeVisible();
  await expect.poll(() => childPage.evaluate(() => JSON.stringify(localStorage))).not.toContain('porchlight/users/');

  await getButton(ownerPage, 'Daniel Adult').click();
  await getButton(ownerPage, 'Remove from space').click();
  await confirmDialog(ownerPage, 'Remove');
  await expect(getHeading(adultPage, 'Create your first space')).toBeVisible();
  await expect(adultPage.getByText('You’re no longer a member of “Maple Street”.')).toBeVisible();
  await expect(getButton(ownerPage, 'Maya Owner You')).toBeVisible();
  await expect(getButton(ownerPage, /^(Daniel|Leo)/)).toHaveCount(0);
});

test('keeps the messages and events of a removed member, and shows them as Former member', async ({
  backend,
  openDevice,
}) => {
  const { owner, adult, spaceId } = await createChatSpace(backend);
  await backend.createDocuments(adult, spaceId, 'messages', [
    { threadId: GENERAL_THREAD_ID, text: 'See you there', sentAt: Date.now() },
  ]);
  await backend.createDocuments(adult, spaceId, 'events', [
    { title: 'Picnic', ...buildEventTimeFields({ start: `${getLocalDate(Date.now(), 'UTC')}T12:00` }, 'UTC') },
  ]);
  const page = await openGeneralThread(openDevice, owner, { timezoneId: 'UTC' });
  const message = getMessages(page, 'See you there');
  await expect(message).toContainText('Daniel');

  await backend.callAs(owner.userId, 'removeMember', { spaceId, userId: adult.userId });
  await expect(message).toContainText('Former member');
  await getButton(page, 'Back').click();
  await expect(getThreadRow(page, 'General')).toContainText('Former member');
  await openTab(page, 'Calendar');
  await page.getByRole('radio', { name: 'Agenda' }).click();
  await getButton(page, /^Picnic/).click();
  await expect(page.getByRole('dialog')).toContainText('Former member');
});

test('shows a child profile no account settings, and signs its device out for the owner', async ({
  backend,
  openDevice,
}) => {
  const owner = await backend.createUser('Maya');
  const spaceId = await backend.createSpace(owner);
  await backend.callAs(owner.userId, 'createChildProfile', {
    spaceId,
    userId: crypto.randomUUID(),
    displayName: 'Leo',
  });
  const [ownerPage, childPage] = await Promise.all([openDevice({ user: owner }), openDevice()]);
  await openSpace(ownerPage, 'Home');
  await openMenuScreen(ownerPage, 'Members');
  await pairDevice(ownerPage, childPage);
  await getButton(childPage, 'Settings').click();
  await expect(getHeading(childPage, 'Appearance')).toBeVisible();
  await expect(getButton(childPage, /^(Change|Sign out|Delete)/)).toHaveCount(0);

  await getButton(ownerPage, 'Sign out all devices').click();
  await confirmDialog(ownerPage, 'Sign out');
  await expect(childPage.getByText(/signed this device out/)).toBeVisible();
});

test('applies a map grant, a role, space settings and an ownership transfer on both devices', async ({
  backend,
  openDevice,
}) => {
  const [owner, guest] = await Promise.all([backend.createUser('Maya'), backend.createUser('Rose')]);
  const spaceId = await backend.createSpace(owner, { members: { guest } });
  const [ownerPage, guestPage] = await Promise.all([openDevice({ user: owner }), openDevice({ user: guest })]);
  await Promise.all([openSpace(ownerPage, 'Home'), openSpace(guestPage, 'Home')]);
  await expect(getTile(guestPage, 'Map')).toBeHidden();

  await openMenuScreen(ownerPage, 'Space settings');
  await getButton(ownerPage, /^Time zone/).click();
  await getField(ownerPage, 'City or country').fill('madrid');
  await ownerPage.getByRole('radio', { name: 'Madrid, Spain' }).click();
  await getButton(ownerPage, /^Rename space/).click();
  await getField(ownerPage, 'Name').fill('Casa');
  await getButton(ownerPage, 'Save').click();
  await expect(getHeading(guestPage, 'Casa')).toBeVisible();
  expect((await backend.getDocument(`spaces/${spaceId}`)).timeZone).toBe('Europe/Madrid');

  await getButton(ownerPage, /^Transfer ownership/).click();
  await getButton(ownerPage, 'Rose Guest').click();
  await ownerPage.getByRole('switch', { name: 'Can see the map' }).click();
  await ownerPage.getByRole('radio', { name: 'Teal' }).click();
  await getButton(ownerPage, 'Save').click();
  await expect(getTile(guestPage, 'Map')).toBeVisible();
  await getButton(ownerPage, 'Rose Guest Can see the map').click();
  await expect(ownerPage.getByRole('radio', { name: 'Teal' })).toBeChecked();
  await ownerPage.getByRole('radio', { name: /^Adult/ }).click();
  await getButton(ownerPage, 'Save').click();
  await getButton(ownerPage, 'Rose Adult').click();
  await openMenuScreen(guestPage, 'Members');
  await expect(getButton(guestPage, 'Invite someone')).toBeHidden();
  await getButton(ownerPage, 'Transfer ownership').click();
  await confirmDialog(ownerPage, 'Transfer');
  await expect(getButton(guestPage, 'Maya Adult')).toBeVisible();
  await waitUntilSynced(guestPage);

  await getButton(ownerPage, 'Dismiss').click();
  await getButton(ownerPage, 'Back').click();
  await getButton(ownerPage, 'Leave space').click();
  await confirmDialog(ownerPage, 'Leave');
  await expect(getHeading(ownerPage, 'Create your first space')).toBeVisible();
  await expect(getButton(guestPage, 'Maya Adult')).toBeHidden();
});
