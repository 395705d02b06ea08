import { fireEvent, screen } from '@testing-library/react-native';

import { products } from '../../../dev/fakeBackend/catalogue';
import { itineraries } from '../../../dev/fakeBackend/itineraries';
import { createItinerary, createTrainLeg } from '../../../dev/fakeBackend/itineraryFixtures';
import { places } from '../../../dev/fakeBackend/places';
import { createErrorResponse, createResponse } from '../../../dev/fakeBackend/responses';
import { TIMETABLE_ATTRIBUTION } from '../../../dev/fakeBackend/stops';
import {
  createFixtureWithItineraries,
  createFixtureWithPasses,
  enterJourney,
  listResultTimes,
  openRouteDetail,
  openRouteResults,
} from '../../../test/planActions';
import { createFixture, renderApp, setAirplaneMode, setAppState } from '../../../test/renderApp';
import { advanceTime, pressButton, pressControl } from '../../../test/userActions';

const ROUTE = 'GET /itineraries';
const createTrain = (...legArguments) => createItinerary(createTrainLeg(...legArguments));
const delayedTrain = createTrain('09:57', '10:41', { realtimeDelaySec: 180, arrivalDelaySec: 180 });
const nextDayTrain = createTrain('2027-05-02T07:30', '2027-05-02T08:14');

/** Gives `itineraryList` to every search that names a time. */
function overrideTimedSearches({ backend }, itineraryList) {
  backend.overrideRoute(ROUTE, (context, handleDefault) =>
    context.query.time
      ? createResponse({ ...itineraryList, attribution: TIMETABLE_ATTRIBUTION })
      : handleDefault(context),
  );
}

