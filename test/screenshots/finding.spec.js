import { getButton, getRow, openTab, selectOption } from '../e2e/support/userActions.js';
import { defineScene, stallRequests, tapButtons } from './scene.js';

function selectInTab(tabLabel, optionLabel) {
  return async (page) => {
    await openTab(page, tabLabel);
    if (optionLabel) await selectOption(page, optionLabel);
  };
}

async function restartWithStalledFirestore(page) {
  await getButton(page, /^Your next run/).waitFor();
  await stallRequests(page, /Firestore\/Listen/);
  await page.reload();
}

defineScene('feed', { login: 'lena', expectedText: 'Distance' });
defineScene('feed-empty', { login: 'empty', expectedText: 'No upcoming runs near you' });
defineScene('feed-filter', {
  login: 'lena',
  prepare: tapButtons(/^Pace filter/),
  expectedText: 'Show runs',
});
defineScene('feed-no-match', {
  login: 'empty',
  prepare: (page) => selectOption(page, 'Today'),
  expectedText: 'No match for these filters',
});
defineScene('feed-slow', {
  login: 'lena',
  prepare: restartWithStalledFirestore,
  expectedText: 'Slow connection',
});
defineScene('feed-loading', {
  login: 'lena',
  async prepare(page) {
    await page.addInitScript(() =>
      localStorage.removeItem('kiezrun:v1:user:lena:runLists/berlin-0'),
    );
    await restartWithStalledFirestore(page);
  },
  expectedText: 'Slow connection',
});
defineScene('feed-offline', {
  login: 'lena',
  async prepare(page) {
    await getButton(page, /^Your next run/).waitFor();
    await page.context().setOffline(true);
  },
  expectedText: 'You’re offline',
});
defineScene('discover', {
  login: 'lena',
  prepare: selectInTab('Discover'),
  expectedText: /\d runs in this area/,
});
defineScene('discover-selected', {
  login: 'lena',
  async prepare(page) {
    await page.context().grantPermissions(['geolocation']);
    await page.context().setGeolocation({ latitude: 52.505, longitude: 13.45 });
    await openTab(page, 'Discover');
    await getButton(page, /^Pin: Treptow tempo/).click();
  },
  expectedText: '1 run here',
});
defineScene('discover-empty', {
  login: 'empty',
  prepare: selectInTab('Discover'),
  expectedText: 'Nothing planned here',
});
defineScene('discover-clubs', {
  login: 'lena',
  prepare: selectInTab('Discover', 'Clubs'),
  expectedText: 'Your clubs',
});
defineScene('my-runs', {
  login: 'lena',
  prepare: selectInTab('My runs'),
  expectedText: 'Needs your answer',
});
defineScene('my-runs-long', {
  login: 'long',
  async prepare(page) {
    await openTab(page, 'My runs');
    await getRow(page, 'Landwehrkanaluferweg.*').waitFor();
  },
  expectedText: 'Coming up',
});
defineScene('my-runs-past', {
  login: 'mara',
  prepare: selectInTab('My runs', 'Past'),
  expectedText: 'Post again',
});
defineScene('my-runs-empty', {
  login: 'empty',
  prepare: selectInTab('My runs'),
  expectedText: 'Nothing planned yet',
});
defineScene('messages', {
  login: 'lena',
  prepare: selectInTab('Messages'),
  expectedText: 'See you there!',
});
defineScene('messages-empty', {
  login: 'empty',
  prepare: selectInTab('Messages'),
  expectedText: 'No chats yet',
});
