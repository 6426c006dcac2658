import { act, fireEvent, screen } from '@testing-library/react-native';

import { addRun } from '../../fakes/documents';
import { createFakeGeocoder, FAKE_ADDRESS, FAKE_PLACE } from '../../fakes/fakeGeocoder';
import { createFirebaseError, createRefusal } from '../../fakes/firebase/errors';
import { app } from '../support/testApp';
import {
  fillRequiredRunFields,
  flushUpdates,
  getButton,
  getHeading,
  press,
  setSwitch,
  typeText,
} from '../support/userActions';

const TITLE = '<b>hi</b> 🏃‍♀️ ריצת ערב';

const getPostedRuns = () => app.functions.getInputs('createRun');
const getField = (label) => screen.getByLabelText(label);

async function openForm() {
  await app.launch();
  await press('Post');
}

async function openFilledForm() {
  await openForm();
  await fillRequiredRunFields(TITLE);
}

async function movePinToSearchResult() {
  await press(/the meeting point$/);
  await typeText('Search a place', 'kotti');
  await press(new RegExp(`^${FAKE_PLACE.name}`));
  await press('Meet here');
}

describe('Post a run', () => {
  test('posts typed text unchanged, and shows it on the new run', async () => {
    const vibe = '<i>easy</i> ☕ مرحبا';
    app.functions.handlers.createRun = ({ runId, title }) =>
      addRun(app.db, { id: runId, hostId: 'lena', title, vibe });
    await openFilledForm();
    await typeText('Vibe (optional)', vibe);
    await typeText('Distance', '7,5');
    await press('Post run');

    expect(getPostedRuns()).toMatchObject([{ title: TITLE, vibe, distanceKm: 7.5 }]);
    expect(getHeading(TITLE)).toBeOnTheScreen();
    expect(screen.getByText(vibe)).toBeOnTheScreen();
  });

  test('shows each error beside its field, and posts nothing', async () => {
    await openForm();
    await typeText('Title', '    ');
    await typeText('Pace from', '6:00');
    await typeText('Pace to', '5:00');
    await press('Post run');

    expect(screen.getAllByRole('alert').map((alert) => alert.props.children)).toEqual([
      expect.stringMatching(/at least 3/),
      expect.stringMatching(/where you meet/),
      expect.stringMatching(/faster pace first/),
    ]);
    expect(getPostedRuns()).toEqual([]);
  });

  test('validates a field when it loses focus', async () => {
    await openForm();
    await typeText('Distance', '100,1');
    expect(screen.queryByRole('alert')).toBeNull();

    fireEvent(getField('Distance'), 'blur');
    await flushUpdates();
    expect(screen.getByRole('alert', { name: /between 1 and 100/ })).toBeOnTheScreen();
  });

  test('posts pace groups, and a series whose end follows its first date', async () => {
    await openFilledForm();
    await press('Add a pace group');
    await setSwitch('Repeat every week', true);
    await press(/^Date: /);
    await typeText('Date picker', '2027-02-09');
    await press('Post run');

    expect(getPostedRuns()).toMatchObject([
      { repeatUntilDate: '2027-03-16', paceGroups: [{ paceToSec: 360 }, { paceToSec: 390 }] },
    ]);
  });

  test('posts once for two taps within one frame', async () => {
    await openFilledForm();
    const button = getButton('Post run');
    act(() => [button, button].forEach((element) => fireEvent.press(element)));
    await flushUpdates();

    expect(getPostedRuns()).toHaveLength(1);
  });

  test('keeps the form after a timeout, and Retry reuses the runId', async () => {
    const timeoutError = createFirebaseError('functions/deadline-exceeded');
    app.functions.handlers.createRun = jest.fn().mockRejectedValueOnce(timeoutError);
    await openFilledForm();
    await press('Post run');
    expect(screen.getByRole('alert', { name: /can’t be reached/ })).toBeOnTheScreen();

    await press('Retry');
    const [firstInput, secondInput] = getPostedRuns();
    expect(secondInput).toEqual(firstInput);
  });

  test('leaves the Feed in place when it succeeds after the form was closed', async () => {
    let resolvePost;
    app.functions.handlers.createRun = () => new Promise((resolve) => (resolvePost = resolve));
    await openFilledForm();
    await press('Post run');
    await press('Close');
    await press('Save draft');
    resolvePost();
    await flushUpdates();

    expect(getHeading('Berlin')).toBeOnTheScreen();
  });

  test('shows that pace groups overlap', async () => {
    await openFilledForm();
    await press('Add a pace group');
    await typeText('Group 2 from', '5:45');
    await press('Post run');

    expect(screen.getByRole('alert', { name: /can’t overlap/ })).toBeOnTheScreen();
  });

  test('shows a refusal at its field', async () => {
    app.functions.handlers.createRun = () => Promise.reject(createRefusal('start_in_past'));
    await openFilledForm();
    await press('Post run');

    expect(screen.getByRole('alert', { name: /still ahead/ })).toBeOnTheScreen();
    expect(getField('Title')).toHaveDisplayValue(TITLE);
  });

  test('is disabled offline, and says why', async () => {
    await openForm();
    await app.setConnected(false);

    expect(getButton('Post run')).toBeDisabled();
    expect(screen.getByText(/need a connection/)).toBeOnTheScreen();
  });
});

