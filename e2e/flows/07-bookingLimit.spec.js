import { expect, test } from '../support/fixtures';
import { chooseShuttlePlace, createBooking, openShuttleForm } from '../support/shuttleSteps';

test('a third booking is refused with the limit', async ({ app }) => {
  await app.createSession();
  await createBooking(app);
  await createBooking(app, { requestedTime: '2027-05-01T15:00:00+09:00' });
  await openShuttleForm(app);
  await chooseShuttlePlace(app, 'pickup', 'Izukyu-Shimoda');
  await chooseShuttlePlace(app, 'dropoff', 'Shimoda Aquarium');

  await app.pressButton('Request shuttle');

  await expect(app.getText('limit of 2 shuttle bookings')).toBeVisible();
});
