import { expect, expectAccessiblePage, test } from '../support/fixtures';
import { enterSearchText, openPlaceSearch } from '../support/planSteps';

test('suggestions appear with the provider attribution under them', async ({ app }) => {
  await app.launch();

  await openPlaceSearch(app, 'destination');
  await enterSearchText(app, 'shimo');

  const suggestionBox = await app.getButton(/^Izukyu-Shimoda,/).boundingBox();
  const attributionBox = await app.getText(/^Places · .*sample/i).boundingBox();
  expect(attributionBox.y).toBeGreaterThan(suggestionBox.y);
  await expectAccessiblePage(app.page);
});
