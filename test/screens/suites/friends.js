import { screen } from '@testing-library/react-native';

import { addFriend } from '../../fakes/documents';
import { createRefusal } from '../../fakes/firebase/errors';
import { buildProfile } from '../../support/builders';
import { app } from '../support/testApp';
import { advanceTime, getHeading, press, typeText } from '../support/userActions';

const SEARCH_LABEL = 'Search runners by name';
const DEBOUNCE_DELAY_MS = 300;
const AUTOMATIC_RETRY_DELAY_MS = 1000;

async function searchRunners(...typedTexts) {
  for (const text of typedTexts) await typeText(SEARCH_LABEL, text);
  await advanceTime(DEBOUNCE_DELAY_MS);
  await advanceTime(AUTOMATIC_RETRY_DELAY_MS);
}

describe('Friends', () => {
  test('searches at two characters and when typing pauses, and adds a result', async () => {
    const profiles = [{ id: 'anna', ...buildProfile({ displayName: 'Anna Müller' }) }];
    app.functions.handlers.searchProfiles = () => ({ profiles });
    await app.launch('friends');
    await searchRunners('m', 'mu', 'mul', 'muller ');
    await press('Add Anna Müller');

    expect(app.functions.getInputs('searchProfiles')).toEqual([
      { searchQuery: 'mu' },
      { searchQuery: 'muller' },
    ]);
    expect(app.functions.getInputs('sendFriendRequest')).toEqual([{ userId: 'anna' }]);
  });

  test('shows a failed search with Retry, then that nobody matches', async () => {
    app.functions.handlers.searchProfiles = () => Promise.reject(createRefusal('contention'));
    await app.launch('friends');
    await searchRunners('nobody');
    app.functions.handlers.searchProfiles = () => ({ profiles: [] });
    await press('Retry');

    expect(getHeading('Nobody by that name')).toBeOnTheScreen();
  });

  test('badges the menu for an incoming request, which can be accepted', async () => {
    const request = { requesterId: 'tom', addresseeId: 'lena', state: 'pending' };
    app.db.set('friendships/lena_tom', request);
    await app.launch('friends');
    expect(screen.getByLabelText('Menu, 1 waiting')).toBeOnTheScreen();

    await press('Accept Tom Berg');
    expect(app.functions.getInputs('respondToFriendRequest')).toEqual([
      { userId: 'tom', isAccepted: true },
    ]);
  });

  test('blocks a friend from their profile, after listing the effects', async () => {
    addFriend(app.db, 'tom');
    await app.launch('friends');
    await press('Profile of Tom Berg');
    await press('Block');
    expect(screen.getByText(/open runs stay public/)).toBeOnTheScreen();

    await press('Block');
    expect(app.functions.getInputs('createBlock')).toEqual([{ userId: 'tom' }]);
  });
});
