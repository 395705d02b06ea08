import { screen } from '@testing-library/react-native';

import { products } from '../../../dev/fakeBackend/catalogue';
import { places } from '../../../dev/fakeBackend/places';
import { createFixtureWithPasses, enterJourney, selectPlace } from '../../../test/planActions';
import { createFixture, renderApp, setAirplaneMode } from '../../../test/renderApp';
import {
  advanceTime,
  enterText,
  pressButton,
  pressControl,
  pressTab,
} from '../../../test/userActions';
import { createPlaceStore } from '../../stores/placeStore';

function getLastSearch({ backend }) {
  return backend.listRequests('GET /itineraries').at(-1).query;
}

function createFixtureWithLocation() {
  const fixture = createFixture();
  fixture.device.location.hasPermission.mockResolvedValue(true);
  return fixture;
}

test('searches from the origin to the destination, departing now', async () => {
  const fixture = await renderApp();
  await enterJourney();

  await pressButton('Find routes');

  expect(getLastSearch(fixture)).toEqual({
    from: places.izuKogen.id,
    to: places.aquarium.id,
    arriveBy: 'false',
  });
});

test('asks for the missing place instead of searching', async () => {
  await renderApp();

  await pressButton('Find routes');

  expect(screen.getByRole('searchbox', { name: 'Where from?' })).toBeOnTheScreen();
});

test('swaps the origin and the destination', async () => {
  await renderApp();
  await enterJourney();

  await pressButton('Swap start and destination');

  expect(screen.getByRole('button', { name: 'From, Shimoda Aquarium' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'To, Izu-Kogen' })).toBeOnTheScreen();
});

test('sends an arrive-by time in Japan time', async () => {
  const fixture = await renderApp();
  await enterJourney();

  await pressButton('Depart now');
  await pressTab('Arrive by');
  await pressControl('radio', 'Tomorrow');
  await enterText('Time', '17:00');
  await pressButton('Done');
  await pressButton('Find routes');

  expect(getLastSearch(fixture)).toMatchObject({
    time: '2027-05-02T08:00:00.000Z',
    arriveBy: 'true',
  });
});

test('returns from a chosen time to "Depart now"', async () => {
  await renderApp();
  await pressButton('Depart now');
  await pressButton('Done');

  await pressButton('Depart 9:41');
  await pressButton('Depart now');

  expect(screen.queryByText('Depart 9:41')).not.toBeOnTheScreen();
});

test('offers today in place of a chosen date that has passed', async () => {
  jest.setSystemTime(Date.parse('2027-05-01T23:59:00+09:00'));
  await renderApp();
  await pressButton('Depart now');
  await pressButton('Done');
  await advanceTime(60_000);

  await pressButton(/^Depart 23:59/);

  expect(screen.getByRole('radio', { name: 'Today' })).toBeChecked();
});

test('disables Find routes offline, and says why', async () => {
  const fixture = await renderApp();

  await setAirplaneMode(fixture, true);

  expect(screen.getByRole('button', { name: 'Find routes' })).toBeDisabled();
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});

test('plans from the current location to a favourite in one tap', async () => {
  const fixture = createFixtureWithLocation();
  await createPlaceStore(fixture.device.storage).getState().toggleFavourite(places.aquarium);
  await renderApp(fixture);

  await pressButton('Routes to Shimoda Aquarium');

  expect(getLastSearch(fixture)).toMatchObject({
    from: '34.87730,139.10820',
    to: places.aquarium.id,
  });
});

test('opens the shuttle form', async () => {
  await renderApp();

  await pressButton('Free shuttle');

  expect(screen.getByRole('heading', { name: 'Free shuttle' })).toBeOnTheScreen();
});

describe('"Only on my pass"', () => {
  test('limits the search to the held product', async () => {
    const fixture = await renderApp(await createFixtureWithPasses({ product: products.eastBus }));
    await enterJourney();

    await pressControl('checkbox', 'Only on my pass');
    await pressButton('Find routes');

    expect(getLastSearch(fixture).productIds).toBe(products.eastBus.id);
  });

  test('is absent while the pass is not valid on the planned date', async () => {
    await renderApp(await createFixtureWithPasses({ startDate: '2027-05-02' }));

    expect(screen.queryByText('Only on my pass')).not.toBeOnTheScreen();
  });

  test("appears once an upcoming pass's date is chosen", async () => {
    await renderApp(await createFixtureWithPasses({ startDate: '2027-05-02' }));

    await pressButton('Depart now');
    await pressControl('radio', 'Tomorrow');
    await pressButton('Done');

    expect(screen.getByText('Only on my pass')).toBeOnTheScreen();
  });
});

describe('"My location"', () => {
  async function renderJourneyFromLocation() {
    const fixture = await renderApp(createFixtureWithLocation());
    await pressButton(/^To,/);
    await selectPlace('Shimoda Aquarium');
    return fixture;
  }

  test('is read again for each search', async () => {
    const fixture = await renderJourneyFromLocation();
    fixture.device.location.getPosition.mockResolvedValue({ lat: 34.75, lng: 138.99 });

    await pressButton('Find routes');

    expect(getLastSearch(fixture).from).toBe('34.75000,138.99000');
  });

  test('asks for a typed place when it can no longer be read', async () => {
    const fixture = await renderJourneyFromLocation();
    fixture.device.location.getPosition.mockRejectedValue(new Error('location services are off'));

    await pressButton('Find routes');

    expect(screen.getByText(/We couldn't find your location/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'From, Starting point' })).toBeOnTheScreen();
  });

  test('prompts for no permission at launch', async () => {
    const { device } = await renderApp();

    expect(device.location.requestPermission).not.toHaveBeenCalled();
  });
});
