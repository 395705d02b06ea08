import { expect, expectAccessiblePage, test } from '../support/fixtures';
import { expandRouteDetail, openItinerary, planTrip } from '../support/planSteps';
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

test('the shuttle leg from Ito to Shimoda Aquarium is booked and cancelled', async ({ app }) => {
  await app.createSession();
  await app.launch();
  await planTrip(app, 'Ito', 'Shimoda Aquarium');
  await openItinerary(app, 'Shuttle');
  await expandRouteDetail(app);

  await app.pressButton('Book shuttle');
  await app.pressButton('Request shuttle');
  await expect(app.getText('Confirmed', { exact: true })).toBeVisible();
  await expectAccessiblePage(app.page);
  await app.pressButton('Cancel booking');
  await app.pressButton('Cancel ride');

  await expect(app.getText('You cancelled this ride.')).toBeVisible();
});
