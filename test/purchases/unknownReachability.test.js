import { screen } from '@testing-library/react-native';

import { network } from '../../src/device/network';
import { createBuyerFixture, pressPay, renderCheckout } from '../ticketActions';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener(listener) {
    listener({ type: 'unknown', isConnected: null, isInternetReachable: null });
    return jest.fn();
  },
}));

test('Pay works while NetInfo reports unknown reachability', async () => {
  const fixture = await createBuyerFixture();
  fixture.device.network = network;
  await renderCheckout(fixture);

  await pressPay();

  expect(screen.getByText('Payment complete')).toBeOnTheScreen();
});
