import NetInfo from '@react-native-community/netinfo';

import { network } from './network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

test.each([
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: false, isInternetReachable: false }, false],
])('NetInfo state %j is reported as connected: %s', (state, expected) => {
  NetInfo.addEventListener.mockImplementation((reportState) => reportState(state));
  const listener = jest.fn();

  network.subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});
