import { screen } from '@testing-library/react-native';

import { alerts } from '../../../dev/fakeBackend/alerts';
import { products } from '../../../dev/fakeBackend/catalogue';
import { itineraries } from '../../../dev/fakeBackend/itineraries';
import { createItinerary, createTrainLeg } from '../../../dev/fakeBackend/itineraryFixtures';
import { saveCard } from '../../../dev/fakeBackend/paymentProfile';
import { getMapProps } from '../../../test/fakes/FakeMapView';
import {
  createFixtureWithItineraries,
  createFixtureWithPasses,
  listResultTimes,
  openRouteDetail,
} from '../../../test/planActions';
import { createFixture } from '../../../test/renderApp';
import { advanceTime, pressButton } from '../../../test/userActions';

const [trainLeg, , busLeg] = itineraries.trainAndBus.legs;

function openLegs(...legs) {
  return openRouteDetail(createFixtureWithItineraries(createItinerary(...legs)));
}

function openWithTrainStatus(status) {
  const fixture = createFixture();
  fixture.backend.state.legUpdateById[trainLeg.id] = status;
  return openRouteDetail(fixture);
}

describe('the timeline', () => {
  test("is drawn on the map from each leg's polyline", async () => {
    await openLegs(trainLeg);

    expect(getMapProps().polylines[0].positions).toEqual([
      { lat: 34.8773, lng: 139.1082 },
      { lat: 34.6795, lng: 138.9443 },
    ]);
  });

  test('names the platform and the bus stand', async () => {
    await openRouteDetail();

    expect(screen.getByText('Platform 1')).toBeOnTheScreen();
    expect(screen.getByText('Stand 7')).toBeOnTheScreen();
  });

  test("expands a leg's stops", async () => {
    await openRouteDetail();

    await pressButton('2 stops');

    expect(screen.getByText('Kawazu')).toBeOnTheScreen();
  });

  test("opens a stop's departures", async () => {
    await openRouteDetail();

    await pressButton('Shimoda Station, Stand 7, Show departures');

    expect(screen.getByRole('heading', { name: 'Shimoda Station' })).toBeOnTheScreen();
  });

  test.each([
    [{ staysOnBoard: true }, 'Stay on board'],
    [{ boardingNote: 'phone_agency' }, 'Phone the operator to book'],
    [{ alightingNote: 'tell_driver' }, "Tell the driver where you're getting off"],
    [{ coveringProductIds: [] }, 'No pass covers this ride'],
  ])('explains a leg with %o', async (fields, expected) => {
    await openLegs(trainLeg, { ...busLeg, ...fields });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('reads "about" for an interpolated time', async () => {
    await openLegs({ ...busLeg, approximate: true });

    expect(screen.getByLabelText('about 10:50')).toBeOnTheScreen();
  });

  test('shows an alert on two legs once', async () => {
    const alertIds = [alerts.feed.id];

    await openLegs({ ...trainLeg, alertIds }, { ...busLeg, alertIds });

    expect(screen.getAllByText(alerts.feed.title.en)).toHaveLength(1);
  });

  test('fills the shuttle form from a shuttle leg', async () => {
    await openLegs(...itineraries.trainAndShuttle.legs);

    await pressButton('Book shuttle');

    expect(screen.getByRole('button', { name: /^Pickup, Izukyu-Shimoda/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Drop-off, Shimoda Aquarium/ })).toBeOnTheScreen();
    expect(screen.getByDisplayValue('11:04')).toBeOnTheScreen();
  });
});

describe('live times', () => {
  test('refresh after 30 s', async () => {
    const { backend } = await openRouteDetail();
    backend.state.legUpdateById[trainLeg.id] = { realtimeDelaySec: 180 };

    await advanceTime(30_000);

    expect(screen.getByLabelText('10:00, scheduled 9:57')).toBeOnTheScreen();
  });

  test.each([
    [{ arrivalDelaySec: 300 }, 'Tight transfer'],
    [{ arrivalDelaySec: 600 }, "A delay means you'd miss a connection"],
    [{ state: 'cancelled' }, 'A ride on this route is cancelled'],
    [{ state: 'unknown' }, 'The timetable has changed, and this route may no longer run'],
  ])('warn of the status %o', async (status, expected) => {
    await openWithTrainStatus(status);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('give no duration once a connection is missed', async () => {
    await openWithTrainStatus({ arrivalDelaySec: 600 });

    expect(screen.queryByText('1 h')).not.toBeOnTheScreen();
  });

  test('lead from a cancellation to a new search', async () => {
    const { backend } = await openWithTrainStatus({ state: 'cancelled' });
    backend.state.itineraryList.items = [itineraries.trainAndShuttle];

    await pressButton(/Find another route/);

    expect(listResultTimes()).toEqual(['10:21 – 11:12']);
  });
});

describe('fares and passes', () => {
  test("shows each leg's fare and the total", async () => {
    await openRouteDetail();

    expect(screen.getByText('44 min · ¥1,310')).toBeOnTheScreen();
    expect(screen.getByText(/¥1,510 in single fares/)).toBeOnTheScreen();
  });

  test('says when single fares are cheaper than the covering pass', async () => {
    await openRouteDetail();

    expect(screen.getByText('Izu East Pass · ¥3,700')).toBeOnTheScreen();
    expect(
      screen.getByText('For this return trip alone, single fares are cheaper: ¥3,020'),
    ).toBeOnTheScreen();
  });

  test('compares nothing when a fare is unknown', async () => {
    await openLegs(trainLeg, { ...busLeg, fareJpy: undefined });

    expect(screen.queryByText(/single fares/)).not.toBeOnTheScreen();
  });

  test('offers a pass only on the legs that no held pass covers', async () => {
    await openRouteDetail(await createFixtureWithPasses({ product: products.eastTrain }));

    expect(screen.getByRole('button', { name: /^Buy pass, / })).toHaveAccessibleName(
      'Buy pass, S20',
    );
  });

  test("opens Checkout with a covering product on the trip's date", async () => {
    const fixture = await createFixtureWithPasses();
    saveCard(fixture.backend.state, fixture.user);
    const leg = createTrainLeg('2027-05-04T09:57', '2027-05-04T10:41', {
      coveringProductIds: [products.wide.id],
    });
    fixture.backend.state.itineraryList = { items: [createItinerary(leg)] };
    await openRouteDetail(fixture);

    await pressButton('Buy pass, Izukyu');

    expect(screen.getByText('Izu Wide Pass')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Tue 4 May' })).toBeChecked();
  });
});
