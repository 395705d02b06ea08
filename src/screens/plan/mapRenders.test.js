import { screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { itineraries } from '../../../dev/fakeBackend/itineraries';
import { FakeMapView } from '../../../test/fakes/FakeMapView';
import { enterSearchText, openRouteDetail } from '../../../test/planActions';
import { createFixture, renderApp } from '../../../test/renderApp';
import { advanceTime, pressButton } from '../../../test/userActions';

/** `handleMapRender` is called for each render of any map. */
function createProfiledFixture() {
  const fixture = createFixture();
  const handleMapRender = jest.fn();
  fixture.device.location.hasPermission.mockResolvedValue(true);
  fixture.device.MapView = function ProfiledMapView(props) {
    return (
      <Profiler id="map" onRender={handleMapRender}>
        <FakeMapView {...props} />
      </Profiler>
    );
  };
  return { ...fixture, handleMapRender };
}

test('a swap renders the map', async () => {
  const { handleMapRender } = await renderApp(createProfiledFixture());
  handleMapRender.mockClear();

  await pressButton('Swap start and destination');

  expect(handleMapRender).toHaveBeenCalledTimes(1);
});

test('a keystroke does not render the map', async () => {
  const { handleMapRender } = await renderApp(createProfiledFixture());
  await pressButton(/^To,/);
  handleMapRender.mockClear();

  for (const text of ['s', 'sh', 'shi']) await enterSearchText(text);

  expect(handleMapRender).not.toHaveBeenCalled();
});

test('a clock tick does not render the map', async () => {
  const { handleMapRender } = await renderApp(createProfiledFixture());
  handleMapRender.mockClear();

  await advanceTime(120_000);

  expect(handleMapRender).not.toHaveBeenCalled();
});

test('a new delay on Route Detail does not render the map', async () => {
  const { backend, handleMapRender } = await openRouteDetail(createProfiledFixture());
  handleMapRender.mockClear();

  backend.state.legUpdateById[itineraries.trainAndBus.legs[0].id] = { realtimeDelaySec: 180 };
  await advanceTime(30_000);

  expect(screen.getByText('+3 min')).toBeOnTheScreen();
  expect(handleMapRender).not.toHaveBeenCalled();
});
