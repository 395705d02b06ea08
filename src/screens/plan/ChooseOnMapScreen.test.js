import { screen } from '@testing-library/react-native';

import { stops } from '../../../dev/fakeBackend/stops';
import { IZU_KOGEN_POSITION } from '../../../test/fakes/fakeDevice';
import { getMapProps, moveMap } from '../../../test/fakes/FakeMapView';
import { enterJourney } from '../../../test/planActions';
import { renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';

async function openPickupMap() {
  await renderApp();
  await pressButton('Free shuttle');
  await pressButton(/^Pickup,/);
  await pressButton('Choose on map');
}

test('searches to the point under the pin', async () => {
  const { backend } = await renderApp();
  await enterJourney();
  await pressButton(/^To,/);
  await pressButton('Choose on map');

  await moveMap({ lat: 34.75, lng: 138.99 });
  await pressButton('Go here');
  await pressButton('Find routes');

  expect(backend.listRequests('GET /itineraries')[0].query.to).toBe('34.75000,138.99000');
});

test('returns a pickup to the shuttle form, named after the nearest stop', async () => {
  await openPickupMap();

  await moveMap({ lat: stops.aquarium.lat + 0.001, lng: stops.aquarium.lng });
  await pressButton('Pick me up here');

  expect(screen.getByRole('button', { name: /^Pickup, Near Aquarium/ })).toBeOnTheScreen();
});

test("refuses a pickup outside the shuttle's zone", async () => {
  await openPickupMap();

  await moveMap(IZU_KOGEN_POSITION);

  expect(screen.getByText('Pickup outside service area')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pick me up here' })).toBeDisabled();
});

test("moves the map to the visitor's position", async () => {
  await openPickupMap();

  await pressButton('Use my location');

  expect(getMapProps().camera.center).toEqual(IZU_KOGEN_POSITION);
});
