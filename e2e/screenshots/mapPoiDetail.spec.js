import { findLayerItem, findPoi } from '../support/mapSteps';
import { test } from '../support/screenshotFixtures';

const UNKNOWN_POI_PATH = '/pois/00000000-0000-4000-8000-000000000000';

async function openPoi(app, poi) {
  await app.launch(`/pois/${poi.id}`);
  await app.getButton(app.t('map.routeHere')).waitFor();
}

function findPoiOfKind(app, kind) {
  return findLayerItem(app, '/pois', (poi) => poi.kind === kind);
}

test('a place that sells tickets @content', async ({ app, capture }) => {
  const aquarium = await findPoi(app, 'Shimoda Aquarium');
  await openPoi(app, aquarium);
  await capture('poi-detail-content');

  await app.pressButton(aquarium.hours[app.language]);
  await app.getText(app.t('poi.ticketHint')).scrollIntoViewIfNeeded();
  await capture('poi-detail-hours');

  await app.goOffline();
  await openPoi(app, aquarium);
  await capture('poi-detail-offline');
});

test('a place with information only', async ({ app, capture }) => {
  await openPoi(app, await findPoiOfKind(app, 'info'));
  await app.pressButton(app.t('map.addFavourite'));
  await capture('poi-detail-info');
});

test('a discount @content', async ({ app, capture }) => {
  const poi = await findPoiOfKind(app, 'discount');
  await openPoi(app, poi);
  await capture('poi-detail-signed-out');

  await app.createSession();
  await openPoi(app, poi);
  await app.pressButton(app.t('discount.show'));
  await capture('poi-detail-discount');
});

test('removed, error and loading', async ({ app, capture }) => {
  await app.launch(UNKNOWN_POI_PATH);
  await app.getText(app.t('poi.removed.title')).waitFor();
  await capture('poi-detail-removed');

  await app.failRequests(/^\/pois/);
  await app.launch(UNKNOWN_POI_PATH);
  await app.getButton(app.t('common.retry')).waitFor();
  await capture('poi-detail-error');

  await app.stallRequests(/^\/pois/);
  await app.pressButton(app.t('common.retry'));
  await capture('poi-detail-loading');
});
