import { fireEvent, screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../../dev/fakeBackend/responses';
import { IZU_KOGEN_POSITION } from '../../../test/fakes/fakeDevice';
import { enterSearchText, selectPlace } from '../../../test/planActions';
import { createFixture, renderApp, restartApp } from '../../../test/renderApp';
import { advanceTime, pressButton } from '../../../test/userActions';
import { colors } from '../../styles/colors';

async function openPlaceSearch(fixture = createFixture()) {
  await renderApp(fixture);
  await pressButton(/^From,/);
  return fixture;
}

function listQueries({ backend }) {
  return backend.listRequests('GET /places').map(({ query }) => query.query);
}

describe('suggestions', () => {
  test('highlight the matched text', async () => {
    await openPlaceSearch();

    await enterSearchText('zenji');

    expect(screen.getByText('zenji')).toHaveStyle({ color: colors.accent });
  });

  test('leave Japanese composition alone when they arrive', async () => {
    await openPlaceSearch();

    await enterSearchText('しゅぜんじ');

    expect(screen.getByText('Shuzenji')).toBeOnTheScreen();
    expect(screen.getByRole('searchbox')).not.toHaveProp('value');
    expect(screen.getByRole('searchbox')).not.toHaveProp('maxLength');
  });

  test('are requested once for quick keystrokes', async () => {
    const fixture = await openPlaceSearch();
    await enterSearchText('s');

    for (const text of ['sh', 'shi', 'shim'])
      fireEvent.changeText(screen.getByRole('searchbox'), text);
    await advanceTime();

    expect(listQueries(fixture)).toEqual(['s', 'shim']);
  });

  test("are requested within the API's length limit", async () => {
    const fixture = await openPlaceSearch();

    await enterSearchText('𠮷'.repeat(150));

    expect(listQueries(fixture)).toEqual(['𠮷'.repeat(100)]);
  });

  test('say when nothing matches', async () => {
    await openPlaceSearch();

    await enterSearchText('kyoto');

    expect(screen.getByText('No places found')).toBeOnTheScreen();
  });

  test('load on a retry after a failure', async () => {
    const { backend } = await openPlaceSearch();
    backend.overrideRoute('GET /places', () => createErrorResponse(500, 'internal_error'));
    await enterSearchText('shuzen');
    backend.restoreRoute('GET /places');

    await pressButton('Try again');

    expect(screen.getByText('Shuzenji')).toBeOnTheScreen();
  });

  test("lead to a stop's departures", async () => {
    await openPlaceSearch();
    await enterSearchText('izukyu');

    await pressButton('Departures from Izukyu-Shimoda');

    expect(screen.getByRole('heading', { name: 'Izukyu-Shimoda' })).toBeOnTheScreen();
  });
});

describe('recent places', () => {
  test('are kept across a restart', async () => {
    const fixture = await openPlaceSearch();
    await selectPlace('Shuzenji');

    await restartApp(fixture);
    await pressButton(/^To,/);

    expect(screen.getByRole('button', { name: /^Shuzenji,/ })).toBeOnTheScreen();
  });

  test('can be cleared', async () => {
    await openPlaceSearch();
    await selectPlace('Shuzenji');
    await pressButton(/^To,/);

    await pressButton('Clear recent places');

    expect(screen.queryByText('Shuzenji')).not.toBeOnTheScreen();
  });
});

describe('"Use my location"', () => {
  test('fills the field', async () => {
    await openPlaceSearch();

    await pressButton('Use my location');

    expect(screen.getByRole('button', { name: 'From, My location' })).toBeOnTheScreen();
  });

  test('leads to Settings when the permission is denied', async () => {
    const { device } = await openPlaceSearch();
    device.location.requestPermission.mockResolvedValue(false);

    await pressButton('Use my location');
    await pressButton(/Location is off for Kinme/);

    expect(device.openSettings).toHaveBeenCalled();
  });

  test('asks for a typed place after 8 s without an answer', async () => {
    const { device } = await openPlaceSearch();
    device.location.getPosition.mockReturnValue(new Promise(() => {}));
    await pressButton('Use my location');

    await advanceTime(7_000);
    expect(screen.getByRole('button', { name: 'Use my location' })).toBeBusy();
    await advanceTime(1_000);

    expect(
      screen.getByText("We couldn't find your location. Search for a place instead."),
    ).toBeOnTheScreen();
  });

  test('says when the visitor is outside the region', async () => {
    const { device } = await openPlaceSearch();
    device.location.getPosition.mockResolvedValue({ lat: 35.681, lng: 139.767 });

    await pressButton('Use my location');

    expect(screen.getByText(/You're outside Izu/)).toBeOnTheScreen();
  });

  test('does not replace a place chosen while waiting', async () => {
    const { device } = await openPlaceSearch();
    device.location.getPosition.mockReturnValue(
      new Promise((resolve) => setTimeout(resolve, 5_000, IZU_KOGEN_POSITION)),
    );
    await pressButton('Use my location');

    await selectPlace('Shuzenji');
    await advanceTime(5_000);

    expect(screen.getByRole('button', { name: 'From, Shuzenji' })).toBeOnTheScreen();
  });
});
