import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderApp, setAirplaneMode } from '../../test/renderApp';

test('going offline is announced to a screen reader', async () => {
  const fixture = await renderApp();

  await setAirplaneMode(fixture, true);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Connection lost');
});

test('going offline shows a toast', async () => {
  await setAirplaneMode(await renderApp(), true);

  expect(screen.getByText('Connection lost')).toBeOnTheScreen();
});

test('reconnecting shows a toast', async () => {
  const fixture = await renderApp();
  await setAirplaneMode(fixture, true);

  await setAirplaneMode(fixture, false);

  expect(screen.getByText("You're back online")).toBeOnTheScreen();
});
