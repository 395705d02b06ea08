import { screen, within } from '@testing-library/react-native';

import { products } from '../../dev/fakeBackend/catalogue';
import { createBusLeg, createItinerary } from '../../dev/fakeBackend/itineraryFixtures';
import { createFixtureWithPasses, openRouteResults } from '../planActions';

test('a result with a bus leg shows "Covered by your pass" to the holder of a bus pass', async () => {
  const fixture = await createFixtureWithPasses({ product: products.eastBus });
  fixture.backend.state.itineraryList.items = [createItinerary(createBusLeg('10:50', '10:57'))];

  await openRouteResults(fixture);

  const card = screen.getByRole('button', { name: /^10:50 – 10:57/ });
  expect(within(card).getByText('Covered by your pass')).toBeOnTheScreen();
});
