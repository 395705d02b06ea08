import { expect, expectAccessiblePage, test } from '../support/fixtures';
import { openItinerary, planTrip } from '../support/planSteps';

test('a saved trip reopens with the API unreachable', async ({ app }) => {
  await app.launch();
  await planTrip(app, 'Atami', 'Izukyu-Shimoda');
  await openItinerary(app);
  await app.pressButton('Save trip');

  await app.goOffline();
  await app.launch();
  await app.pressButton(/^Izukyu-Shimoda, Today/);

  await expect(app.getText('Scheduled, not live')).toBeVisible();
  await expect(app.getButton(/^Atami, Platform/)).toBeVisible();
  await expectAccessiblePage(app.page);
});
