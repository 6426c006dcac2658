import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { addRun, RUN_ID, RUN_TITLE } from '../../fakes/documents';
import { app } from '../support/testApp';
import { getHeading, press, pressBackButton, queryButton, typeText } from '../support/userActions';

function defineTests() {
  test.each([
    ['a sheet', 'More', 'Report run'],
    ['a dialog', 'Leave', 'Leave run'],
  ])('closes %s first, and the screen second', async (_, openingLabel, contentLabel) => {
    addRun(app.db, { viewerState: 'going' });
    await app.launch(`runs/${RUN_ID}`);
    await press(openingLabel);
    await pressBackButton();
    expect(queryButton(contentLabel)).toBeNull();
    expect(getHeading(RUN_TITLE)).toBeOnTheScreen();

    await pressBackButton();
    expect(getHeading('Berlin')).toBeOnTheScreen();
  });

  test('does not close a dialog whose action is pending', async () => {
    app.functions.handlers.leaveRun = () => new Promise(() => {});
    addRun(app.db, { viewerState: 'going' });
    await app.launch(`runs/${RUN_ID}`);
    await press('Leave');
    await press('Leave run');
    await pressBackButton();

    expect(getHeading('Leave this run?')).toBeOnTheScreen();
  });

  test('closes the meeting point picker, then the untouched form without asking', async () => {
    await app.launch();
    await press('Post');
    await press('Choose the meeting point');
    await pressBackButton();
    expect(getHeading('Post a run')).toBeOnTheScreen();

    await pressBackButton();
    expect(getHeading('Berlin')).toBeOnTheScreen();
  });

  test('asks before leaving a changed form, and a second press keeps editing', async () => {
    await app.launch();
    await press('Post');
    await typeText('Title', 'Canal loop');
    await pressBackButton();
    expect(getHeading('Discard your changes?')).toBeOnTheScreen();

    await pressBackButton();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Canal loop');
  });
}

if (Platform.OS === 'android') describe('The back button', defineTests);
