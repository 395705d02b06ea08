import { screen } from '@testing-library/react-native';

import { DISCOUNT_CODE, pois } from '../../../dev/fakeBackend/pois';
import { createErrorResponse } from '../../../dev/fakeBackend/responses';
import { signOut } from '../../../test/accountActions';
import { openMap, openPoiDetail } from '../../../test/mapActions';
import {
  createFixture,
  createSignedInFixture,
  restartApp,
  setAirplaneMode,
} from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';

function restartOnPoi(fixture, poi) {
  return restartApp(fixture, { url: `kinme://pois/${poi.id}` });
}

test('the hours expand to the week, with closed weekdays and closed dates', async () => {
  await openPoiDetail(pois.ticket);

  await pressButton(/^Open until 16:30/);

  expect(screen.getAllByText('9:30 – 16:30')).toHaveLength(5);
  expect(screen.getAllByText('Closed')).toHaveLength(2);
});

test('the nearest stop shows its next and last departure', async () => {
  await openPoiDetail(pois.ticket);

  expect(await screen.findByText('Next 9:45 · last 17:30')).toBeOnTheScreen();
});

test("the nearest stop's next departure is not a cancelled one", async () => {
  const fixture = createFixture();
  fixture.backend.state.departures[0].cancelled = true;

  await openPoiDetail(pois.ticket, fixture);

  expect(await screen.findByText(/^Next 9:56/)).toBeOnTheScreen();
});

test('"Route here" opens Plan with the place as its destination', async () => {
  await openPoiDetail(pois.info);

  await pressButton('Route here');

  expect(await screen.findByRole('button', { name: /^To, Jogasaki Coast/ })).toBeOnTheScreen();
});

test('"Buy ticket" starts a checkout of the place, after sign-in for a guest', async () => {
  await openPoiDetail(pois.ticket);

  await pressButton('Buy ticket');

  expect(screen.getByText('After signing in')).toBeOnTheScreen();
  expect(screen.getByText(/Shimoda Aquarium/)).toBeOnTheScreen();
});

test('a star is remembered after a restart', async () => {
  const fixture = await openPoiDetail(pois.info);
  await pressButton('Add to favourites');

  await restartOnPoi(fixture, pois.info);

  expect(screen.getByRole('button', { name: 'Remove from favourites' })).toBeOnTheScreen();
});

test('a place opens offline from the cached layer, with buying disabled', async () => {
  const fixture = await openMap();
  await setAirplaneMode(fixture, true);

  await restartOnPoi(fixture, pois.ticket);

  expect(screen.getByRole('button', { name: 'Buy ticket' })).toBeDisabled();
});

test('a cached place that the operator has removed says so', async () => {
  const fixture = await openMap();
  fixture.backend.state.pois = [];
  jest.setSystemTime(Date.parse('2027-05-01T12:00:00+09:00'));

  await restartOnPoi(fixture, pois.ticket);

  expect(screen.getByText('No longer listed')).toBeOnTheScreen();
});

describe('a discount code', () => {
  test('is not requested for a guest', async () => {
    const { backend } = await openPoiDetail(pois.discount);

    await pressButton('Show discount');

    expect(backend.listRequests('GET /pois/{id}/discount')).toEqual([]);
  });

  test('shows offline once its place has been viewed', async () => {
    const fixture = await openPoiDetail(pois.discount, await createSignedInFixture());
    await setAirplaneMode(fixture, true);
    await restartOnPoi(fixture, pois.discount);

    await pressButton('Show discount');

    expect(screen.getByText(DISCOUNT_CODE)).toBeOnTheScreen();
  });

  test("leaves the phone's storage on sign-out", async () => {
    const { device } = await openPoiDetail(pois.discount, await createSignedInFixture());
    const readStorage = async () =>
      String(await device.storage.multiGet(await device.storage.getAllKeys()));
    await pressButton('Back');
    expect(await readStorage()).toContain(DISCOUNT_CODE);

    await signOut();

    expect(await readStorage()).not.toContain(DISCOUNT_CODE);
  });

  test('is not offered from the cache after its last day', async () => {
    jest.setSystemTime(Date.parse('2027-05-31T23:00:00+09:00'));
    const fixture = await openPoiDetail(pois.discount, await createSignedInFixture());
    await setAirplaneMode(fixture, true);
    jest.setSystemTime(Date.parse('2027-06-01T00:00:01+09:00'));

    await restartOnPoi(fixture, pois.discount);

    expect(screen.getByText('This offer has ended')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Show discount' })).not.toBeOnTheScreen();
  });

  test('that the server has withdrawn reads as ended', async () => {
    const fixture = await createSignedInFixture();
    fixture.backend.overrideRoute('GET /pois/{id}/discount', () =>
      createErrorResponse(404, 'not_found'),
    );
    await openPoiDetail(pois.discount, fixture);

    await pressButton('Show discount');

    expect(screen.getByText('This offer has ended')).toBeOnTheScreen();
  });
});
