import { useIsFocused } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { MARKER_TRACKING_MS } from './map/featureElements';
import { MapView } from './MapView';
import { REGION_BOUNDS } from '../config/region';
import { colors } from '../styles/colors';
import { googleMapStyle } from '../styles/mapStyle';
import { getBounds } from '../utils/geo';
import { MAX_FIT_ZOOM } from '../utils/mapCamera';

const mockCommands = { setCamera: jest.fn(), animateCamera: jest.fn() };

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));
jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = require('react');
  function NativeMapView({ ref, ...props }) {
    useImperativeHandle(ref, () => mockCommands);
    return createElement('NativeMapView', props);
  }
  return {
    __esModule: true,
    default: NativeMapView,
    Marker: 'Marker',
    Polygon: 'Polygon',
    Polyline: 'Polyline',
    PROVIDER_GOOGLE: 'google',
  };
});

const SHIMODA = { id: 'shimoda', lat: 34.68, lng: 138.94 };
const ITO = { id: 'ito', lat: 34.97, lng: 139.09 };
const ATAMI = { id: 'atami', lat: 35.1, lng: 139.08 };
const FRAME_MS = 17;
const MAP_SIZE = { width: 512, height: 800 };
/** What a map of MAP_SIZE reports at zoom 12. */
const REGION = { latitude: 34.7, longitude: 138.9, longitudeDelta: 720 / 2 ** 12 };

const getNativeMap = () => screen.UNSAFE_getByType('NativeMapView');
const listProps = (type) => screen.UNSAFE_queryAllByType(type).map(({ props }) => props);

function renderMap(props, { isReady = true } = {}) {
  render(<MapView bounds={REGION_BOUNDS} {...props} />);
  act(() => screen.getByTestId('mapFrame').props.onLayout({ nativeEvent: { layout: MAP_SIZE } }));
  if (isReady) act(() => getNativeMap().props.onMapReady());
}

function updateMap(props) {
  screen.rerender(<MapView bounds={REGION_BOUNDS} {...props} />);
  act(() => jest.advanceTimersByTime(FRAME_MS));
}

function dragMap() {
  fireEvent(getNativeMap(), 'regionChangeComplete', REGION, { isGesture: true });
}

beforeEach(() => {
  jest.clearAllMocks();
  useIsFocused.mockReturnValue(true);
});

test('uses the Google provider with the dark style', () => {
  renderMap();

  expect(getNativeMap().props).toMatchObject({
    provider: 'google',
    customMapStyle: googleMapStyle,
  });
});

test('a map that is not interactive has no gestures', () => {
  renderMap({ isInteractive: false });

  expect(getNativeMap().props).toMatchObject({ scrollEnabled: false, zoomEnabled: false });
});

test('sets the padding only once the map is ready', () => {
  renderMap({ padding: { bottom: 200 } }, { isReady: false });
  expect(getNativeMap().props.mapPadding).toBeUndefined();

  fireEvent(getNativeMap(), 'mapReady');

  expect(getNativeMap().props.mapPadding).toEqual({ top: 0, right: 0, bottom: 200, left: 0 });
});

describe('the camera', () => {
  test('starts at street level for a single point', () => {
    renderMap({ bounds: getBounds([ITO]) });

    expect(getNativeMap().props.initialCamera).toEqual({
      center: { latitude: expect.closeTo(ITO.lat), longitude: expect.closeTo(ITO.lng) },
      zoom: MAX_FIT_ZOOM,
      heading: 0,
      pitch: 0,
    });
  });

  test.each([
    ['equal bounds in a new object', { bounds: { ...REGION_BOUNDS } }, 0],
    ['other bounds', { bounds: getBounds([ITO, ATAMI]) }, 1],
    ['other padding', { padding: { bottom: 300 } }, 1],
  ])('given %s, moves as needed', (_description, props, expectedMoveCount) => {
    renderMap();

    updateMap(props);

    expect(mockCommands.animateCamera).toHaveBeenCalledTimes(expectedMoveCount);
  });

  test('stays where the visitor dragged it when the padding changes', () => {
    renderMap();
    dragMap();

    updateMap({ padding: { bottom: 300 } });

    expect(mockCommands.animateCamera).not.toHaveBeenCalled();
  });

  test('returns after a drag when an equal camera is requested again', () => {
    renderMap({ camera: { center: ITO, zoom: 14 } });
    dragMap();

    updateMap({ camera: { center: ITO, zoom: 14 } });

    expect(mockCommands.animateCamera).toHaveBeenCalledTimes(1);
  });

  test('applies bounds that changed before the map was ready', () => {
    renderMap({}, { isReady: false });
    updateMap({ bounds: getBounds([ITO]) });

    fireEvent(getNativeMap(), 'mapReady');

    expect(mockCommands.setCamera).toHaveBeenCalledWith(
      expect.objectContaining({ zoom: MAX_FIT_ZOOM }),
    );
  });

  test('reports its centre and zoom after a drag', () => {
    const onViewportChange = jest.fn();
    renderMap({ onViewportChange });

    dragMap();

    expect(onViewportChange).toHaveBeenLastCalledWith(
      expect.objectContaining({ center: { lat: 34.7, lng: 138.9 }, zoom: 12 }),
    );
  });
});

