import { expect, expectAccessiblePage, test } from '../support/fixtures';
import { chooseShuttlePlace, createBooking, openShuttleForm } from '../support/shuttleSteps';

test('check 6: a pickup outside the zone blocks the booking', async ({ app }) => {
  await app.createSession();
  await openShuttleForm(app);
  await chooseShuttlePlace(app, 'pickup', 'Atami');
  await chooseShuttlePlace(app, 'dropoff', 'Shimoda Aquarium');

  await app.pressButton('Request shuttle');

  await expect(app.getText('Pickup outside service area')).toBeVisible();
  expect((await app.sendRequest('GET', '/shuttles')).items).toEqual([]);
  await expectAccessiblePage(app.page);
});

test('check 7: a third booking is refused with the limit', async ({ app }) => {
  await app.createSession();
  await createBooking(app);
  await createBooking(app, { requestedTime: '2027-05-01T15:00:00+09:00' });
  await openShuttleForm(app);
  await chooseShuttlePlace(app, 'pickup', 'Izukyu-Shimoda');
  await chooseShuttlePlace(app, 'dropoff', 'Shimoda Aquarium');

  await app.pressButton('Request shuttle');

  await expect(app.getText('limit of 2 shuttle bookings')).toBeVisible();
});
