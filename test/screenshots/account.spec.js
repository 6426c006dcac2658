import { fillFields, getButton, openDrawerItem } from '../e2e/support/userActions.js';
import { defineScene, stallRequests, tapButtons } from './scene.js';

const tapInAccount =
  (...names) =>
  async (page) => {
    await openDrawerItem(page, 'Account');
    await tapButtons(...names)(page);
  };

async function submitPassword(page) {
  await fillFields(page, { Email: 'lena@example.com', Password: 'not the password' });
  await getButton(page, 'Sign in').click();
}

defineScene('sign-in', { expectedText: 'Continue with Google' });
defineScene('sign-in-error', { prepare: submitPassword, expectedText: 'don’t match' });
defineScene('sign-in-in-progress', {
  async prepare(page) {
    await stallRequests(page, /signInWithPassword/);
    await submitPassword(page);
  },
  expectedText: 'Continue with Google',
});
defineScene('sign-in-link-sent', {
  async prepare(page) {
    await getButton(page, 'Email me a sign-in link').click();
    await fillFields(page, { Email: 'lena@example.com' });
    await getButton(page, 'Send link').click();
  },
  expectedText: 'We sent a link',
});
defineScene('create-account', {
  prepare: tapButtons('Create an account', 'Create account'),
  expectedText: 'Enter your email address.',
});
defineScene('profile-setup', { login: 'setup', expectedText: 'Display name' });
defineScene('profile-city', {
  login: 'setup',
  prepare: tapButtons(/^Home city/),
  expectedText: 'Hamburg',
});
defineScene('drawer', {
  login: 'lena',
  prepare: tapButtons(/^Menu/),
  expectedText: 'Start a club',
});
defineScene('account', { login: 'long', prepare: tapInAccount(), expectedText: 'Edit profile' });
defineScene('account-edit', {
  login: 'lena',
  prepare: tapInAccount('Edit profile'),
  expectedText: 'Display name',
});
defineScene('account-privacy', {
  login: 'lena',
  prepare: tapInAccount('Privacy notice'),
  expectedText: 'What Kiezrun stores',
});
defineScene('account-blocked', {
  login: 'long',
  prepare: tapInAccount(/^Blocked users/),
  expectedText: 'Samir',
});
defineScene('account-blocked-empty', {
  login: 'lena',
  prepare: tapInAccount(/^Blocked users/),
  expectedText: 'haven’t blocked anyone',
});
defineScene('account-delete', {
  login: 'lena',
  prepare: tapInAccount('Delete account'),
  expectedText: 'Delete your account?',
});
defineScene('account-deletion-failed', {
  failingCallable: 'deleteAccount',
  login: 'deleting',
  expectedText: 'isn’t fully deleted',
});
defineScene('notifications', {
  login: 'tom',
  prepare: (page) => openDrawerItem(page, 'Notifications'),
  expectedText: 'Notifications are off',
});
defineScene('notifications-denied', {
  login: 'tom',
  device: { grantsNotificationPermission: false },
  prepare: tapButtons(/^Menu/, 'Notifications', 'Enable'),
  expectedText: 'Allowed in system settings',
});
defineScene('report', {
  login: 'tom',
  link: ['runs', 'canalLoop'],
  prepare: tapButtons('More', 'Report run', 'Send report'),
  expectedText: 'Pick a reason.',
});
defineScene('error-boundary', {
  login: 'tom',
  async prepare(page) {
    await getButton(page, 'Post').waitFor();
    await stallRequests(page, /Firestore\/Listen/);
    // A cache entry of the wrong shape stands in for any rendering fault.
    await page.addInitScript(() => {
      const entry = JSON.stringify({ savedAt: 0, value: { data: 'not a list' } });
      localStorage.setItem('kiezrun:v1:user:tom:blocks', entry);
    });
    await page.reload();
  },
  expectedText: 'Restart',
});
