import {
  findLayerItem,
  findPoi,
  findStop,
  getMarker,
  locateNear,
  openMap,
} from '../support/mapSteps';
import { test } from '../support/screenshotFixtures';

const LAYER_PATHS = /^\/(pois|stops|mobility-stations)$/;

function waitForMarkers(app) {
  return app.page.getByTestId('mapFrame').getByRole('button').nth(10).waitFor();
}

test('the region and its list @content', async ({ app, capture }) => {
  await openMap(app);
  await waitForMarkers(app);
  await capture('map-content');

  await app.pressButton(app.t('map.showList'));
  await capture('map-list');
});

test('the pin sheets @content', async ({ app, capture }) => {
  const aquarium = await findPoi(app, 'Shimoda Aquarium');
  const station = await findStop(app, '伊豆急下田');
  await openMap(app);

  await locateNear(app, aquarium);
  await getMarker(app, aquarium, 'poiCategories.aquarium').click();
  await capture('map-poi');

  await locateNear(app, station);
  await capture('map-located');
  await getMarker(app, station, 'map.kinds.station').click();
  await capture('map-stop');
});

for (const [kind, operator] of [
  ['bike', 'bike_a'],
  ['car', 'car_a'],
]) {
  test(`a ${kind} station's sheet`, async ({ app, capture }) => {
    const station = await findLayerItem(
      app,
      '/mobility-stations',
      (item) => item.operator === operator,
    );
    await openMap(app);
    await app.page.getByRole('checkbox', { name: app.t('map.layers.stops') }).click();
    await locateNear(app, station);
    await getMarker(app, station, `map.kinds.${kind}`).click();
    await capture(`map-${kind}-station`);
  });
}

test('loading', async ({ app, capture }) => {
  await app.stallRequests(LAYER_PATHS);
  await openMap(app);
  await capture('map-loading');
});

test('error', async ({ app, capture }) => {
  await app.failRequests(LAYER_PATHS);
  await openMap(app);
  await capture('map-error');
});

test('outside the region, then offline', async ({ app, capture }) => {
  await openMap(app);
  await waitForMarkers(app);
  await locateNear(app, { lat: 35.68, lng: 139.77 });
  await capture('map-outside-region');

  await app.goOffline();
  await openMap(app);
  await capture('map-offline');
});

test('every layer off', async ({ app, capture }) => {
  await openMap(app);
  await app.pressButton(app.t('map.showList'));
  for (const layer of ['stops', 'pois', 'bikes', 'cars']) {
    await app.page
      .getByRole('checkbox', { name: app.t(`map.layers.${layer}`), exact: true })
      .click();
  }
  await capture('map-list-empty');
});
