import { screen } from '@testing-library/react-native';

import { addShuttleBooking } from '../../dev/fakeBackend/shuttles';
import { createSignedInFixture, renderApp } from '../renderApp';
import { fillShuttleForm } from '../shuttleActions';
import { pressButton } from '../userActions';

test('check 7: a third booking is refused with the limit', async () => {
  const fixture = await createSignedInFixture();
  addShuttleBooking(fixture.backend.state, fixture.user);
  addShuttleBooking(fixture.backend.state, fixture.user);
  await renderApp(fixture);
  await fillShuttleForm();

  await pressButton('Request shuttle');

  expect(screen.getByText(/limit of 2 shuttle bookings/)).toBeOnTheScreen();
});
