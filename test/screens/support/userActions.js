import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

// Exceeds the longest chain of dependent responses, which is that of a launch from a link.
const FLUSH_ROUND_COUNT = 12;
const FLUSH_ROUND_MS = 5;

/** Delivers the fakes' pending responses, and those that the resulting renders request. */
export async function flushUpdates() {
  for (let round = 0; round < FLUSH_ROUND_COUNT; round += 1) {
    await act(() => jest.advanceTimersByTimeAsync(FLUSH_ROUND_MS));
  }
}

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await flushUpdates();
}

export const getButton = (name) => screen.getByRole('button', { name });
export const queryButton = (name) => screen.queryByRole('button', { name });
export const getHeading = (name) => screen.getByRole('heading', { name });

export async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

export async function setSwitch(label, isOn) {
  fireEvent(screen.getByLabelText(label), 'valueChange', isOn);
  await flushUpdates();
}

export async function pressBackButton() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await flushUpdates();
}

export const openTab = (label) => press(new RegExp(`^${label}`), 'tab');

export async function openDrawerItem(label) {
  await press(/^Menu/);
  // The drawer's animated visibility is not committed under Jest.
  const name = new RegExp(`^${label}(,|$)`);
  fireEvent.press(screen.getByLabelText(name, { includeHiddenElements: true }));
  await flushUpdates();
}

export async function sendMessage(text) {
  await typeText('Message', text);
  await press('Send');
}

/** The titles of the run cards on screen, from the top. */
export function getRunTitles() {
  return screen
    .queryAllByLabelText(/ km · .* going, /)
    .map((card) => card.props.accessibilityLabel.split(', ')[0]);
}

export async function fillRequiredRunFields(title) {
  await typeText('Title', title);
  await press('Choose the meeting point');
  await press('Meet here');
}

export async function signIn(email, password) {
  await typeText('Email', email);
  await typeText('Password', password);
  await press('Sign in');
}
