import { expect } from '@playwright/test';

import { disconnectApp } from '../e2e/support/fixtures.js';
import { getButton, getVisibleText, openDrawerItem, openTab } from '../e2e/support/userActions.js';
import { defineScene, getLinkPath, stallRequests, tapButtons } from './scene.js';

const createTabOpener = (label) => (page) => openTab(page, label);
const createDrawerOpener = (label) => (page) => openDrawerItem(page, label);

/** `loadedText` is visible once the screen has its data. */
const SCREENS = {
  discover: { open: createTabOpener('Discover'), loadedText: /\d runs in this area/ },
  'my-runs': { open: createTabOpener('My runs'), loadedText: 'Needs your answer' },
  messages: { open: createTabOpener('Messages'), loadedText: 'See you there!' },
  friends: { open: createDrawerOpener('Friends'), loadedText: 'Jonas Otto' },
  clubs: { open: createDrawerOpener('Clubs'), loadedText: 'Slow Coffee Club' },
  club: { link: ['clubs', 'canalCrew'], loadedText: 'Canal Crew weekly' },
};

/** Restarts the app on `link` with an unresponsive server, keeping only the entries `keptKey`. */
async function restartWithoutData(page, link, keptKey = 'ownProfile') {
  await getButton(page, 'Post').waitFor();
  await disconnectApp(page);
  await stallRequests(page, /Firestore\/Listen/);
  await page.addInitScript((suffix) => {
    Object.keys(localStorage)
      .filter((key) => key.startsWith('kiezrun:v1:user:') && !key.endsWith(suffix))
      .forEach((key) => localStorage.removeItem(key));
  }, keptKey);
  await page.goto(`/${getLinkPath(link) ?? ''}`);
}

function defineLoadingScene(name, { link, open, keptKey }) {
  async function prepare(page) {
    await restartWithoutData(page, link, keptKey);
    await open?.(page);
  }
  defineScene(`${name}-loading`, { login: 'lena', prepare, expectedText: 'Slow connection' });
}

function defineOfflineScene(name, { link, open, loadedText }) {
  async function prepare(page) {
    await open?.(page);
    await expect(getVisibleText(page, loadedText).first()).toBeVisible();
    await page.context().setOffline(true);
  }
  defineScene(`${name}-offline`, { login: 'lena', link, prepare, expectedText: 'You’re offline' });
}

for (const [name, screen] of Object.entries(SCREENS)) {
  defineLoadingScene(name, screen);
  defineOfflineScene(name, screen);
}

defineLoadingScene('profile', { keptKey: 'outbox' });
defineLoadingScene('run', { link: ['runs', 'canalLoop'] });
defineLoadingScene('chat', { link: ['chats', 'canalLoop'] });

defineOfflineScene('form', { open: tapButtons('Post'), loadedText: 'Who can join' });
defineOfflineScene('account', { open: createDrawerOpener('Account'), loadedText: 'Edit profile' });
defineOfflineScene('notifications', {
  open: createDrawerOpener('Notifications'),
  loadedText: 'Enable',
});
defineOfflineScene('profile-sheet', {
  link: ['runs', 'longRun'],
  open: tapButtons(/is hosting/),
  loadedText: 'Add friend',
});
defineOfflineScene('attendees', {
  link: ['runs', 'canalLoop'],
  open: tapButtons(/^Who is going/),
  loadedText: 'Usually 5:15',
});

defineScene('run-not-cached', {
  login: 'lena',
  async prepare(page) {
    await restartWithoutData(page, ['runs', 'canalLoop']);
    await getButton(page, 'Back').waitFor();
    await page.context().setOffline(true);
  },
  expectedText: 'Not saved on this phone yet',
});
