import { screen } from '@testing-library/react-native';

import { addFriend, addRun, RUN_ID, setParticipation } from '../../fakes/documents';
import { createFirebaseError } from '../../fakes/firebase/errors';
import { app } from '../support/testApp';
import { flushUpdates, getButton, press, typeText } from '../support/userActions';

/** `tomState` is the state of Tom's participation. */
async function openHostedRun(tomState, overrides) {
  addRun(app.db, { hostId: 'lena', visibility: 'request', ...overrides });
  setParticipation(app.db, { userId: 'tom', state: tomState });
  setParticipation(app.db, { state: 'going', requestCount: Number(tomState === 'requested') });
  await app.launch(`runs/${RUN_ID}`);
}

describe('A host', () => {
  test('can approve a request only while a spot is free', async () => {
    await openHostedRun('requested', { capacity: 2, goingCount: 2 });
    expect(getButton('Approve Tom Berg')).toBeDisabled();

    app.db.update(`runs/${RUN_ID}`, { capacity: 3 });
    await flushUpdates();
    await press('Approve Tom Berg');
    expect(app.functions.getInputs('respondToJoinRequest')).toEqual([
      { runId: RUN_ID, userId: 'tom', isApproved: true },
    ]);
  });

  test('can invite only the friends who are not going yet', async () => {
    addFriend(app.db, 'mara');
    addFriend(app.db, 'tom');
    await openHostedRun('going');
    await press('Invite');
    expect(screen.queryByRole('checkbox', { name: /Tom Berg/ })).toBeNull();

    await press(/Mara Klein/, 'checkbox');
    await press('Invite 1 friend');
    expect(app.functions.getInputs('inviteFriends')).toEqual([
      { runId: RUN_ID, userIds: ['mara'] },
    ]);
  });

  test('removes an attendee after confirming', async () => {
    await openHostedRun('going');
    await press(/Who is going/);
    await press('Remove Tom Berg');
    await press('Remove from run');

    expect(app.functions.getInputs('removeAttendee')).toEqual([{ runId: RUN_ID, userId: 'tom' }]);
  });

  test('sees a failed cancellation in its dialog, and can try again', async () => {
    app.functions.handlers.cancelRun = () =>
      Promise.reject(createFirebaseError('functions/unavailable'));
    await openHostedRun('going');
    await press('More');
    await press('Cancel run');
    await press('Cancel run');

    expect(screen.getByRole('alert', { name: /can’t be reached/ })).toBeOnTheScreen();
    expect(getButton('Cancel run')).toBeEnabled();
  });

  test('retries an announcement with the same messageId', async () => {
    const timeoutError = createFirebaseError('functions/deadline-exceeded');
    app.functions.handlers.postAnnouncement = jest.fn().mockRejectedValueOnce(timeoutError);
    await openHostedRun('going');
    await press('More');
    await press('Pin an announcement');
    await typeText('Announcement', 'Bring a light');
    await press('Pin it');
    await press('Retry');

    const [firstInput, secondInput] = app.functions.getInputs('postAnnouncement');
    expect(secondInput).toEqual({ ...firstInput, body: 'Bring a light' });
  });
});