describe('markers', () => {
  test('stop tracking view changes once drawn', () => {
    renderMap({ markers: [ITO] });
    expect(listProps('Marker')[0].tracksViewChanges).toBe(true);

    act(() => jest.advanceTimersByTime(MARKER_TRACKING_MS));

    expect(listProps('Marker')[0].tracksViewChanges).toBe(false);
  });

  test('are drawn again only when their appearance changes', () => {
    renderMap({ markers: [ITO, ATAMI] });
    act(() => jest.advanceTimersByTime(MARKER_TRACKING_MS));

    updateMap({ markers: [{ ...ITO }, { ...ATAMI, isSelected: true }] });

    expect(listProps('Marker').map((props) => props.tracksViewChanges)).toEqual([false, true]);
  });

  test('are appended, never inserted or reordered', () => {
    renderMap({ markers: [ITO, ATAMI] });

    updateMap({ markers: [SHIMODA, ATAMI, ITO] });

    expect(listProps('Marker').map((props) => props.identifier)).toEqual([
      'ito',
      'atami',
      'shimoda',
    ]);
  });

  test('report a press without the map press that it bubbles into', () => {
    const handlers = { onMarkerPress: jest.fn(), onPress: jest.fn() };
    renderMap({ markers: [ITO], ...handlers });
    const event = { nativeEvent: { action: 'marker-press' } };

    listProps('Marker')[0].onPress(event);
    getNativeMap().props.onPress(event);

    expect(handlers.onMarkerPress).toHaveBeenCalledWith(ITO);
    expect(handlers.onPress).not.toHaveBeenCalled();
  });
});

test('reports the position of a press', () => {
  const onPress = jest.fn();
  renderMap({ onPress });

  getNativeMap().props.onPress({ nativeEvent: { coordinate: { latitude: 34.9, longitude: 139 } } });

  expect(onPress).toHaveBeenCalledWith({ lat: 34.9, lng: 139 });
});

test('draws a polyline through its positions in its colour', () => {
  renderMap({ polylines: [{ id: 'leg', positions: [ITO, ATAMI], color: colors.train }] });

  expect(listProps('Polyline')[0]).toMatchObject({
    coordinates: [
      { latitude: 34.97, longitude: 139.09 },
      { latitude: 35.1, longitude: 139.08 },
    ],
    strokeColor: colors.train,
  });
});

test('gives a polygon a closed, dashed outline', () => {
  renderMap({
    polygons: [{ id: 'zone', positions: [SHIMODA, ITO, ATAMI], color: colors.shuttle }],
  });

  const [{ coordinates }] = listProps('Polygon');
  expect(listProps('Polyline')[0]).toMatchObject({
    coordinates: [...coordinates, coordinates[0]],
    lineDashPattern: expect.any(Array),
  });
});

test('mounts a new native map on regaining focus on Android only', () => {
  renderMap();
  const firstNativeMap = getNativeMap();

  for (const isFocused of [false, true]) {
    useIsFocused.mockReturnValue(isFocused);
    updateMap();
  }

  expect(getNativeMap() !== firstNativeMap).toBe(Platform.OS === 'android');
});
