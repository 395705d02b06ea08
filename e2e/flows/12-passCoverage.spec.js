import { expect, expectAccessiblePage, test } from '../support/fixtures';
import { getItineraryCards, planTrip } from '../support/planSteps';

test('a bus pass covers a result with a bus leg', async ({ app }) => {
  await app.createSession();
  await app.saveTestCard();
  await app.buyPasses({ modes: ['bus'] });
  await app.launch();

  await planTrip(app, 'Izukyu-Shimoda', 'Dogashima');

  await expect(getItineraryCards(app, 'W40').first()).toContainText('Covered by your pass');
  await expectAccessiblePage(app.page);
});
