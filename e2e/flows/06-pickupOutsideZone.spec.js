import { expect, expectAccessiblePage, test } from '../support/fixtures';
import { chooseShuttlePlace, openShuttleForm } from '../support/shuttleSteps';

test('a pickup outside the zone blocks the booking', async ({ app }) => {
  await app.createSession();
  await openShuttleForm(app);
  await chooseShuttlePlace(app, 'pickup', 'Atami');
  await chooseShuttlePlace(app, 'dropoff', 'Shimoda Aquarium');

  await app.pressButton('Request shuttle');

  await expect(app.getText('Pickup outside service area')).toBeVisible();
  expect((await app.sendRequest('GET', '/shuttles')).items).toEqual([]);
  await expectAccessiblePage(app.page);
});
