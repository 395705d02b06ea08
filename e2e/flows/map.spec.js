import { expect, test } from '../support/fixtures';
import { findStop, getMarker, locateNear, openMap } from '../support/mapSteps';

test("a stop's pin leads to its next 20 departures", async ({ app, page }) => {
  const station = await findStop(app, '伊豆急下田');
  await openMap(app);
  await locateNear(app, station);

  await getMarker(app, station, 'map.kinds.station').click();
  await app.pressButton('Departures');

  await expect(page.getByRole('group', { name: /train to/ })).toHaveCount(20);
});

test('the event stream alone fills the list of departures', async ({ app, page }) => {
  const station = await findStop(app, '伊豆急下田');
  await app.stallRequests(/\/departures$/);

  await app.launch(`/stops/${encodeURIComponent(station.id)}`);

  await expect(page.getByRole('group', { name: /train to/ })).toHaveCount(20);
});

test('a drag that starts on a pin pans the map without selecting the pin', async ({
  app,
  page,
}) => {
  const station = await findStop(app, '伊豆急下田');
  await openMap(app);
  await locateNear(app, station);
  const marker = getMarker(app, station, 'map.kinds.station');
  await marker.hover();
  const { x, y, width, height } = await marker.boundingBox();

  await page.mouse.down();
  await page.mouse.move(x + width / 2 - 100, y + height / 2, { steps: 5 });
  await page.mouse.up();

  await expect.poll(async () => (await marker.boundingBox()).x).toBeCloseTo(x - 100, -1);
  await expect(app.getButton('Departures')).toBeHidden();
});
