import { findStop } from '../support/mapSteps';
import { test } from '../support/screenshotFixtures';

const SHIMODA_BUS_TERMINAL = '下田駅';

async function openDepartures(app, japaneseName = SHIMODA_BUS_TERMINAL) {
  const stop = await findStop(app, japaneseName);
  await app.launch(`/stops/${encodeURIComponent(stop.id)}`);
  await app.getButton(app.t('common.back'), { exact: true }).waitFor();
}

function waitForDepartures(app) {
  return app.getButton(app.t('departures.fromHere')).waitFor();
}

test('a bus terminal and its alert @content', async ({ app, capture }) => {
  const alertNotice = app.getButton(/Irozaki|石廊崎/);
  await openDepartures(app);
  await alertNotice.waitFor();
  await capture('stop-departures-content');

  await alertNotice.click();
  await capture('stop-departures-alert');
});

test('a station, then offline @content', async ({ app, capture }) => {
  await openDepartures(app, '熱海');
  await waitForDepartures(app);
  await capture('stop-departures-station');

  await app.goOffline();
  await openDepartures(app, '熱海');
  await capture('stop-departures-offline');
});

test('the last departures of the day', async ({ app, server, capture }) => {
  await server.setClock('2027-05-01T16:05:00+09:00');
  await openDepartures(app);
  await waitForDepartures(app);
  await capture('stop-departures-last');
});

test('empty', async ({ app, capture }) => {
  await app.stallRequests(/\/events$/);
  await app.routeRequests(/\/departures$/, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ json: { ...(await response.json()), items: [], alertIds: [] } });
  });
  await openDepartures(app);
  await waitForDepartures(app);
  await capture('stop-departures-empty');
});

test('error and loading', async ({ app, capture }) => {
  await app.failRequests(/\/departures/);
  await openDepartures(app);
  await capture('stop-departures-error');

  await app.stallRequests(/\/departures/);
  await app.pressButton(app.t('common.retry'));
  await capture('stop-departures-loading');
});
