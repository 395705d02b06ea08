import { expect, test } from '../support/fixtures';
import { findLayerItem, getMarker, locateNear, openMap } from '../support/mapSteps';

test('"Open operator site" opens a bike station\'s stored URL', async ({ app, page }) => {
  const station = await findLayerItem(
    app,
    '/mobility-stations',
    ({ operator }) => operator === 'bike_a',
  );
  // Recording the address keeps the test from contacting the operator's site.
  await page.addInitScript(() => (window.open = (url) => (window.openedUrl = url)));
  await openMap(app);
  await page.getByRole('checkbox', { name: 'Stops' }).click();
  await locateNear(app, station);

  await getMarker(app, station, 'map.kinds.bike').click();
  await app.pressButton('Open operator site');

  expect(await page.evaluate(() => window.openedUrl)).toBe(station.websiteUrl);
});
