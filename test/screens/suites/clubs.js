import { screen } from '@testing-library/react-native';

import { addClub, addRuns, CLUB_ID, setClubMember } from '../../fakes/documents';
import { createRefusal } from '../../fakes/firebase/errors';
import { app } from '../support/testApp';
import {
  flushUpdates,
  getButton,
  getHeading,
  getRunTitles,
  openDrawerItem,
  press,
  typeText,
} from '../support/userActions';

const CLUB_PATH = `clubs/${CLUB_ID}`;

describe('Clubs', () => {
  test('starts a club from the empty list', async () => {
    await app.launch();
    await openDrawerItem('Clubs');
    await press('Start a club');
    await typeText('Club name', 'Canal Crew');
    await press('Start club');

    expect(app.functions.calls).toMatchObject([
      { name: 'createClub', input: { name: 'Canal Crew', cityId: 'berlin' } },
    ]);
  });

  test('a club that is saved after its form was closed leaves the Feed in place', async () => {
    let resolveSave;
    app.functions.handlers.createClub = () => new Promise((resolve) => (resolveSave = resolve));
    await app.launch();
    await openDrawerItem('Start a club');
    await typeText('Club name', 'Canal Crew');
    await press('Start club');
    await press('Close');
    await press('Discard');
    resolveSave();
    await flushUpdates();

    expect(getHeading('Berlin')).toBeOnTheScreen();
  });

  test('a link to a deleted club is unavailable', async () => {
    await app.launch(CLUB_PATH);
    expect(getHeading('This club isn’t available')).toBeOnTheScreen();
  });
});

describe('A club page', () => {
  beforeEach(() => addClub(app.db));

  test('lists only the runs of the club that the viewer may see', async () => {
    const runs = [{ clubId: CLUB_ID }, {}, { clubId: CLUB_ID, visibility: 'private' }];
    addRuns(app.db, 3, (number) => runs[number - 1]);
    await app.launch(CLUB_PATH);

    expect(getRunTitles()).toEqual(['Run 1']);
  });

  test('shows Pending after a request to join', async () => {
    app.functions.handlers.requestClubMembership = () =>
      setClubMember(app.db, { state: 'requested' });
    await app.launch(CLUB_PATH);
    await press('Request to join');

    expect(getButton('Pending')).toBeDisabled();
  });

  test('lets an admin approve a request', async () => {
    setClubMember(app.db, { role: 'admin' });
    setClubMember(app.db, { userId: 'tom', state: 'requested' });
    await app.launch(CLUB_PATH);
    await press('Requests · 1');
    await press('Approve Tom Berg');

    expect(app.functions.getInputs('respondToClubRequest')).toEqual([
      { clubId: CLUB_ID, userId: 'tom', isApproved: true },
    ]);
  });

  test('tells the last admin why they cannot leave', async () => {
    app.functions.handlers.leaveClub = () => Promise.reject(createRefusal('last_admin'));
    setClubMember(app.db, { role: 'admin' });
    await app.launch(CLUB_PATH);
    await press('More');
    await press('Leave club');
    await press('Leave club');

    expect(screen.getByRole('alert', { name: /needs an admin/ })).toBeOnTheScreen();
  });
});
