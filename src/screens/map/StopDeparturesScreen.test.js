import { screen } from '@testing-library/react-native';

import { alerts } from '../../../dev/fakeBackend/alerts';
import { createErrorResponse } from '../../../dev/fakeBackend/responses';
import { stops, TIMETABLE_ATTRIBUTION } from '../../../dev/fakeBackend/stops';
import {
  createFixture,
  renderApp,
  restartApp,
  setAirplaneMode,
  setAppState,
} from '../../../test/renderApp';
import { advanceTime, pressButton } from '../../../test/userActions';

const LIST_ROUTE = 'GET /stops/{id}/departures';
const STREAM_ROUTE = 'GET /stops/{id}/departures/events';

function createLink(stopId = stops.shimodaBusTerminal.id) {
  return { url: `kinme://stops/${encodeURIComponent(stopId)}` };
}

function openDepartures(fixture = createFixture()) {
  return renderApp(fixture, createLink());
}

function createFixtureWithoutStream() {
  const fixture = createFixture();
  fixture.backend.overrideRoute(STREAM_ROUTE, () => new Response('Bad Gateway', { status: 502 }));
  return fixture;
}

describe('content', () => {
  test.each([
    ['an on-time departure', 'Bus S20 to Aquarium, 9:45, On time, Stand 7', /4 min/],
    ['a delayed departure', 'Bus W40 to Dogashima, 9:56, 6 minutes late', /9:50\+6 min/],
    ['a cancelled departure', /^Bus S30 to Cape Irozaki, 10:00, Cancelled/, /Cancelled/],
    ['a departure that needs booking', /^Bus S05 to Shirahama, 10:10/, /Phone the operator/],
    ["a line's last departure", /^Bus S30 to Cape Irozaki, 17:30/, /Last bus/],
  ])('marks %s', async (_description, label, expectedText) => {
    await openDepartures();

    expect(screen.getByLabelText(label)).toHaveTextContent(expectedText);
  });

  test("dates tomorrow's departures", async () => {
    await openDepartures();

    expect(screen.getByRole('heading', { name: /^Tomorrow · Sun 2 May/ })).toBeOnTheScreen();
  });

  test("names the timetable's source", async () => {
    await openDepartures();

    expect(screen.getByText(TIMETABLE_ATTRIBUTION.en)).toBeOnTheScreen();
  });

  test('an alert on two departures is one notice that opens its details', async () => {
    await openDepartures();

    await pressButton(alerts.feed.title.en);

    expect(screen.getByText(alerts.feed.description.en)).toBeOnTheScreen();
  });

  test('a stop id with a space and kanji loads', async () => {
    const fixture = createFixture();
    fixture.backend.state.stops[0].id = 'izu:下田 1';

    await renderApp(fixture, createLink('izu:下田 1'));

    expect(screen.getByRole('heading', { name: 'Izukyu-Shimoda' })).toBeOnTheScreen();
    expect(fixture.backend.state.departureStreams.size).toBe(1);
  });

  test('a stop without departures says so', async () => {
    const fixture = createFixture();
    fixture.backend.state.departures = [];

    await openDepartures(fixture);

    expect(screen.getByText('No departures')).toBeOnTheScreen();
  });
});

test.each([
  ['From here', /^From, Shimoda Station/],
  ['To here', /^To, Shimoda Station/],
])('"%s" opens Plan with the stop in that field', async (buttonName, expectedField) => {
  await openDepartures();

  await pressButton(buttonName);

  expect(await screen.findByRole('button', { name: expectedField })).toBeOnTheScreen();
});

describe('updates', () => {
  test('a pushed event changes the list at once', async () => {
    const { state } = (await openDepartures()).backend;
    state.departures[0].realtime = '2027-05-01T09:48:00+09:00';

    state.departureStreams.forEach((stream) => stream.pushDepartures());

    expect(await screen.findByText('+3 min')).toBeOnTheScreen();
  });

  test('a pushed event that names a new alert shows it at once', async () => {
    const { state } = (await openDepartures()).backend;
    state.alerts.push({ ...alerts.feed, id: 'izu:wind', title: { en: 'High winds', ja: '強風' } });
    state.departures[0].alertIds = ['izu:wind'];

    state.departureStreams.forEach((stream) => stream.pushDepartures());

    expect(await screen.findByText('High winds')).toBeOnTheScreen();
  });

  test('the list refreshes after 30 s without a stream', async () => {
    const { backend } = await openDepartures(createFixtureWithoutStream());
    backend.state.departures[0].realtime = '2027-05-01T09:48:00+09:00';

    await advanceTime(30_000);

    expect(screen.getByText('+3 min')).toBeOnTheScreen();
  });

  test.each([
    ['in the background', () => setAppState('background')],
    ['after leaving the screen', () => pressButton('Back')],
  ])('nothing is polled or streamed %s', async (_description, hideScreen) => {
    const { backend } = await openDepartures();

    await hideScreen();
    await advanceTime(65_000);

    expect(backend.listRequests(LIST_ROUTE)).toHaveLength(1);
    expect(backend.state.departureStreams.size).toBe(0);
  });

  test('a stream that the server closes reconnects', async () => {
    const { state } = (await openDepartures()).backend;

    state.departureStreams.forEach((stream) => stream.close());
    await advanceTime(3_000);

    expect(state.departureStreams.size).toBe(1);
  });

  test('a failing stream is retried after 2, 4 and 8 s', async () => {
    const { backend } = await openDepartures(createFixtureWithoutStream());

    await advanceTime(20_000);

    const times = backend.listRequests(STREAM_ROUTE).map(({ nowMs }) => nowMs);
    expect(times.map((timeMs) => Math.round((timeMs - times[0]) / 1000))).toEqual([0, 2, 6, 14]);
  });

  test('a failing stream does not mark the app offline', async () => {
    await openDepartures(createFixtureWithoutStream());

    await advanceTime(2_500);

    expect(screen.queryByText(/You're offline/)).not.toBeOnTheScreen();
  });
});

describe('a list that is not live', () => {
  test('shows scheduled times from the cache while offline', async () => {
    const fixture = await openDepartures();
    await setAirplaneMode(fixture, true);

    await restartApp(fixture, createLink());

    expect(screen.getByText(/Scheduled, not live/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Bus W40 to Dogashima, 9:50')).toBeOnTheScreen();
  });

  test('loses its live values once refreshes have failed for 90 s', async () => {
    const { backend } = await openDepartures(createFixtureWithoutStream());
    backend.overrideRoute(LIST_ROUTE, () => createErrorResponse(500, 'internal_error'));

    await advanceTime(100_000);

    expect(screen.getByText(/Scheduled, not live/)).toBeOnTheScreen();
    expect(screen.queryByText('+6 min')).not.toBeOnTheScreen();
  });
});
