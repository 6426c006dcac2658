import { screen } from '@testing-library/react-native';

import { addRun, addRuns, RUN_TITLE } from '../../fakes/documents';
import { MEETING_POINT } from '../../support/builders';
import { app } from '../support/testApp';
import { getHeading, getRunTitles, openTab, press, typeText } from '../support/userActions';

const PAST_RUN = { hostId: 'lena', localDate: '2027-01-26', status: 'finished' };

async function postPastRunAgain() {
  await openTab('My runs');
  await press('Past', 'radio');
  await press(`Post again: ${RUN_TITLE}`);
}

describe('My runs', () => {
  test('shows an error with Retry, then the empty state', async () => {
    app.db.readErrorCodes.set('participations', 'internal');
    await app.launch();
    await openTab('My runs');
    app.db.readErrorCodes.clear();
    await press('Retry');

    expect(getHeading('Nothing planned yet')).toBeOnTheScreen();
  });

  test('lists invitations, then pending requests, then joined runs', async () => {
    const states = ['going', 'requested', 'invited', 'left'];
    addRuns(app.db, 4, (number) => ({ visibility: 'request', viewerState: states[number - 1] }));
    await app.launch();
    await press('My runs, 1 waiting', 'tab');

    expect(getRunTitles()).toEqual(['Run 3', 'Run 2', 'Run 1']);
  });

  test('"Post again" posts a copy of a past run on its next weekday', async () => {
    addRun(app.db, PAST_RUN);
    await app.launch();
    await postPastRunAgain();
    await press('Post run');

    expect(app.functions.getInputs('createRun')).toMatchObject([
      { title: RUN_TITLE, localDate: '2027-02-02', ...MEETING_POINT },
    ]);
  });

  test('"Post again" leaves the draft of another run alone', async () => {
    addRun(app.db, PAST_RUN);
    await app.launch();
    await press('Post');
    await typeText('Title', 'Unfinished idea');
    await app.restart();
    await postPastRunAgain();
    await press('Post run');
    await press('Back');
    await press('Post');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Unfinished idea');
  });
});
