import { expandRouteDetail, openItinerary, planTrip } from '../support/planSteps';
import { expect, test } from '../support/screenshotFixtures';

async function launchRouteDetail(app, originQuery, destinationQuery, cardText) {
  await app.launch();
  await planTrip(app, originQuery, destinationQuery);
  await openItinerary(app, cardText);
}

/** Gives the first leg `status`, and reports the others on time. */
function overrideFirstLegStatus(app, status) {
  return app.routeRequests(/^\/leg-statuses$/, async (route) => {
    const { items } = await (await route.fetch()).json();
    items.forEach((item) => Object.assign(item, { realtimeDelaySec: 0, arrivalDelaySec: 0 }));
    Object.assign(items[0], status);
    await route.fulfill({ json: { items } });
  });
}

test('Route Detail without a pass @content', async ({ app, page, capture }) => {
  await overrideFirstLegStatus(app, { realtimeDelaySec: 180, arrivalDelaySec: 180 });

  await launchRouteDetail(app, 'Izu-Kogen', 'Shimoda Aquarium', 'S20');
  await expect(app.getButton(app.t('routeDetail.buyPass'), { exact: true })).toBeVisible();
  await capture('route-detail-content');

  await expandRouteDetail(app);
  await capture('route-detail-expanded');

  await page.getByRole('switch', { name: app.t('reminders.lastReturn.label') }).click();
  await capture('route-detail-reminders');
});

test('Route Detail of a through train on a pass @content', async ({ app, page, capture }) => {
  await app.createSession();
  await app.saveTestCard();
  await app.buyPasses();
  await launchRouteDetail(app, 'Atami', 'Cape Irozaki');

  await expandRouteDetail(app);
  await page.locator('[aria-expanded="false"]').first().click();

  await expect(app.getText(app.t('routeDetail.notes.stayOnBoard'))).toBeVisible();
  await capture('route-detail-covered');
});

test('Route Detail with a shuttle leg', async ({ app, capture }) => {
  await launchRouteDetail(app, 'Ito', 'Shimoda Aquarium', app.t('modes.shuttle'));

  await expandRouteDetail(app);

  await expect(app.getButton(app.t('routeDetail.bookShuttle'))).toBeVisible();
  await capture('route-detail-shuttle');
});

for (const [state, disruption, status] of [
  ['cancelled', 'cancelled', { state: 'cancelled' }],
  ['timetable-changed', 'unknown', { state: 'unknown' }],
  ['missed-transfer', 'missedTransfer', { realtimeDelaySec: 2400, arrivalDelaySec: 2400 }],
]) {
  test(`Route Detail in the state ${state}`, async ({ app, capture }) => {
    await overrideFirstLegStatus(app, status);

    await launchRouteDetail(app, 'Izu-Kogen', 'Shimoda Aquarium', 'S20');
    await expandRouteDetail(app);

    await expect(app.getText(app.t(`routeDetail.disruptions.${disruption}`))).toBeVisible();
    await capture(`route-detail-${state}`);
  });
}

test('Route Detail of a saved trip offline', async ({ app, capture }) => {
  await launchRouteDetail(app, 'Mishima', 'Dogashima');
  await app.pressButton(app.t('routeDetail.save'));

  await app.goOffline();
  await app.launch();
  await app.pressButton(app.t('common.today'));

  await expect(app.getText(app.t('departures.notLive'))).toBeVisible();
  await capture('route-detail-offline');
});

test('Route Detail of a trip that is no longer saved', async ({ app, capture }) => {
  await app.launch('/trips/removed');

  await expect(app.getText(app.t('routeDetail.missing.title'))).toBeVisible();
  await capture('route-detail-missing');
});
