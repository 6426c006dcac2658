import { screen } from '@testing-library/react-native';

import { addRun, RUN_ID, RUN_TITLE } from '../../fakes/documents';
import { createRefusal } from '../../fakes/firebase/errors';
import { MEETING_POINT } from '../../support/builders';
import { app } from '../support/testApp';
import { flushUpdates, getHeading, press, typeText } from '../support/userActions';

const getUpdates = () => app.functions.getInputs('updateRun');

async function openEditForm(overrides) {
  addRun(app.db, { hostId: 'lena', ...overrides });
  await app.launch(`runs/${RUN_ID}`);
  await press('Edit');
}

describe('Edit a run', () => {
  test('saving an unchanged form calls nothing', async () => {
    await openEditForm();
    await press('Save changes');

    expect(getUpdates()).toEqual([]);
    expect(getHeading(RUN_TITLE)).toBeOnTheScreen();
  });

  test('sends only the changed fields, with the chosen scope of a series', async () => {
    app.db.set('runSeries/series-1', { untilDate: '2027-03-09' });
    await openEditForm({ seriesId: 'series-1' });
    await typeText('Distance', '12');
    await press('Save changes');
    await press('This and following');

    expect(getUpdates()).toEqual([
      { runId: RUN_ID, seriesScope: 'following', changedFields: { distanceKm: 12 } },
    ]);
    expect(getHeading(RUN_TITLE)).toBeOnTheScreen();
  });

  test('warns before it exposes a hidden meeting point', async () => {
    await openEditForm({ visibility: 'request' });
    await press('Open', 'radio');
    await press('Save changes');

    expect(screen.getByText(/becomes visible to everyone/)).toBeOnTheScreen();
    expect(getUpdates()).toEqual([]);
  });

  test('keeps the changes after a refusal', async () => {
    app.functions.handlers.updateRun = () => Promise.reject(createRefusal('capacity_below_going'));
    await openEditForm({ goingCount: 5 });
    await typeText('Capacity (optional)', '3');
    await press('Save changes');

    expect(screen.getByRole('alert', { name: /already going/ })).toBeOnTheScreen();
    expect(screen.getByLabelText('Capacity (optional)')).toHaveDisplayValue('3');
  });

  test('closes no other screen when it is saved after the form was closed', async () => {
    let resolveSave;
    app.functions.handlers.updateRun = () => new Promise((resolve) => (resolveSave = resolve));
    await openEditForm();
    await typeText('Distance', '12');
    await press('Save changes');
    await press('Close');
    await press('Discard');
    resolveSave();
    await flushUpdates();

    expect(getHeading(RUN_TITLE)).toBeOnTheScreen();
  });

  test('opens with the current address after it changed elsewhere', async () => {
    await openEditForm();
    await press('Close');
    const meetingPoint = { ...MEETING_POINT, meetAddress: 'Kastanienallee 1' };
    app.db.update(`runs/${RUN_ID}`, { publicMeetingPoint: meetingPoint });
    app.db.set(`runs/${RUN_ID}/private/meeting`, meetingPoint);
    await flushUpdates();
    await press('Edit');

    expect(screen.getByLabelText('Address')).toHaveDisplayValue('Kastanienallee 1');
  });
});