test('describes each itinerary in one label', async () => {
  await openRouteResults();

  const name = '10:21 – 11:12, about 51 min, Izukyu, Shuttle, Fastest, 1 transfer, ¥1,310';
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('counts down to the departure', async () => {
  await openRouteResults();

  await advanceTime(60_000);

  expect(screen.getByText(/^Leave in 15 min/)).toBeOnTheScreen();
});

test('ends with the attribution', async () => {
  await openRouteResults();

  expect(screen.getByText(/Kinme sample timetable for Izu/)).toBeOnTheScreen();
});

test('shows the coverage chip only where every paid leg is covered', async () => {
  await openRouteResults(await createFixtureWithPasses({ product: products.eastTrain }));

  expect(screen.getByRole('button', { name: /Covered by your pass/ })).toHaveTextContent(
    /^10:21 – 11:12/,
  );
});

test('searches the other way after a swap', async () => {
  const { backend } = await openRouteResults();

  await pressButton('Swap start and destination');

  expect(backend.listRequests(ROUTE).at(-1).query).toMatchObject({
    from: places.aquarium.id,
    to: places.izuKogen.id,
  });
});

describe('live times', () => {
  test('show a delay as a badge', async () => {
    await openRouteResults(createFixtureWithItineraries(delayedTrain));

    expect(screen.getByText('+3 min')).toBeOnTheScreen();
  });

  test('show no badge without real-time data', async () => {
    await openRouteResults();

    expect(screen.queryByText(/On time|\+\d+ min/)).not.toBeOnTheScreen();
  });

  test('refresh after 30 s', async () => {
    const { backend } = await openRouteResults();
    backend.state.itineraryList.items = [delayedTrain];

    await advanceTime(30_000);

    expect(listResultTimes()).toEqual(['10:00 – 10:44']);
  });

  test('do not refresh in the background', async () => {
    const { backend } = await openRouteResults();

    await setAppState('background');
    await advanceTime(90_000);

    expect(backend.listRequests(ROUTE)).toHaveLength(1);
  });

  test('give way to scheduled times offline', async () => {
    const fixture = await openRouteResults(createFixtureWithItineraries(delayedTrain));

    await setAirplaneMode(fixture, true);

    expect(listResultTimes()).toEqual(['9:57 – 10:41']);
    expect(screen.getByText(/Scheduled, not live/)).toBeOnTheScreen();
  });
});

describe('earlier and later', () => {
  test.each([
    ['Earlier', createTrain('09:00', '09:44'), ['9:00 – 9:44', '9:57 – 10:57', '10:21 – 11:12']],
    ['Later', createTrain('11:00', '11:44'), ['9:57 – 10:57', '10:21 – 11:12', '11:00 – 11:44']],
  ])('%s adds a page to the list', async (label, itinerary, expected) => {
    overrideTimedSearches(await openRouteResults(), { items: [itinerary] });

    await pressButton(label);

    expect(listResultTimes()).toEqual(expected);
  });

  test('an empty page ends the list', async () => {
    overrideTimedSearches(await openRouteResults(), { items: [], emptyReason: 'no_connection' });

    await pressButton('Later');

    expect(screen.getByText('No later routes')).toBeOnTheScreen();
  });

  test('a failed page can be retried', async () => {
    const fixture = await openRouteResults();
    fixture.backend.overrideRoute(ROUTE, () => createErrorResponse(500, 'internal_error'));
    await pressButton('Later');
    overrideTimedSearches(fixture, { items: [createTrain('11:00', '11:44')] });

    await pressButton(/Try again/);

    expect(listResultTimes()).toHaveLength(3);
  });
});

describe('the last way back', () => {
  test('opens on a tap', async () => {
    await openRouteResults();

    await pressButton('Last way back today leaves at 17:12');

    expect(screen.getByRole('heading', { name: '17:12 – 18:24' })).toBeOnTheScreen();
  });

  test('opens once on a double tap', async () => {
    await openRouteResults();
    const banner = screen.getByRole('button', { name: /^Last way back/ });

    fireEvent.press(banner);
    fireEvent.press(banner);
    await pressButton('Back');

    expect(listResultTimes()).toEqual(['9:57 – 10:57', '10:21 – 11:12']);
  });

  test('has its scheduled time offline', async () => {
    const fixture = createFixture();
    fixture.backend.state.itineraryList.lastReturnItinerary = createTrain('17:40', '18:24', {
      realtimeDelaySec: 600,
    });
    await openRouteResults(fixture);

    await setAirplaneMode(fixture, true);

    expect(screen.getByText('Last way back today leaves at 17:40')).toBeOnTheScreen();
  });

  test.each([
    ['Route Results', openRouteResults],
    ['Route Detail', openRouteDetail],
  ])('is reported missing on %s', async (_, openScreen) => {
    await openScreen(createFixtureWithItineraries(itineraries.trainAndBus));

    expect(screen.getByText('No way back the same day')).toBeOnTheScreen();
  });

  test('is not reported missing for a date whose search failed', async () => {
    const fixture = createFixture();
    fixture.backend.state.itineraryList.items = [itineraries.trainAndBus, nextDayTrain];
    fixture.backend.overrideRoute(ROUTE, (context, handleDefault) =>
      context.query.time ? createErrorResponse(500, 'internal_error') : handleDefault(context),
    );

    await openRouteResults(fixture);

    expect(screen.queryByText(/No way back/)).not.toBeOnTheScreen();
  });

  test('puts a warning on an itinerary that arrives after it', async () => {
    const fixture = createFixture();
    fixture.backend.state.itineraryList.items = [
      itineraries.trainAndBus,
      createTrain('16:40', '17:24'),
    ];

    await openRouteResults(fixture);

    expect(
      screen.getByRole('button', { name: /Arrives after the last way back/ }),
    ).toHaveTextContent(/^16:40/);
  });

  test('is found for each dated group of results', async () => {
    const fixture = createFixture();
    fixture.backend.state.itineraryList.items = [itineraries.trainAndBus, nextDayTrain];
    overrideTimedSearches(fixture, {
      items: [nextDayTrain],
      lastReturnItinerary: createTrain('2027-05-02T18:05', '2027-05-02T18:49'),
    });

    await openRouteResults(fixture);

    expect(
      screen.getAllByText(/last way back|Tomorrow/i).map(({ children }) => children.join('')),
    ).toEqual(['Last way back today leaves at 17:12', 'Tomorrow', 'Last way back leaves at 18:05']);
  });
});

describe('without itineraries', () => {
  test.each([
    ['same_place', "You're already there"],
    ['origin_out_of_range', 'No stop near your start'],
    ['destination_out_of_range', 'No stop near there'],
    ['outside_calendar', 'No timetable for that day'],
    ['not_covered_by_pass', 'No route on your pass'],
    ['no_connection', 'No routes found'],
  ])('%s reads "%s"', async (emptyReason, expected) => {
    const fixture = createFixture();
    fixture.backend.state.itineraryList = { items: [], emptyReason };

    await openRouteResults(fixture);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('a pass-only search leads to the routes after the end of the pass', async () => {
    const fixture = await renderApp(await createFixtureWithPasses({ startDate: '2027-04-30' }));
    fixture.backend.state.itineraryList = { items: [nextDayTrain] };
    await enterJourney();
    await pressControl('checkbox', 'Only on my pass');
    await pressButton('Find routes');

    await pressButton('Show all routes');

    expect(listResultTimes()).toEqual(['7:30 – 8:14']);
  });

  test('a search times out after 15 s', async () => {
    const fixture = createFixture();
    fixture.backend.overrideRoute(ROUTE, () => new Promise(() => {}));
    await openRouteResults(fixture);

    await advanceTime(15_000);

    expect(screen.getByText(/That took too long/)).toBeOnTheScreen();
  });
});