describe('The run draft', () => {
  test('survives a restart during a post, and updates the run that the post created', async () => {
    app.functions.handlers.createRun = jest.fn().mockReturnValueOnce(new Promise(() => {}));
    await openFilledForm();
    await press('Post run');
    await app.restart();
    await press('Post');
    await typeText('Distance', '12');
    await press('Post run');

    const [{ runId }, secondInput] = getPostedRuns();
    expect(secondInput).toMatchObject({ runId, title: TITLE, meetAddress: FAKE_ADDRESS });
    expect(app.functions.getInputs('updateRun')).toMatchObject([
      { runId, changedFields: { distanceKm: 12 } },
    ]);
  });

  test('is dropped once the run of its unconfirmed post has appeared', async () => {
    app.functions.handlers.createRun = ({ runId }) => {
      addRun(app.db, { id: runId, hostId: 'lena' });
      return new Promise(() => {});
    };
    await openFilledForm();
    await press('Post run');
    await app.restart();
    await press('Post');

    expect(getField('Title')).toHaveDisplayValue('');
  });

  test('is erased when its only change is undone', async () => {
    await openForm();
    await typeText('Title', TITLE);
    await typeText('Title', '');
    expect(app.adapters.storage.getContents()).not.toContain(TITLE);
  });

  test('is erased by "Clear draft"', async () => {
    await openForm();
    await typeText('Title', TITLE);
    await app.restart();
    await press('Post');
    await press('Clear draft');

    expect(getField('Title')).toHaveDisplayValue('');
    expect(app.adapters.storage.getContents()).not.toContain(TITLE);
  });

  test('is erased by a successful post', async () => {
    await openFilledForm();
    await press('Post run');
    expect(app.adapters.storage.getContents()).not.toContain(TITLE);
  });

  test.each([
    ['Save draft', TITLE],
    ['Discard', ''],
  ])('after "%s", reopens with the title %p', async (actionLabel, expectedTitle) => {
    await openForm();
    await typeText('Title', TITLE);
    await press('Close');
    await press(actionLabel);
    await press('Post');

    expect(getField('Title')).toHaveDisplayValue(expectedTitle);
  });
});

describe('The address field', () => {
  test('follows the pin while the host has not typed in it', async () => {
    app.adapters.geocoder.reverseGeocode = async ({ lat }) => `Near latitude ${lat}`;
    await openFilledForm();
    await movePinToSearchResult();

    expect(getField('Address')).toHaveDisplayValue(`Near latitude ${FAKE_PLACE.lat}`);
  });

  test('keeps typed text when the pin moves', async () => {
    await openFilledForm();
    await typeText('Address', 'Behind the kiosk');
    await movePinToSearchResult();
    await press('Post run');

    expect(getPostedRuns()).toMatchObject([
      { meetAddress: 'Behind the kiosk', meetLat: FAKE_PLACE.lat },
    ]);
  });

  test('stays empty when the geocoder fails, and the run can be posted', async () => {
    app.adapters.geocoder = createFakeGeocoder({ error: new Error('Geocoder unavailable') });
    await openFilledForm();
    await press('Post run');

    expect(getPostedRuns()).toMatchObject([{ meetAddress: '' }]);
  });
});
