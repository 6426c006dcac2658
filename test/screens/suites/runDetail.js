import { screen } from '@testing-library/react-native';

import { addBlock, addRun, RUN_ID, RUN_TITLE, setParticipation } from '../../fakes/documents';
import { createRefusal } from '../../fakes/firebase/errors';
import { MEETING_POINT } from '../../support/builders';
import { app } from '../support/testApp';
import { flushUpdates, getButton, getHeading, press, queryButton } from '../support/userActions';

const { meetAddress, meetLat, meetLng } = MEETING_POINT;
const RUN_PATH = `runs/${RUN_ID}`;
const FULL = { capacity: 2, goingCount: 2 };
const STARTED = { localDate: '2027-02-01', localTime: '08:30' };
const REQUEST = { visibility: 'request' };
const ACTION_LABEL =
  /^(Join|Join waitlist|Request|Pending|Withdraw|Waitlist #.*|Full|Accept|Turn down|Leave|Chat|Edit|Invite|Already started)$/;

async function openRun(overrides) {
  addRun(app.db, overrides);
  await app.launch(RUN_PATH);
}

/** The labels of the action bar's buttons. A disabled one is in parentheses. */
function getActionLabels() {
  return screen
    .queryAllByLabelText(ACTION_LABEL)
    .map(({ props: { accessibilityLabel: label, accessibilityState } }) =>
      accessibilityState.disabled ? `(${label})` : label,
    );
}

describe('The action bar of a run', () => {
  test.each([
    [null, {}, ['Join']],
    [null, REQUEST, ['Request']],
    [null, FULL, ['(Full)', 'Join waitlist']],
    [null, STARTED, ['(Already started)']],
    [null, { hostId: 'lena' }, ['Edit', 'Invite', 'Chat']],
    ['left', {}, ['Join']],
    ['going', {}, ['Leave', 'Chat']],
    ['requested', REQUEST, ['(Pending)', 'Withdraw']],
    ['invited', { visibility: 'private' }, ['Turn down', 'Accept']],
    ['declined', REQUEST, []],
    ['removed', {}, []],
  ])('in state %p of the run %j offers %j', async (viewerState, overrides, expectedLabels) => {
    await openRun({ viewerState, ...overrides });
    expect(getHeading(RUN_TITLE)).toBeOnTheScreen();
    expect(getActionLabels()).toEqual(expectedLabels);
  });

  test('shows the position after joining the waitlist', async () => {
    app.functions.handlers.joinWaitlist = () =>
      setParticipation(app.db, { state: 'waitlisted', waitlistPosition: 3 });
    await openRun(FULL);
    await press('Join waitlist');

    expect(getActionLabels()).toEqual(['(Waitlist #3)', 'Withdraw']);
  });

  test('is busy while joining, then says why the server refused', async () => {
    let rejectJoin;
    app.functions.handlers.joinRun = () => new Promise((_, reject) => (rejectJoin = reject));
    await openRun();
    await press('Join');
    expect(getButton('Join')).toBeBusy();

    rejectJoin(createRefusal('run_full'));
    await flushUpdates();
    expect(screen.getByRole('alert', { name: 'This run is full.' })).toBeOnTheScreen();
  });

  test('joins with the chosen pace group', async () => {
    const paceGroups = [
      { paceFromSec: 300, paceToSec: 330 },
      { paceFromSec: 330, paceToSec: 360 },
    ];
    await openRun({ paceFromSec: 300, paceGroups });
    await press(/5:30–6:00/, 'radio');
    await press('Join');

    expect(app.functions.getInputs('joinRun')).toEqual([{ runId: RUN_ID, paceSec: 345 }]);
  });
});

describe('Run detail', () => {
  test('shows a skeleton while loading, and Retry after an error', async () => {
    app.db.stalledPaths.add(RUN_PATH);
    await openRun({ cityId: 'hamburg' });
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();

    app.db.stalledPaths.clear();
    app.db.readErrorCodes.set(RUN_PATH, 'internal');
    app.db.notifyListeners();
    await flushUpdates();
    app.db.readErrorCodes.clear();
    await press('Retry');
    expect(getHeading(RUN_TITLE)).toBeOnTheScreen();
  });

  test.each([
    ['the rules deny it', () => app.db.readErrorCodes.set(RUN_PATH, 'permission-denied')],
    ['its host is blocked', () => addBlock(app.db, 'mara')],
  ])('is unavailable when %s', async (_, setUp) => {
    setUp();
    await openRun();
    expect(getHeading('This run isn’t available')).toBeOnTheScreen();
  });

  test('keeps the chat of a cancelled run open to its attendees', async () => {
    await openRun({ status: 'cancelled', viewerState: 'going' });
    expect(getHeading('This run was cancelled')).toBeOnTheScreen();
    expect(getActionLabels()).toEqual(['Chat']);
  });

  test('hands the meeting point to the maps app and the calendar', async () => {
    await openRun();
    await press(/Directions/);
    await press(/Add to calendar/);

    const { system, calendar } = app.adapters;
    expect(system.openDirections.mock.calls).toEqual([
      [{ lat: meetLat, lng: meetLng, label: meetAddress }],
    ]);
    expect(calendar.addEvent.mock.calls).toMatchObject([
      [{ title: RUN_TITLE, startsAt: Date.parse('2027-02-02T18:00Z'), location: meetAddress }],
    ]);
  });
});

describe('A hidden meeting point', () => {
  test('reaches no screen, calendar event or storage of a pending user', async () => {
    await openRun({ ...REQUEST, viewerState: 'requested' });
    await press(/Add to calendar/);

    const { calendar, storage } = app.adapters;
    expect(screen.getByText('Around Prenzlauer Berg')).toBeOnTheScreen();
    expect(queryButton(/Directions/)).toBeNull();
    expect(calendar.addEvent.mock.calls).toMatchObject([[{ location: 'Around Prenzlauer Berg' }]]);
    expect(storage.getContents()).not.toMatch(new RegExp(`${meetAddress}|${meetLat}`));
  });

  test('is not in the text that an attendee shares', async () => {
    await openRun({ ...REQUEST, viewerState: 'going' });
    await press('Share');

    const [[sharedText]] = app.adapters.shareSheet.shareText.mock.calls;
    expect(sharedText).toContain(`https://kiezrun.test/${RUN_PATH}`);
    expect(sharedText).not.toContain(meetAddress);
  });

  test('opens offline after a restart, with changes disabled', async () => {
    addRun(app.db, { ...REQUEST, viewerState: 'going' });
    await app.launch();
    await app.setConnected(false);
    await app.restart(RUN_PATH);

    expect(screen.getByText(meetAddress)).toBeOnTheScreen();
    expect(getActionLabels()).toEqual(['(Leave)', 'Chat']);
  });

  test('is erased from the screen and the storage on leaving', async () => {
    app.functions.handlers.leaveRun = () => setParticipation(app.db, { state: 'left' });
    await openRun({ ...REQUEST, viewerState: 'going' });
    expect(app.adapters.storage.getContents()).toContain(meetAddress);

    await press('Leave');
    await press('Leave run');
    const options = { exact: false, includeHiddenElements: true };
    expect(screen.queryByText(meetAddress, options)).toBeNull();
    expect(app.adapters.storage.getContents()).not.toContain(meetAddress);
  });
});
