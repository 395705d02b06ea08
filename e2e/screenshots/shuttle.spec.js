import { test } from '../support/screenshotFixtures';
import {
  chooseShuttlePlace,
  createBooking,
  openShuttleForm,
  openShuttleList,
} from '../support/shuttleSteps';

test('shuttle booking @content', async ({ app, capture, server, page }) => {
  await server.setClock('2027-05-01T10:41:00+09:00');
  await openShuttleList(app);
  await capture('shuttle-list-empty');
  await app.pressButton(app.t('shuttle.book'));
  await capture('shuttle-booking-empty');
  await chooseShuttlePlace(app, 'pickup', 'Atami');
  await capture('shuttle-booking-outside-zone');
  await chooseShuttlePlace(app, 'pickup', 'Izukyu-Shimoda');
  await chooseShuttlePlace(app, 'dropoff', 'Shimoda Aquarium');
  await page.getByRole('radio', { name: app.t('shuttle.later') }).click();
  await capture('shuttle-booking-content');
  await app.pressButton(app.t('shuttle.request'));
  await capture('shuttle-booking-signed-out');
  await app.goOffline();
  await openShuttleForm(app);
  await capture('shuttle-booking-offline');
});

test('shuttle booking without the server', async ({ app, capture }) => {
  await app.stallRequests(/^\/shuttle-service/);
  await openShuttleForm(app);
  await capture('shuttle-booking-loading');
  await app.failRequests(/^\/shuttle-service/);
  await openShuttleForm(app);
  await capture('shuttle-booking-error');
});

test('shuttle list without the server', async ({ app, capture }) => {
  await app.createSession();
  await app.stallRequests(/^\/shuttles/);
  await openShuttleList(app);
  await capture('shuttle-list-loading');
  await app.failRequests(/^\/shuttles/);
  await openShuttleList(app);
  await capture('shuttle-list-error');
});

test('shuttle booking detail @content', async ({ app, capture, server }) => {
  await app.createSession();
  const cancelledBooking = await createBooking(app, { requestedTime: '2027-05-01T14:00:00+09:00' });
  const booking = await createBooking(app);
  await app.launch(`/shuttles/${cancelledBooking.id}`);
  await app.pressButton(app.t('shuttle.cancel'));
  await capture('shuttle-detail-cancel');
  await app.pressButton(app.t('shuttle.confirmCancel'));
  await app.getText(app.t('shuttle.cancelReasons.visitor')).waitFor();
  await capture('shuttle-detail-cancelled');
  await openShuttleList(app);
  await capture('shuttle-list-content');
  await app.pressButton(app.t('shuttle.statuses.confirmed'));
  await capture('shuttle-detail-confirmed');
  await server.setClock('2027-05-01T13:00:00+09:00');
  await app.launch(`/shuttles/${booking.id}`);
  await app.getText(app.t('shuttle.statuses.completed')).waitFor();
  await capture('shuttle-detail-completed');
});

test('shuttle booking detail offline and missing', async ({ app, capture }) => {
  await app.createSession();
  const booking = await createBooking(app);
  await app.launch('/shuttles/unknown');
  await app.getText(app.t('shuttle.missingTitle')).waitFor();
  await capture('shuttle-detail-missing');
  await app.goOffline();
  await app.launch(`/shuttles/${booking.id}`);
  await app.getText(app.t('shuttle.cancelOffline')).waitFor();
  await capture('shuttle-detail-offline');
});

// The server decides at once and the sample fleet has free seats, so these two are injected.
for (const fields of [
  { status: 'pending' },
  {
    status: 'rejected',
    rejectReason: 'no_vehicle_available',
    alternativeTime: '2027-05-01T11:25:00+09:00',
  },
]) {
  test(`${fields.status} shuttle booking`, async ({ app, capture }) => {
    await app.createSession();
    const { vehicleLabel, pickupWindowStart, pickupWindowEnd, ...booking } =
      await createBooking(app);
    await app.routeRequests(/^\/shuttles$/, (route) =>
      route.fulfill({ json: { items: [{ ...booking, ...fields }] } }),
    );
    await app.launch(`/shuttles/${booking.id}`);
    await app.getText(app.t(`shuttle.statuses.${fields.status}`)).waitFor();
    await capture(`shuttle-detail-${fields.status}`);
  });
}
