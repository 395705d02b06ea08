import {
  enterJourney,
  enterJourneyWithPass,
  getItineraryCards,
  openItinerary,
  planTrip,
  storeFavourites,
} from '../support/planSteps';
import { expect, test } from '../support/screenshotFixtures';

test('Plan on a new install @content', async ({ app, capture }) => {
  await app.launch();

  await expect(app.getButton(app.t('plan.findRoutes'))).toBeVisible();
  await capture('plan-empty');
});

test('Plan with a journey and an active pass @content', async ({ app, capture }) => {
  await enterJourneyWithPass(app, 'Shimoda Aquarium');

  await expect(app.getText(app.t('plan.passOnly'))).toBeVisible();
  await capture('plan-content');
});

test('Plan with favourites and a saved trip @content', async ({ app, capture }) => {
  await storeFavourites(app, ['Shuzenji', 'Jogasaki Coast', 'Dogashima']);
  await app.launch();
  await planTrip(app, 'Izu-Kogen', 'Shimoda Aquarium');
  await openItinerary(app);
  await app.pressButton(app.t('routeDetail.save'));

  await app.launch();

  await expect(app.getText(app.t('plan.savedTrips'))).toBeVisible();
  await capture('plan-saved');
});

test('Plan offline', async ({ app, capture }) => {
  await app.launch();
  await enterJourney(app, 'Atami', 'Izukyu-Shimoda');

  await app.goOffline();

  await expect(app.getButton(app.t('plan.findRoutes'))).toBeDisabled();
  await capture('plan-offline');
});

test.describe('on a phone in another time zone', () => {
  test.use({ timezoneId: 'Europe/London' });

  test('an arrive-by search for tomorrow @content', async ({ app, page, capture }) => {
    await app.launch();
    await enterJourney(app, 'Atami', 'Dogashima');

    await app.pressButton(app.t('plan.time.now'));
    await capture('plan-time');
    await page.getByRole('tab', { name: app.t('plan.time.arriveBy') }).click();
    await page.getByRole('radio', { name: app.t('common.tomorrow') }).click();
    await page.getByLabel(app.t('common.time'), { exact: true }).fill('15:00');
    await app.pressButton(app.t('common.done'));
    await app.pressButton(app.t('plan.findRoutes'));

    await expect(getItineraryCards(app).first()).toBeVisible();
    await capture('route-results-arrive-by');
  });
});
