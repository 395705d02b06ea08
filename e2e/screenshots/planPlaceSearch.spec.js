import {
  enterJourney,
  enterSearchText,
  openPlaceSearch,
  shareLocation,
  storeFavourites,
} from '../support/planSteps';
import { expect, test } from '../support/screenshotFixtures';

const PLACES_PATH = /^\/places$/;
const TOKYO_POSITION = { lat: 35.681, lng: 139.767 };

async function launchPlaceSearch(app) {
  await app.launch();
  await openPlaceSearch(app, 'destination');
}

test('Place Search with suggestions @content', async ({ app, capture }) => {
  await shareLocation(app);
  await launchPlaceSearch(app);
  await capture('place-search-initial');

  await enterSearchText(app, app.language === 'ja' ? '下田' : 'shimo');

  await expect(app.getText(app.t('places.attribution', { provider: '' }))).toBeAttached();
  await capture('place-search-content');
});

test('Place Search with favourites and recent places @content', async ({ app, capture }) => {
  await storeFavourites(app, ['Shuzenji', 'Jogasaki Coast']);
  await app.launch();
  await enterJourney(app, 'Izu-Kogen', 'Shimoda Aquarium');

  await openPlaceSearch(app, 'origin');

  await expect(app.getText(app.t('places.recent'))).toBeVisible();
  await capture('place-search-recent');
});

test('Place Search without suggestions', async ({ app, page, capture }) => {
  await launchPlaceSearch(app);

  await enterSearchText(app, 'Buckingham Palace');
  await expect(app.getText(app.t('places.noMatch.title'))).toBeVisible();
  await capture('place-search-empty');

  await app.stallRequests(PLACES_PATH);
  await app.pressButton(app.t('places.clearText'));
  await enterSearchText(app, 'atami');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('place-search-loading');

  await app.failRequests(PLACES_PATH);
  await enterSearchText(app, 'ito');
  await expect(app.getText(app.t('common.loadFailed'))).toBeVisible();
  await capture('place-search-error');

  await app.goOffline();
  await enterSearchText(app, 'kawazu');
  await expect(app.getText(app.t('offline.loadsOnReconnect'))).toBeVisible();
  await capture('place-search-offline');
});

test('Place Search without a usable location', async ({ app, context, capture }) => {
  await context.grantPermissions([]);
  await launchPlaceSearch(app);

  await app.pressButton(app.t('places.useLocation'));
  await expect(app.getText(app.t('location.denied'))).toBeVisible();
  await capture('place-search-location-denied');

  await shareLocation(app, TOKYO_POSITION);
  await app.pressButton(app.t('places.useLocation'));
  await expect(app.getText(app.t('location.outsideRegion'))).toBeVisible();
  await capture('place-search-outside-region');

  await context.setGeolocation(null);
  await app.pressButton(app.t('places.useLocation'));
  await expect(app.getText(app.t('location.unavailable'))).toBeVisible();
  await capture('place-search-location-unavailable');
});

test('Choose on Map for a destination @content', async ({ app, capture }) => {
  await launchPlaceSearch(app);

  await app.pressButton(app.t('places.chooseOnMap'));

  await expect(app.getButton(app.t('places.confirm.destination'))).toBeEnabled();
  await capture('choose-on-map-content');
});

test('Choose on Map for a shuttle pickup', async ({ app, capture }) => {
  await shareLocation(app);
  await app.launch();
  await app.pressButton(app.t('plan.freeShuttle'));
  await app.pressButton(`${app.t('shuttle.pickup')},`);

  await app.pressButton(app.t('places.chooseOnMap'));
  await expect(app.getButton(app.t('places.confirm.pickup'))).toBeEnabled();
  await capture('choose-on-map-zone');

  await app.pressButton(app.t('places.useLocation'));
  await expect(app.getText(app.t('errors.pickup_outside_zone'))).toBeVisible();
  await capture('choose-on-map-outside-zone');
});
