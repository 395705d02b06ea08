import { screen } from '@testing-library/react-native';

import { createSignedInFixture, renderApp } from '../renderApp';
import { fillShuttleForm } from '../shuttleActions';
import { pressButton } from '../userActions';

test('check 6: a pickup outside the zone blocks the booking', async () => {
  const { backend } = await renderApp(await createSignedInFixture());
  await fillShuttleForm('Izu-Kogen');

  await pressButton('Request shuttle');

  expect(screen.getByText('Pickup outside service area')).toBeOnTheScreen();
  expect(backend.listRequests('POST /shuttles')).toEqual([]);
});
