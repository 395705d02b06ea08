import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { pois } from '../../../dev/fakeBackend/pois';
import { createErrorResponse } from '../../../dev/fakeBackend/responses';
import { stops } from '../../../dev/fakeBackend/stops';
import { IZU_KOGEN_POSITION } from '../../../test/fakes/fakeDevice';
import { getMapProps, moveMap } from '../../../test/fakes/FakeMapView';
import { openMap } from '../../../test/mapActions';
import { createFixture, restartApp, setAirplaneMode } from '../../../test/renderApp';
import { advanceTime, pressButton, pressControl, pressTab } from '../../../test/userActions';
import { projectPosition, unprojectPoint } from '../../utils/mapCamera';

const AQUARIUM_PIN = 'Shimoda Aquarium, Aquarium';
const BIKE_PIN = 'Shuzenji West Exit, Bike rental';
const BUS_STOP_PIN = 'Shimoda Station, Bus stop';

const queryButton = (name) => screen.queryByRole('button', { name });

/** Presses the map `offsetX` points east of the centre of a pin. */
async function pressBesidePin(pinLabel, offsetX) {
  const zoom = 11;
  const findPin = () => getMapProps().markers.find(({ label }) => label === pinLabel);
  await moveMap(findPin(), zoom);
  const { x, y } = projectPosition(findPin(), zoom);
  act(() => getMapProps().onPress(unprojectPoint({ x: x + offsetX, y }, zoom)));
  await advanceTime();
}

describe('layers', () => {
  test.each([
    ['Sights', AQUARIUM_PIN],
    ['Bikes', BIKE_PIN],
    ['Cars', 'Atami Branch, Car rental'],
  ])('the %s toggle hides its pins', async (layer, pin) => {
    await openMap();
    expect(queryButton(pin)).toBeOnTheScreen();

    await pressControl('checkbox', layer);

    expect(queryButton(pin)).not.toBeOnTheScreen();
  });

  test('a toggle is remembered after a restart', async () => {
    const fixture = await openMap();
    await pressControl('checkbox', 'Stops');

    await restartApp(fixture);
    await pressTab('Map');
    await moveMap(stops.shimodaBusTerminal);

    expect(screen.getByRole('checkbox', { name: 'Stops' })).not.toBeChecked();
    expect(queryButton(BUS_STOP_PIN)).not.toBeOnTheScreen();
  });

  test('cached layers show offline, with their age', async () => {
    const fixture = await openMap();
    await setAirplaneMode(fixture, true);

    await restartApp(fixture);
    await pressTab('Map');

    expect(queryButton(BIKE_PIN)).toBeOnTheScreen();
    expect(screen.getByText(/Saved at 9:41/)).toBeOnTheScreen();
  });

  test('a layer that failed loads on a retry', async () => {
    const fixture = createFixture();
    fixture.backend.overrideRoute('GET /mobility-stations', () =>
      createErrorResponse(500, 'internal_error'),
    );
    await openMap(fixture);
    fixture.backend.restoreRoute('GET /mobility-stations');

    await pressButton(/Some places didn't load/);

    expect(queryButton(BIKE_PIN)).toBeOnTheScreen();
  });
});

describe('pins', () => {
  test('a cluster zooms in until its pins separate', async () => {
    const fixture = createFixture();
    Object.assign(fixture.backend.state.pois[0], { lat: 34.67, lng: 138.95 });
    await openMap(fixture);

    await pressButton('2 sights around Shimoda Aquarium');

    expect(queryButton(AQUARIUM_PIN)).toBeOnTheScreen();
    expect(queryButton('Jogasaki Coast, Coast')).toBeOnTheScreen();
  });

  test("a point of interest's sheet shows its hours and price", async () => {
    await openMap();

    await pressButton(AQUARIUM_PIN);

    expect(screen.getByText('Open until 16:30')).toBeOnTheScreen();
    expect(screen.getByText('¥2,400')).toBeOnTheScreen();
  });

  test('"Details" opens POI Detail', async () => {
    await openMap();
    await pressButton(AQUARIUM_PIN);

    await pressButton('Details');

    expect(screen.getByText(pois.ticket.description.en)).toBeOnTheScreen();
  });

  test("a stop's sheet shows its next three departures", async () => {
    await openMap();
    await moveMap(stops.shimodaBusTerminal);

    await pressButton(BUS_STOP_PIN);

    expect(screen.getAllByLabelText(/^Bus \w+ to/)).toHaveLength(3);
  });

  test('a suggestion card selects its pin', async () => {
    await openMap();

    await pressButton(/^Jogasaki Coast, Coast, Ito/);

    expect(queryButton('Jogasaki Coast, Coast')).toBeSelected();
  });

  test('a tap within 22 points of a mini pin selects it', async () => {
    await openMap();

    await pressBesidePin(BIKE_PIN, 21);

    expect(queryButton(BIKE_PIN)).toBeSelected();
  });

  test("a tap on the visitor's position selects the pin under it", async () => {
    const { device } = await openMap();
    const { lat, lng } = stops.shimodaBusTerminal;
    device.location.getPosition.mockResolvedValue({ lat, lng });
    await pressButton('Go to my location');
    await moveMap(stops.shimodaBusTerminal);

    await pressButton('Your location');

    expect(queryButton(BUS_STOP_PIN)).toBeSelected();
  });

  test('a tap on the map closes the sheet', async () => {
    await openMap();
    await pressButton(BIKE_PIN);

    await pressBesidePin(BIKE_PIN, 23);

    expect(queryButton('Open operator site')).not.toBeOnTheScreen();
  });

  if (Platform.OS === 'android') {
    test('the back button closes the sheet and stays on the map', async () => {
      await openMap();
      await pressButton(BIKE_PIN);

      act(() => DeviceEventEmitter.emit('hardwareBackPress'));

      expect(screen.getByRole('button', { name: BIKE_PIN })).not.toBeSelected();
    });
  }
});

describe('the locate button', () => {
  test('centres the map on the visitor', async () => {
    await openMap();

    await pressButton('Go to my location');

    expect(getMapProps().camera.center).toEqual(IZU_KOGEN_POSITION);
    expect(screen.getByLabelText('Your location')).toBeOnTheScreen();
  });

  test('returns to the whole region when the permission is denied', async () => {
    const { device } = await openMap();
    device.location.requestPermission.mockResolvedValue(false);
    await moveMap(stops.aquarium);

    await pressButton('Go to my location');

    expect(queryButton(BIKE_PIN)).toBeOnTheScreen();
    expect(queryButton(/Location is off/)).toBeOnTheScreen();
  });
});

describe('the list', () => {
  test("orders places by distance from the map's centre", async () => {
    await openMap();
    await moveMap(pois.discount);

    await pressButton('Show as a list');

    const names = screen.getAllByText(/^(Dogashima Cave Cruise|Shimoda Aquarium|Jogasaki Coast)$/);
    expect(names[0]).toHaveTextContent('Dogashima Cave Cruise');
    expect(names[2]).toHaveTextContent('Jogasaki Coast');
  });

  test("opens a stop's departures", async () => {
    await openMap();
    await pressControl('checkbox', 'Sights');
    await pressButton('Show as a list');

    await pressButton(/^Shimoda Station/);

    expect(screen.getByText(/Updated just now/)).toBeOnTheScreen();
  });

  test("opens a bike station's sheet", async () => {
    await openMap();
    await pressButton('Show as a list');

    await pressButton('Shuzenji West Exit, Izu Cycle');

    expect(queryButton('Open operator site')).toBeOnTheScreen();
  });
});
