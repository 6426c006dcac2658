import { expect, test } from './support/fixtures.js';
import {
  completeProfile,
  createAccount,
  fillFields,
  getButton,
  getField,
  openDrawerItem,
} from './support/userActions.js';

const EMAIL = 'runner@example.com';

async function requestSignInLink(page, backend) {
  await getButton(page, 'Email me a sign-in link').click();
  await getField(page, 'Email').fill(EMAIL);
  await getButton(page, 'Send link').click();
  await expect(getField(page, 'Sign-in link')).toBeVisible();
  return backend.readSignInLink(EMAIL);
}

const openLink = (page, url) => page.evaluate((link) => window.kiezrunDevice.openLink(link), url);

test('an email with capitals and spaces signs in to the same account', async ({ openApp }) => {
  const page = await openApp();
  await createAccount(page, EMAIL, 'a long password');
  await completeProfile(page, 'Lena W.');
  await openDrawerItem(page, 'Account');
  await getButton(page, 'Sign out').click();

  await fillFields(page, { Email: ' Runner@Example.com ', Password: 'a long password' });
  await getButton(page, 'Sign in').click();

  await expect(page.getByRole('heading', { name: 'Berlin' })).toBeVisible();
});

test('a wrong password shows an error and keeps the form', async ({ backend, openApp }) => {
  const { email } = await backend.createUser('Anna');
  const page = await openApp();
  await fillFields(page, { Email: email, Password: 'not the password' });
  await getButton(page, 'Sign in').click();

  await expect(page.getByRole('alert')).toContainText('don’t match');
  await expect(getField(page, 'Email')).toHaveValue(email);
});

test('a sign-in link opened on the same phone signs in at once', async ({ backend, openApp }) => {
  const page = await openApp();
  await openLink(page, await requestSignInLink(page, backend));

  await expect(getField(page, 'Display name')).toBeVisible();
});

test('a sign-in link opened on another phone asks for the email', async ({ backend, openApp }) => {
  const link = await requestSignInLink(await openApp(), backend);
  const otherPage = await openApp();
  await expect(getButton(otherPage, 'Sign in')).toBeVisible();
  await openLink(otherPage, link);
  await expect(otherPage.getByText('Enter the email that this link was sent to.')).toBeVisible();
  await getField(otherPage, 'Email').fill(EMAIL);
  await getButton(otherPage, 'Sign in with link').click();

  await expect(getField(otherPage, 'Display name')).toBeVisible();
});

test('Google sign-in leads to profile setup', async ({ openApp }) => {
  const page = await openApp();
  await getButton(page, 'Continue with Google').click();

  await expect(getField(page, 'Display name')).toBeVisible();
});

test('a user stays signed in after a restart', async ({ openApp }) => {
  const page = await openApp();
  await createAccount(page, EMAIL);
  await completeProfile(page, 'Lena W.');
  await expect(getButton(page, 'Post')).toBeVisible();
  await page.reload();

  await expect(getButton(page, 'Post')).toBeVisible();
});
