import { expect, getLocalDate, readDevice, test } from './support/fixtures.js';
import {
  completeProfile,
  createAccount,
  fillFields,
  getButton,
  getField,
  getRow,
  getVisibleText,
  openDrawerItem,
  openTab,
  pickDateTime,
  selectOption,
  sendMessage,
  startRunForm,
  submitRunForm,
} from './support/userActions.js';

const EMPTY_FEED_TEXT = 'No upcoming runs near you – post one.';
const ADDRESS = 'Oderberger Str. 12';

test('1: a new user signs in with email, completes the profile and sees the empty Feed', async ({
  openApp,
}) => {
  const page = await openApp();
  await createAccount(page, 'runner@example.com');
  await completeProfile(page, 'Lena W.');

  await expect(getVisibleText(page, EMPTY_FEED_TEXT)).toBeVisible();
});

test('2: a posted open run appears in the Feed and as a pin on Discover', async ({
  backend,
  openApp,
}) => {
  const page = await openApp({ user: await backend.createUser('Anna') });
  await startRunForm(page, 'Canal loop');
  await fillFields(page, { Distance: '10', 'Pace from': '5:30', 'Pace to': '6:00' });
  await submitRunForm(page);
  await getButton(page, 'Back').click();

  await expect(getRow(page, 'Canal loop')).toHaveAccessibleName(/Tomorrow.*10 km · 5:30–6:00/);
  await openTab(page, 'Discover');
  await expect(getButton(page, 'Pin: Canal loop, Tomorrow 18:30')).toBeVisible();
});

test('3: a reversed pace range shows an error and saves nothing', async ({ backend, openApp }) => {
  const page = await openApp({ user: await backend.createUser('Anna') });
  await startRunForm(page, 'Canal loop');
  await fillFields(page, { 'Pace from': '6:00', 'Pace to': '5:00' });
  await getButton(page, 'Post run').click();

  await expect(page.getByRole('alert')).toHaveText('Put the faster pace first, like 5:00 to 6:00.');
  await expect(getField(page, 'Title')).toHaveValue('Canal loop');
  expect(await backend.listDocuments('runs')).toEqual([]);
});

test('4: a request run shows its address and chat only after approval', async ({
  backend,
  openApp,
}) => {
  const [host, guest] = [await backend.createUser('Anna'), await backend.createUser('Ben')];
  const runId = await backend.createRun(host.userId, { visibility: 'request' });
  const guestPage = await openApp({ user: guest });
  await getRow(guestPage, 'Tuesday tempo').click();
  await expect(getVisibleText(guestPage, 'Around Prenzlauer Berg')).toBeVisible();
  await getButton(guestPage, 'Request').click();
  await expect(getButton(guestPage, 'Pending')).toBeDisabled();
  await expect(guestPage.getByText(ADDRESS)).toHaveCount(0);

  const hostPage = await openApp({ user: host, path: `runs/${runId}` });
  await getButton(hostPage, 'Approve Ben').click();

  await expect(getVisibleText(guestPage, ADDRESS)).toBeVisible();
  await getButton(guestPage, 'Chat').click();
  await sendMessage(guestPage, 'Thanks!');
  await getButton(hostPage, 'Chat').click();
  await expect(getButton(hostPage, 'Ben: Thanks!')).toBeVisible();
});

test('5: a friends-only run is listed for a friend and not for a stranger', async ({
  backend,
  openApp,
}) => {
  const host = await backend.createUser('Anna');
  const friend = await backend.createUser('Ben');
  await backend.createFriendship(host.userId, friend.userId);
  await backend.createRun(host.userId, { visibility: 'friends' });

  const strangerPage = await openApp({ user: await backend.createUser('Cem') });
  await expect(getVisibleText(strangerPage, EMPTY_FEED_TEXT)).toBeVisible();
  await expect(getRow(await openApp({ user: friend }), 'Tuesday tempo')).toBeVisible();
});

test('6: a friend who accepts an invitation to a private run is going', async ({
  backend,
  openApp,
}) => {
  const [host, friend] = [await backend.createUser('Anna'), await backend.createUser('Ben')];
  await backend.createFriendship(host.userId, friend.userId);
  const hostPage = await openApp({ user: host });
  await startRunForm(hostPage, 'Birthday laps');
  await selectOption(hostPage, 'Private');
  await submitRunForm(hostPage);
  await getButton(hostPage, 'Invite').click();
  await hostPage.getByRole('checkbox', { name: 'Ben' }).click();
  await getButton(hostPage, 'Invite 1 friend').click();

  const friendPage = await openApp({ user: friend });
  await openTab(friendPage, 'My runs, 1 waiting');
  await getRow(friendPage, 'Birthday laps').click();
  await getButton(friendPage, 'Accept').click();

  await expect(getButton(hostPage, /^Who is going/)).toContainText('Anna and Ben');
});

