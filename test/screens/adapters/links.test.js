import * as Linking from 'expo-linking';

import { createLinks } from '../../../adapters/links';

jest.mock('expo-linking');

const BASE_URL = 'https://example.com/';
const RUN_URL = 'https://example.com/runs/1';

beforeEach(() => {
  Linking.addEventListener.mockReturnValue({ remove: jest.fn() });
  Linking.getInitialURL.mockResolvedValue(RUN_URL);
});

test('createUrl appends the path to the base URL', () => {
  expect(createLinks(BASE_URL).createUrl('runs/1')).toBe(RUN_URL);
});

test('the launch URL is delivered once', async () => {
  const links = createLinks(BASE_URL);
  const onUrl = jest.fn();
  links.subscribe(onUrl);
  links.subscribe(onUrl);
  await Linking.getInitialURL();
  expect(onUrl.mock.calls).toEqual([[RUN_URL]]);
});

test('the launch URL is kept for the next subscriber after an early unsubscribe', async () => {
  const links = createLinks(BASE_URL);
  const onUrl = jest.fn();
  links.subscribe(jest.fn())();
  links.subscribe(onUrl);
  await Linking.getInitialURL();
  expect(onUrl.mock.calls).toEqual([[RUN_URL]]);
});

test('a link opened while the app runs is delivered', () => {
  const onUrl = jest.fn();
  createLinks(BASE_URL).subscribe(onUrl);
  const [, listener] = Linking.addEventListener.mock.lastCall;
  listener({ url: 'kiezrun://clubs/2' });
  expect(onUrl).toHaveBeenCalledWith('kiezrun://clubs/2');
});
