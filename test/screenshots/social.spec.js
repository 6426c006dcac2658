import {
  fillFields,
  getButton,
  openDrawerItem,
  openTab,
  sendMessage,
} from '../e2e/support/userActions.js';
import { defineScene, tapButtons } from './scene.js';

function defineChatScene(name, login, conversationKey, expectedText, prepare) {
  defineScene(name, { login, link: ['chats', conversationKey], expectedText, prepare });
}

function defineClubScene(name, login, expectedText, prepare) {
  defineScene(name, { login, link: ['clubs', 'canalCrew'], expectedText, prepare });
}

function defineDrawerScene(name, login, itemLabel, expectedText) {
  defineScene(name, { login, prepare: (page) => openDrawerItem(page, itemLabel), expectedText });
}

async function searchRunners(page) {
  await openDrawerItem(page, 'Friends');
  await fillFields(page, { 'Search runners by name': 'ma' });
}

defineChatScene('chat-offline', 'jonas', 'canalLoop', 'Pending', async (page) => {
  await getButton(page, 'Aylin Yilmaz: See you there!').waitFor();
  await page.context().setOffline(true);
  await sendMessage(page, 'On the U8, five minutes away');
});
defineChatScene('chat-announcement', 'lena', 'clubWeekly', 'Pinned by the host');
defineChatScene('chat-long', 'long', 'longRun', 'Too long to send', (page) =>
  fillFields(page, { Message: 'Far too much to say. '.repeat(48) }),
);
defineChatScene('chat-direct', 'lena', 'lena_mara', 'Count me in');
defineChatScene('chat-menu', 'lena', 'lena_mara', 'Remove friend', async (page) => {
  await page.getByRole('heading', { name: 'Mara Keller' }).waitFor();
  await getButton(page, 'Chat menu').click();
});
defineChatScene('chat-empty', 'mara', 'hostedRequestRun', 'Say hello to the group.');
defineChatScene('chat-unavailable', 'tom', 'canalLoop', 'This chat isn’t available');
defineChatScene('chat-refused', 'tom', 'lena_tom', 'Not sent', async (page) => {
  await page.addInitScript(() => {
    const message = {
      clientId: crypto.randomUUID(),
      conversationId: 'lena_tom',
      body: 'Still on?',
    };
    const entry = { savedAt: 0, value: [{ ...message, queuedAt: Date.now(), isFailed: false }] };
    localStorage.setItem('kiezrun:v1:user:tom:outbox', JSON.stringify(entry));
  });
  await page.goto('/chats/lena_tom');
});
defineScene('new-message', {
  login: 'lena',
  async prepare(page) {
    await openTab(page, 'Messages');
    await getButton(page, 'New message').click();
  },
  expectedText: 'Usually 5:20',
});

defineDrawerScene('friends', 'lena', 'Friends', 'Jonas Otto');
defineDrawerScene('friends-empty', 'empty', 'Friends', 'Running is better together');
defineScene('friends-search', {
  login: 'lena',
  prepare: searchRunners,
  expectedText: 'Mateo Ruiz',
});
defineScene('friends-search-error', {
  login: 'lena',
  failingCallable: 'searchProfiles',
  prepare: searchRunners,
  expectedText: 'That didn’t load',
});
defineScene('profile-sheet', {
  login: 'tom',
  link: ['runs', 'longRun'],
  prepare: tapButtons(/is hosting/),
  expectedText: 'Add friend',
});
defineScene('block', {
  login: 'tom',
  link: ['runs', 'canalLoop'],
  prepare: tapButtons(/Mara Keller is hosting/, 'Block'),
  expectedText: 'Block Mara Keller?',
});

defineDrawerScene('clubs', 'mara', 'Clubs', 'Slow Coffee Club');
defineDrawerScene('clubs-empty', 'empty', 'Clubs', 'No clubs in Hamburg yet');
defineDrawerScene('club-form', 'lena', 'Start a club', 'Club name');
defineClubScene('club', 'tom', 'Request to join');
defineClubScene('club-admin', 'mara', 'Requests · 2');
defineClubScene('club-members', 'mara', 'Lena Wagner', tapButtons('Members'));
defineClubScene('club-requests', 'mara', 'Approve', tapButtons('Requests · 2'));
defineScene('club-unavailable', {
  login: 'tom',
  link: ['clubs', 'missing'],
  expectedText: 'This club isn’t available',
});