test('7: a full run offers a disabled Full button instead of Join', async ({
  backend,
  openApp,
}) => {
  const [host, guest] = [await backend.createUser('Anna'), await backend.createUser('Ben')];
  const runId = await backend.createRun(host.userId, { capacity: 2 });
  await backend.call(guest.userId, 'joinRun', { runId });

  const page = await openApp({ user: await backend.createUser('Cem') });
  await getRow(page, 'Tuesday tempo').click();

  await expect(getButton(page, 'Full')).toBeDisabled();
  await expect(getButton(page, 'Join')).toHaveCount(0);
});

test('8: cancelling one of six weekly runs keeps the others and tells its attendees', async ({
  backend,
  openApp,
}) => {
  const [host, guest] = [await backend.createUser('Anna'), await backend.createUser('Ben')];
  const hostPage = await openApp({ user: host });
  await startRunForm(hostPage, 'Weekly loop');
  await hostPage.getByRole('switch', { name: 'Repeat every week' }).click();
  await pickDateTime(hostPage, 'Repeat until', getLocalDate(42));
  await expect(getVisibleText(hostPage, '· 6 runs')).toBeVisible();
  await submitRunForm(hostPage);
  expect(await backend.listDocuments('runs')).toHaveLength(6);

  const guestPage = await openApp({ user: guest });
  await getRow(guestPage, 'Weekly loop').first().click();
  await getButton(guestPage, 'Join').click();
  await getButton(guestPage, 'Chat').click();
  await getButton(hostPage, 'More').click();
  await getButton(hostPage, 'Cancel run').click();
  await getButton(hostPage, 'This run').click();

  await expect(getVisibleText(guestPage, 'This run was cancelled')).toBeVisible();
  expect(await backend.listDocuments('runs', [['status', '==', 'scheduled']])).toHaveLength(5);
});

test('9: a message sent offline is pending, then delivered once', async ({ backend, openApp }) => {
  const [host, guest] = [await backend.createUser('Anna'), await backend.createUser('Ben')];
  const runId = await backend.createRun(host.userId);
  await backend.call(guest.userId, 'joinRun', { runId });
  const page = await openApp({ user: guest, path: `chats/${runId}` });
  await expect(getVisibleText(page, 'No messages yet')).toBeVisible();

  await page.context().setOffline(true);
  await expect(getVisibleText(page, 'Messages send when you’re back.')).toBeVisible();
  await sendMessage(page, 'Five minutes away');
  await expect(getVisibleText(page, 'Pending')).toBeVisible();
  await page.context().setOffline(false);

  await expect(getVisibleText(page, 'Pending')).toHaveCount(0);
  await expect(getButton(page, 'You: Five minutes away')).toHaveCount(1);
  const messages = await backend.listDocuments(`conversations/${runId}/messages`);
  expect(messages.map(({ body }) => body)).toEqual(['Five minutes away']);
});

test('10: a denied permission shows the system-settings hint and delivers no push', async ({
  backend,
  openApp,
}) => {
  const [host, guest, witness] = await Promise.all(
    ['Anna', 'Ben', 'Cem'].map((name) => backend.createUser(name)),
  );
  const runId = await backend.createRun(host.userId);
  await backend.call(guest.userId, 'joinRun', { runId });
  await backend.call(witness.userId, 'joinRun', { runId });
  await backend.enablePushes(witness.userId);
  const page = await openApp({ user: guest, device: { grantsNotificationPermission: false } });
  await openDrawerItem(page, 'Notifications');
  await expect(page.getByRole('switch', { name: 'Messages' })).toBeChecked();
  expect(await readDevice(page, 'permissionRequestCount')).toBe(0);
  await getButton(page, 'Enable').click();

  await expect(getVisibleText(page, 'Allowed in system settings')).toBeVisible();
  await backend.sendMessage(host.userId, runId, 'See you there');
  // The witness's push shows that the trigger has run.
  await expect.poll(() => backend.readPushes(witness.userId)).toHaveLength(1);
  expect(await backend.readPushes(guest.userId)).toEqual([]);
});

test('11: an approved membership request raises the club’s member count', async ({
  backend,
  openApp,
}) => {
  const adminPage = await openApp({ user: await backend.createUser('Anna') });
  await openDrawerItem(adminPage, 'Start a club');
  await getField(adminPage, 'Club name').fill('Canal Crew');
  await getButton(adminPage, 'Start club').click();
  await expect(getVisibleText(adminPage, 'Berlin · 1 member')).toBeVisible();

  const runnerPage = await openApp({ user: await backend.createUser('Ben') });
  await openDrawerItem(runnerPage, 'Clubs');
  await getButton(runnerPage, /^Canal Crew/).click();
  await getButton(runnerPage, 'Request to join').click();
  await getButton(adminPage, 'Requests · 1').click();
  await getButton(adminPage, 'Approve Ben').click();

  await expect(getVisibleText(runnerPage, 'Berlin · 2 members')).toBeVisible();
});

test('12: after deleting the account, signing in again starts an empty profile', async ({
  openApp,
}) => {
  const page = await openApp();
  await createAccount(page, 'runner@example.com');
  await completeProfile(page, 'Lena W.');
  await openDrawerItem(page, 'Account');
  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete my account').click();

  await createAccount(page, 'runner@example.com');
  await expect(getField(page, 'Display name')).toHaveValue('');
});
