import { expect, readDevice, test } from './support/fixtures.js';
import {
  getButton,
  getField,
  getRow,
  getVisibleText,
  openDrawerItem,
  openTab,
  sendMessage,
} from './support/userActions.js';

test('two runners become friends through search and exchange a message', async ({
  backend,
  openApp,
}) => {
  const [anna, ben] = [await backend.createUser('Anna Müller'), await backend.createUser('Ben')];
  await expect.poll(() => backend.listDocuments('profileSearch')).toHaveLength(2);
  const benPage = await openApp({ user: ben });
  await openDrawerItem(benPage, 'Friends');
  await getField(benPage, 'Search runners by name').fill('mueller');
  await getButton(benPage, 'Add Anna Müller').click();

  const annaPage = await openApp({ user: anna });
  await openDrawerItem(annaPage, 'Friends');
  await getButton(annaPage, 'Accept Ben').click();
  await expect(getVisibleText(annaPage, '1 friend')).toBeVisible();
  await getButton(annaPage, /^Ben/).click();
  await sendMessage(annaPage, '<b>hi</b> 👋');

  await openDrawerItem(benPage, 'Feed');
  await openTab(benPage, 'Messages, 1 unread');
  await getRow(benPage, 'Anna Müller').click();
  await expect(getButton(benPage, 'Anna Müller: <b>hi</b> 👋')).toBeVisible();
});

test('opening a chat clears its unread count on another phone', async ({ backend, openApp }) => {
  const [anna, ben] = [await backend.createUser('Anna'), await backend.createUser('Ben')];
  const conversationId = await backend.createFriendship(anna.userId, ben.userId);
  await backend.sendMessage(anna.userId, conversationId, 'Sunday?');
  await backend.sendMessage(anna.userId, conversationId, 'Around ten?');
  const page = await openApp({ user: ben });
  const messagesTab = page.getByRole('tab', { name: 'Messages' });
  await expect(messagesTab).toHaveAccessibleName('Messages, 2 unread');

  await openApp({ user: ben, path: `chats/${conversationId}` });

  await expect(messagesTab).toHaveAccessibleName('Messages');
});

test('an enabled notification is presented, and a tap opens its chat', async ({
  backend,
  openApp,
}) => {
  const [anna, ben] = [await backend.createUser('Anna'), await backend.createUser('Ben')];
  const conversationId = await backend.createFriendship(anna.userId, ben.userId);
  const page = await openApp({ user: ben });
  await openDrawerItem(page, 'Notifications');
  await getButton(page, 'Enable').click();
  await expect
    .poll(() => backend.listDocuments('pushSettings'))
    .toMatchObject([{ isPermissionGranted: true }]);

  await backend.sendMessage(anna.userId, conversationId, 'Sunday?');
  await expect.poll(() => readDevice(page, 'presentedNotifications')).toHaveLength(1);
  const [{ path }] = await readDevice(page, 'presentedNotifications');
  await page.evaluate((tappedPath) => window.kiezrunDevice.tapNotification(tappedPath), path);

  await expect(getButton(page, 'Anna: Sunday?')).toBeVisible();
});

test('blocking a host hides their run', async ({ backend, openApp }) => {
  const host = await backend.createUser('Anna');
  const runId = await backend.createRun(host.userId);
  const page = await openApp({ user: await backend.createUser('Ben'), path: `runs/${runId}` });
  await getButton(page, /^Anna is hosting/).click();
  await getButton(page, 'Block').click();
  await page
    .getByRole('dialog', { name: 'Block Anna?' })
    .getByRole('button', { name: 'Block' })
    .click();
  await getButton(page, 'Go back').click();

  await expect(getVisibleText(page, 'No upcoming runs near you')).toBeVisible();
});

test('a report stores a copy of the reported run', async ({ backend, openApp }) => {
  const runId = await backend.createRun((await backend.createUser('Anna')).userId);
  const page = await openApp({ user: await backend.createUser('Ben'), path: `runs/${runId}` });
  await getButton(page, 'More').click();
  await getButton(page, 'Report run').click();
  await page.getByRole('radio', { name: 'Spam or a scam' }).click();
  await getButton(page, 'Send report').click();

  await expect(page.getByRole('alert')).toContainText('Your report was sent.');
  expect(JSON.stringify(await backend.listDocuments('reports'))).toContain('Tuesday tempo');
});

test('the export hands the user’s data to the share sheet', async ({ backend, openApp }) => {
  const page = await openApp({ user: await backend.createUser('Anna Müller') });
  await openDrawerItem(page, 'Account');
  await getButton(page, /^Export my data/).click();

  await expect
    .poll(() => readDevice(page, 'sharedFiles'))
    .toMatchObject([{ json: expect.stringContaining('Anna Müller') }]);
});

test('a chat opens on its latest messages and pages back without moving', async ({
  backend,
  openApp,
}) => {
  const [anna, ben] = [await backend.createUser('Anna'), await backend.createUser('Ben')];
  const conversationId = await backend.createFriendship(anna.userId, ben.userId);
  const firstSentAt = Date.now() - 60_000;
  for (let number = 1; number <= 40; number += 1) {
    await backend.sendMessage(
      anna.userId,
      conversationId,
      `Lap ${number}`,
      new Date(firstSentAt + number),
    );
  }
  const page = await openApp({ user: ben, path: `chats/${conversationId}` });
  const oldestOfFirstPage = getButton(page, 'Anna: Lap 11');
  await oldestOfFirstPage.waitFor();
  await expect(getButton(page, 'Anna: Lap 10')).toHaveCount(0);

  await oldestOfFirstPage.scrollIntoViewIfNeeded();

  await expect(getButton(page, 'Anna: Lap 1')).toHaveCount(1);
  await expect(oldestOfFirstPage).toBeInViewport();
});
