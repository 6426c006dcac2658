import { expect, getLocalDate, readDevice, test } from './support/fixtures.js';
import {
  fillFields,
  getButton,
  getField,
  getRow,
  getVisibleText,
  pickDateTime,
  startRunForm,
  submitRunForm,
} from './support/userActions.js';

const readLocalStorage = (page) => page.evaluate(() => JSON.stringify(window.localStorage));

test('a freed spot goes to the runner on the waitlist', async ({ backend, openApp }) => {
  const [host, guest] = [await backend.createUser('Anna'), await backend.createUser('Ben')];
  const runId = await backend.createRun(host.userId, { capacity: 2 });
  await backend.call(guest.userId, 'joinRun', { runId });
  const page = await openApp({ user: await backend.createUser('Cem'), path: `runs/${runId}` });
  await getButton(page, 'Join waitlist').click();
  await expect(getButton(page, 'Waitlist #1')).toBeVisible();

  const guestPage = await openApp({ user: guest, path: `runs/${runId}` });
  await getButton(guestPage, 'Leave').click();
  await getButton(guestPage, 'Leave run').click();

  await expect(getVisibleText(page, 'You’re going')).toBeVisible();
});

test('a shared link opens its run after sign-in', async ({ backend, openApp }) => {
  const [host, guest] = [await backend.createUser('Anna'), await backend.createUser('Ben')];
  const runId = await backend.createRun(host.userId, { visibility: 'request' });
  const hostPage = await openApp({ user: host, path: `runs/${runId}` });
  await getButton(hostPage, 'Share').click();
  const [sharedText] = await readDevice(hostPage, 'sharedTexts');
  expect(sharedText).not.toContain('Oderberger');

  const page = await openApp({ path: new URL(sharedText.split('\n').at(-1)).pathname.slice(1) });
  await fillFields(page, { Email: guest.email, Password: guest.password });
  await getButton(page, 'Sign in').click();

  await expect(page.getByRole('heading', { name: 'Tuesday tempo' })).toBeVisible();
});

test('a link to a private run shows a stranger the unavailable screen', async ({
  backend,
  openApp,
}) => {
  const host = await backend.createUser('Anna');
  const runId = await backend.createRun(host.userId, { visibility: 'private' });
  const page = await openApp({ user: await backend.createUser('Cem'), path: `runs/${runId}` });

  await expect(getVisibleText(page, 'This run isn’t available')).toBeVisible();
});

test('removal erases the hidden address from the screen and the cache', async ({
  backend,
  openApp,
}) => {
  const [host, guest] = [await backend.createUser('Anna'), await backend.createUser('Ben')];
  const runId = await backend.createRun(host.userId, { visibility: 'request' });
  const participant = { runId, userId: guest.userId };
  await backend.call(guest.userId, 'joinRun', { runId });
  await backend.call(host.userId, 'respondToJoinRequest', { ...participant, isApproved: true });
  const page = await openApp({ user: guest, path: `runs/${runId}` });
  await expect.poll(() => readLocalStorage(page)).toContain('Oderberger');

  await backend.call(host.userId, 'removeAttendee', participant);

  await expect(page.getByText('Oderberger')).toHaveCount(0);
  await expect.poll(() => readLocalStorage(page)).not.toContain('Oderberger');
});

test('a phone in New York posts a Berlin run in Berlin time', async ({ backend, openApp }) => {
  const user = await backend.createUser('Anna');
  const page = await openApp({ user, timezoneId: 'America/New_York' });
  await startRunForm(page, 'Canal loop');
  await pickDateTime(page, 'Date', getLocalDate(3));
  await pickDateTime(page, 'Start', '19:00');
  await submitRunForm(page);

  await expect(getVisibleText(page, '19:00 Berlin time')).toBeVisible();
  const [run] = await backend.listDocuments('runs');
  expect(run).toMatchObject({ localTime: '19:00', timezone: 'Europe/Berlin' });
});

test('Retry after a lost response posts one run, with the latest values', async ({
  backend,
  openApp,
}) => {
  const page = await openApp({ user: await backend.createUser('Anna') });
  await startRunForm(page, 'Canal loop');
  async function dropResponse(route) {
    await route.fetch();
    await route.abort();
  }
  await page.route('**/createRun', dropResponse, { times: 1 });
  await getButton(page, 'Post run').click();
  await expect(page.getByRole('alert')).toContainText('can’t be reached');

  await expect(getField(page, 'Title')).toHaveValue('Canal loop');
  await getField(page, 'Distance').fill('7,5');
  await getButton(page, 'Retry').click();

  await expect(getVisibleText(page, 'You’re hosting')).toBeVisible();
  expect(await backend.listDocuments('runs')).toMatchObject([{ distanceKm: 7.5 }]);
});

