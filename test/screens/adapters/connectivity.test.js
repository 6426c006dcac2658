import NetInfo from '@react-native-community/netinfo';

import { connectivity } from '../../../adapters/connectivity';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

test('the reachability probe is off', () => {
  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected %s is reported as %s', (isConnected, expectedValue) => {
  const onChange = jest.fn();
  connectivity.subscribe(onChange);
  const [listener] = NetInfo.addEventListener.mock.lastCall;
  listener({ isConnected, isInternetReachable: false });
  expect(onChange).toHaveBeenCalledWith(expectedValue);
});
