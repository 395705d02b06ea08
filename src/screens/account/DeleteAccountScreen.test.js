import { screen } from '@testing-library/react-native';

import { issuePaidOrder } from '../../../dev/fakeBackend/issuance';
import { addShuttleBooking } from '../../../dev/fakeBackend/shuttles';
import { createSignedInFixture, renderApp } from '../../../test/renderApp';
import { pressButton, pressTab } from '../../../test/userActions';

async function openDeleteAccount(fixture) {
  await renderApp(fixture);
  await pressTab('Account');
  await pressButton('Delete account');
  return fixture;
}

async function confirmDeletion() {
  await pressButton('Delete my account');
  await pressButton('Delete permanently');
}

test('the confirmation lists the tickets and bookings that will be lost', async () => {
  const fixture = await createSignedInFixture();
  const { state } = fixture.backend;
  issuePaidOrder(state, fixture.user, { poi: state.pois.find(({ kind }) => kind === 'ticket') });
  addShuttleBooking(state, fixture.user);

  await openDeleteAccount(fixture);

  expect(screen.getByText('Sat 1 May · not refunded')).toBeOnTheScreen();
  expect(screen.getByText('Shuttle to Shimoda Aquarium')).toBeOnTheScreen();
});

test('a deletion leaves the visitor signed out', async () => {
  await openDeleteAccount(await createSignedInFixture());

  await confirmDeletion();

  await pressButton('Done');
  expect(screen.getByText('Sign in or sign up')).toBeOnTheScreen();
});

test("the server's refusal says from when a deletion is possible", async () => {
  const { backend, user } = await openDeleteAccount(await createSignedInFixture());
  issuePaidOrder(backend.state, user, { startDate: '2027-05-10' });

  await confirmDeletion();

  expect(screen.getByText(/from Wed 12 May, 0:00 Japan time/)).toBeOnTheScreen();
});
