import { fireEvent, screen } from '@testing-library/react-native';

import { addShuttleBooking, confirmShuttleBooking } from '../../../dev/fakeBackend/shuttles';
import {
  createSignedInFixture,
  renderApp,
  restartApp,
  setAirplaneMode,
} from '../../../test/renderApp';
import { advanceTime, pressButton } from '../../../test/userActions';

async function openBooking(fields) {
  const fixture = await createSignedInFixture();
  const booking = addShuttleBooking(fixture.backend.state, fixture.user, fields);
  const url = `kinme://shuttles/${booking.id}`;
  await renderApp(fixture, { url });
  return { ...fixture, booking, url };
}

async function enableReminder() {
  fireEvent(screen.getByRole('switch', { name: 'Remind me' }), 'valueChange', true);
  await advanceTime();
}

async function cancelBooking() {
  await pressButton('Cancel booking');
  await pressButton('Cancel ride');
}

test('a pending booking shows its vehicle and window once it is confirmed', async () => {
  const { booking } = await openBooking({ status: 'pending' });
  expect(screen.getByText('Finding you a shuttle')).toBeOnTheScreen();

  confirmShuttleBooking(booking);
  await advanceTime(3_000);

  expect(screen.getByText('11:05 – 11:15')).toBeOnTheScreen();
  expect(screen.getByText('Shuttle 2')).toBeOnTheScreen();
});

test('one tap books the alternative time of a rejected booking', async () => {
  await openBooking({
    status: 'rejected',
    rejectReason: 'no_vehicle_available',
    alternativeTime: '2027-05-01T11:25:00+09:00',
  });

  await pressButton('Book 11:25 instead');

  expect(screen.getByText('11:25 – 11:35')).toBeOnTheScreen();
});

test('a confirmed booking can be cancelled', async () => {
  await openBooking();

  await cancelBooking();

  expect(screen.getByText('You cancelled this ride.')).toBeOnTheScreen();
});

test('a booking cannot be cancelled after pickup', async () => {
  await openBooking({ pickedUpAt: '2027-05-01T09:40:00+09:00' });

  expect(screen.getByText('Picked up at 9:40')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Cancel booking' })).toBeNull();
});

test("offline after a cold start, a booking offers the operator's phone number", async () => {
  const fixture = await openBooking();
  await setAirplaneMode(fixture, true);
  await restartApp(fixture, { url: fixture.url });

  await pressButton(/Call the operator/);

  expect(fixture.device.openUrl).toHaveBeenCalledWith('tel:0558000000');
});

test('the reminder fires 10 minutes before the pickup window', async () => {
  const { device } = await openBooking();

  await enableReminder();

  expect(device.notifications.scheduled).toMatchObject([
    { fireAtMs: Date.parse('2027-05-01T10:55:00+09:00') },
  ]);
});

test("the operator's cancellation removes the reminder", async () => {
  const { booking, device } = await openBooking();
  await enableReminder();

  Object.assign(booking, { status: 'cancelled', cancelReason: 'operator' });
  await advanceTime(40_000);

  expect(device.notifications.scheduled).toEqual([]);
});