test('editing this and following moves every date and tells the chat', async ({
  backend,
  openApp,
}) => {
  const host = await backend.createUser('Anna');
  const runId = await backend.createRun(host.userId, { repeatUntilDate: getLocalDate(15) });
  const page = await openApp({ user: host, path: `runs/${runId}` });
  await getButton(page, 'Edit').click();
  await pickDateTime(page, 'Start', '19:15');
  await getButton(page, 'Save changes').click();
  await getButton(page, 'This and following').click();
  await getButton(page, 'Chat').click();

  await expect(getVisibleText(page, 'Start moved from 19:00 to 19:15')).toBeVisible();
  const runs = await backend.listDocuments('runs');
  expect(runs.map(({ localTime }) => localTime)).toEqual(['19:15', '19:15', '19:15']);
});

test('a pace filter pages on until it finds a match', async ({ backend, openApp }) => {
  const host = await backend.createUser('Anna');
  await Promise.all(Array.from({ length: 12 }, () => backend.createRun(host.userId)));
  const fastRun = { title: 'Track night', paceFromSec: 240, paceToSec: 270 };
  await backend.createRun(host.userId, { ...fastRun, localDate: getLocalDate(5) });
  const page = await openApp({ user: await backend.createUser('Ben') });
  await getButton(page, 'Pace filter: any').click();
  await page.getByRole('radio', { name: 'Up to 5:00 /km' }).click();
  await getButton(page, 'Show runs').click();

  await expect(getRow(page, 'Track night')).toBeVisible();
  await expect(getRow(page, 'Tuesday tempo')).toHaveCount(0);
});

test('a joined run opens offline with its meeting point, and Leave is disabled', async ({
  backend,
  openApp,
}) => {
  const [host, guest] = [await backend.createUser('Anna'), await backend.createUser('Ben')];
  const runId = await backend.createRun(host.userId);
  await backend.call(guest.userId, 'joinRun', { runId });
  const page = await openApp({ user: guest });
  await expect(getButton(page, /^Your next run/)).toBeVisible();
  await page.context().setOffline(true);
  await getRow(page, 'Tuesday tempo').click();

  await expect(getVisibleText(page, 'Oderberger Str. 12')).toBeVisible();
  await expect(getVisibleText(page, 'You’re offline')).toBeVisible();
  await expect(getButton(page, 'Leave')).toBeDisabled();
});

test('a runner joins the pace group that they tapped', async ({ backend, openApp }) => {
  const hostPage = await openApp({
    user: await backend.createUser('Anna', { paceMinSecPerKm: 345 }),
  });
  await startRunForm(hostPage, 'Club night');
  await getButton(hostPage, 'Add a pace group').click();
  await fillFields(hostPage, { 'Group 2 to': '645' });
  await submitRunForm(hostPage);

  const page = await openApp({ user: await backend.createUser('Ben', { paceMinSecPerKm: 330 }) });
  await getRow(page, 'Club night').click();
  const slowerGroup = page.getByRole('radio', { name: '6:00–6:45' });
  await slowerGroup.click();
  await getButton(page, 'Join').click();

  await expect(getButton(page, 'Leave')).toBeVisible();
  await expect(slowerGroup).toContainText('1 going · you');
});

test('dragging the map moves the pin and updates the suggested address', async ({
  backend,
  openApp,
}) => {
  const page = await openApp({ user: await backend.createUser('Anna') });
  await startRunForm(page, 'Canal loop');
  await expect(getField(page, 'Address')).toHaveValue(/Kottbusser Tor/);
  await getButton(page, 'Change the meeting point').click();
  const picker = page.getByRole('dialog');
  await picker.getByTestId('map').dragTo(picker.getByTestId('map'), {
    sourcePosition: { x: 350, y: 500 },
    targetPosition: { x: 30, y: 30 },
    steps: 5,
  });
  await expect(picker).not.toContainText('Kottbusser Tor');
  await getButton(page, 'Meet here').click();

  await expect(getField(page, 'Address')).toHaveValue(/^(?!.*Kottbusser Tor).+/);
});
