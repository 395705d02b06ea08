import { enterJourneyWithPass, getItineraryCards, planTrip } from '../support/planSteps';
import { expect, test } from '../support/screenshotFixtures';

const ITINERARIES_PATH = /^\/itineraries$/;
const EMPTY_REASONS = [
  'same_place',
  'origin_out_of_range',
  'destination_out_of_range',
  'outside_calendar',
  'not_covered_by_pass',
  'no_connection',
];

test('Route Results with a pass @content', async ({ app, capture }) => {
  await enterJourneyWithPass(app, 'Shimoda Aquarium');

  await app.pressButton(app.t('plan.findRoutes'));

  await expect(getItineraryCards(app, app.t('itinerary.covered')).first()).toBeVisible();
  await capture('route-results-content');
});

test('Route Results that run into the next day', async ({ app, server, capture }) => {
  await server.setClock('2027-05-01T15:10:00+09:00');
  await app.launch();

  await planTrip(app, 'Izu-Kogen', 'Cape Irozaki');

  await expect(app.getText(app.t('common.tomorrow'))).toBeVisible();
  await capture('route-results-next-day');
  await app.getButton(app.t('routeResults.later.idle')).scrollIntoViewIfNeeded();
  await capture('route-results-end');
});

test('Route Results without a way back @content', async ({ app, capture }) => {
  await app.routeRequests(ITINERARIES_PATH, async (route) => {
    const { items, attribution } = await (await route.fetch()).json();
    await route.fulfill({ json: { items, attribution } });
  });
  await app.launch();

  await planTrip(app, 'Atami', 'Dogashima');

  await expect(app.getText(app.t('lastReturn.none.noService.title')).first()).toBeVisible();
  await capture('route-results-no-return');
});

test('Route Results offline', async ({ app, capture }) => {
  await app.launch();
  await planTrip(app, 'Atami', 'Izukyu-Shimoda');
  await expect(getItineraryCards(app).first()).toBeVisible();

  await app.goOffline();

  await expect(app.getText(app.t('departures.notLive'))).toBeVisible();
  await capture('route-results-offline');
});

test('Route Results without an answer', async ({ app, page, capture }) => {
  await app.stallRequests(ITINERARIES_PATH);
  await app.launch();

  await planTrip(app, 'Atami', 'Izukyu-Shimoda');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('route-results-loading');

  await app.failRequests(ITINERARIES_PATH);
  await app.pressButton(app.t('plan.swap'));
  await expect(app.getText(app.t('common.loadFailed'))).toBeVisible();
  await capture('route-results-error');
});

test('Route Results for each empty reason', async ({ app, capture }) => {
  await app.launch();
  await planTrip(app, 'Atami', 'Dogashima');

  for (const emptyReason of EMPTY_REASONS) {
    const json = { items: [], emptyReason, attribution: { en: 'Sample', ja: 'サンプル' } };
    await app.routeRequests(ITINERARIES_PATH, (route) => route.fulfill({ json }));
    await app.pressButton(app.t('plan.swap'));

    await expect(app.getText(app.t(`routeResults.empty.${emptyReason}.title`))).toBeVisible();
    await capture(`route-results-${emptyReason.replaceAll('_', '-')}`);
  }
});
