import { act, screen } from '@testing-library/react-native';

import { addRun, RUN_ID, RUN_TITLE } from '../../fakes/documents';
import { TEST_PASSWORD, TEST_SIGN_IN_LINK } from '../../fakes/firebase/auth';
import { app } from '../support/testApp';
import {
  flushUpdates,
  getButton,
  getHeading,
  press,
  signIn,
  typeText,
} from '../support/userActions';

describe('Sign-in', () => {
  beforeEach(() => app.auth.setUser(null));

  test('keeps the form and shows an inline error for a wrong password', async () => {
    await app.launch();
    await signIn('lena@example.com', 'wrong password');

    expect(screen.getByRole('alert', { name: /don’t match/ })).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('lena@example.com');
  });

  test('disables the button while the request is pending', async () => {
    await app.launch();
    app.auth.isResponsive = false;
    await signIn('lena@example.com', TEST_PASSWORD);

    expect(getButton('Sign in')).toBeBusy();
    expect(getButton('Sign in')).toBeDisabled();
  });

  test('opens the run of the launch link afterwards', async () => {
    addRun(app.db);
    await app.launch(`runs/${RUN_ID}`);
    await signIn(' Lena@Example.com ', TEST_PASSWORD);

    expect(getHeading(RUN_TITLE)).toBeOnTheScreen();
  });

  test('completes when a link that this phone requested launches the app', async () => {
    await app.launch();
    await press('Email me a sign-in link');
    await typeText('Email', 'lena@example.com');
    await press('Send link');
    screen.unmount();
    app.adapters.links.emit(TEST_SIGN_IN_LINK);
    await app.launch();

    expect(getHeading('Berlin')).toBeOnTheScreen();
  });

  test('asks for the email of a link that another device requested', async () => {
    await app.launch();
    act(() => app.adapters.links.emit(TEST_SIGN_IN_LINK));
    await flushUpdates();
    await typeText('Email', 'anna@example.com');
    await press('Sign in with link');

    expect(app.auth.user.uid).toBe('anna');
  });

  test('ignores a link with a malformed escape', async () => {
    await app.launch('runs/%E0%A4%A');
    expect(getButton('Sign in')).toBeOnTheScreen();
  });

  test('shows no error when the Google prompt is cancelled', async () => {
    await app.launch();
    await press('Continue with Google');

    expect(screen.queryByRole('alert')).toBeNull();
    expect(getButton('Continue with Google')).toBeEnabled();
  });

  test('suggests the name of a new Google account in profile setup', async () => {
    const idToken = JSON.stringify({ email: 'anna@example.com', name: 'Anna Müller' });
    app.adapters.googleSignIn.getIdToken.mockResolvedValue(idToken);
    await app.launch();
    await press('Continue with Google');

    expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Anna Müller');
  });
});

describe('Profile setup', () => {
  beforeEach(() => app.db.delete('profiles/lena'));

  test('is not shown until the server confirms that there is no profile', async () => {
    await app.setConnected(false);
    await app.launch();
    expect(getHeading('Not saved on this phone yet')).toBeOnTheScreen();

    await app.setConnected(true);
    expect(getHeading('Your profile')).toBeOnTheScreen();
  });

  test('refuses a name of only spaces', async () => {
    await app.launch();
    await typeText('Display name', '    ');
    await press('Start running');

    expect(screen.getByRole('alert', { name: /at least 2/ })).toBeOnTheScreen();
    expect(app.db.get('profiles/lena')).toBeUndefined();
  });

  test('keeps the form when saving fails, and opens the Feed after Retry', async () => {
    const photoUrl = 'data:image/jpeg;base64,AAAA';
    app.adapters.photoPicker.pickPhoto.mockResolvedValue(photoUrl);
    await app.launch();
    await press('Add a photo');
    await typeText('Display name', 'Lena');
    await typeText('Typical pace (optional)', '545');
    app.db.setReachable(false);
    await press('Start running');
    app.db.setReachable(true);
    await press('Retry');

    expect(app.db.get('profiles/lena')).toMatchObject({ photoUrl, paceMinSecPerKm: 345 });
    expect(getHeading('Berlin')).toBeOnTheScreen();
  });
});
