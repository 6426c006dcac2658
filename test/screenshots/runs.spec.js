import { fillFields, getButton, selectOption, startRunForm } from '../e2e/support/userActions.js';
import { defineScene, stallRequests, tapButtons } from './scene.js';

function defineRunScene(name, login, runKey, expectedText, prepare) {
  defineScene(name, { login, link: ['runs', runKey], expectedText, prepare });
}

defineRunScene('run-open', 'tom', 'canalLoop', 'is hosting');
defineRunScene('run-going', 'lena', 'clubWeekly', 'Pinned by the host');
defineRunScene('run-full', 'tom', 'clubWeekly', 'Join waitlist');
defineRunScene('run-pending', 'lena', 'requestRun', 'Withdraw');
defineRunScene('run-invited', 'lena', 'privateRun', 'Turn down');
defineRunScene('run-host', 'mara', 'hostedRequestRun', 'Approve all');
defineRunScene('run-waitlisted', 'guest', 'clubWeekly', 'Waitlist #6');
defineRunScene('run-removed', 'guest', 'canalLoop', 'didn’t work out');
defineRunScene('run-long', 'tom', 'longRun', 'is hosting');
defineRunScene('run-cancelled', 'lena', 'cancelled', 'This run was cancelled');
defineRunScene('run-finished', 'lena', 'past', 'This run has finished');
defineRunScene('run-unavailable', 'tom', 'privateRun', 'This run isn’t available');
defineRunScene('run-in-progress', 'tom', 'canalLoop', 'is hosting', async (page) => {
  await stallRequests(page, '**/joinRun');
  await getButton(page, 'Join').click();
});
defineRunScene('run-offline', 'tom', 'canalLoop', 'You’re offline', async (page) => {
  await getButton(page, /Mara Keller is hosting/).waitFor();
  await page.context().setOffline(true);
});
defineRunScene('run-scrolled', 'lena', 'clubWeekly', 'Pace groups', (page) =>
  getButton(page, /^Canal Crew Kreuzberg/).scrollIntoViewIfNeeded(),
);
defineRunScene('run-dates', 'lena', 'clubWeekly', '1 going', tapButtons(/Other dates/));
defineRunScene('run-menu', 'mara', 'clubWeekly', 'Cancel run', tapButtons('More'));
defineRunScene(
  'run-cancel',
  'mara',
  'clubWeekly',
  'Cancel which runs?',
  tapButtons('More', 'Cancel run'),
);
defineRunScene(
  'run-announcement',
  'mara',
  'canalLoop',
  'Pin it',
  tapButtons('More', 'Pin an announcement'),
);
defineRunScene('attendees', 'lena', 'clubWeekly', 'Mara Keller', tapButtons(/^Who is going/));
defineRunScene('attendees-long', 'long', 'longRun', 'Remove', tapButtons(/^Who is going/));
defineRunScene('attendees-waitlist', 'mara', 'clubWeekly', '#1', async (page) => {
  await getButton(page, /^Who is going/).click();
  await selectOption(page, 'Waitlist');
});
defineRunScene('invite', 'mara', 'hostedRequestRun', 'Invite 1 friend', async (page) => {
  await getButton(page, 'Invite').click();
  await page.getByRole('checkbox').first().click();
});
defineRunScene('form-edit', 'mara', 'clubWeekly', 'Group 3 from', async (page) => {
  await getButton(page, 'Edit').click();
  await page.getByRole('radio', { name: 'No club' }).scrollIntoViewIfNeeded();
});

function defineFormScene(name, expectedText, prepare, options) {
  async function prepareForm(page) {
    await startRunForm(page, 'After-work canal loop');
    await prepare(page);
  }
  defineScene(name, { login: 'lena', expectedText, prepare: prepareForm, ...options });
}

defineScene('form', { login: 'lena', prepare: tapButtons('Post'), expectedText: 'Who can join' });
defineFormScene('form-invalid', 'Put the faster pace first', async (page) => {
  await page.getByRole('switch').click();
  await fillFields(page, { 'Pace from': '6:00', 'Pace to': '5:00' });
  await getButton(page, 'Post run').click();
});
defineFormScene('form-failed', 'can’t be reached', tapButtons('Post run'), {
  failingCallable: 'createRun',
});
defineFormScene('form-discard', 'Discard your changes?', tapButtons('Close'));
defineFormScene('form-map', 'Meet here', tapButtons('Change the meeting point'));
defineFormScene('form-place-search', 'U Eberswalder Str.', async (page) => {
  await getButton(page, 'Change the meeting point').click();
  await fillFields(page, { 'Search a place': 'eberswalder' });
});
