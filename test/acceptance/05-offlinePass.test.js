import { screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { renderApp, restartApp, setAirplaneMode } from '../renderApp';
import { createHolderFixture } from '../ticketActions';
import { advanceTime, pressButton, pressTab } from '../userActions';

const getBandTransform = () => getAnimatedStyle(screen.getByTestId('band-stripes')).transform;

test('in airplane mode a cached pass shows its QR code and the moving band', async () => {
  const fixture = await renderApp(await createHolderFixture());
  await setAirplaneMode(fixture, true);
  await restartApp(fixture);

  await pressTab('Tickets');
  await pressButton(/^Show pass/);
  const earlierTransform = getBandTransform();
  await advanceTime(300);

  expect(screen.getByRole('img', { name: 'QR code' })).toBeOnTheScreen();
  expect(getBandTransform()).not.toEqual(earlierTransform);
});
