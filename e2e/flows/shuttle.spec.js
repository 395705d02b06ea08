import { expect, expectAccessiblePage, test } from '../support/fixtures';
import { expandRouteDetail, openItinerary, planTrip } from '../support/planSteps';

test('the shuttle leg from Ito to Shimoda Aquarium is booked and cancelled', async ({ app }) => {
  await app.createSession();
  await app.launch();
  await planTrip(app, 'Ito', 'Shimoda Aquarium');
  await openItinerary(app, 'Shuttle');
  await expandRouteDetail(app);

  await app.pressButton('Book shuttle');
  await app.pressButton('Request shuttle');
  await expect(app.getText('Confirmed', { exact: true })).toBeVisible();
  await expectAccessiblePage(app.page);
  await app.pressButton('Cancel booking');
  await app.pressButton('Cancel ride');

  await expect(app.getText('You cancelled this ride.')).toBeVisible();
});
