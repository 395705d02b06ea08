import { getViewport, MAX_ZOOM, MIN_ZOOM } from './mapCamera';
import { createClusterIndex } from './mapClusters';
import { groupMapItems } from './mapItems';
import { placeMarkers } from './markerPlacement';
import { convertStopToPlace } from './placeConversion';
import { mobilityStations } from '../../dev/fakeBackend/mobilityStations';
import { pois } from '../../dev/fakeBackend/pois';

const LARGE_PHONE_SIZE = { width: 440, height: 800 };
const CENTER = { lat: pois.ticket.lat, lng: pois.ticket.lng };

function createStop(id, position) {
  return { id, name: { en: id, ja: id }, modes: ['bus'], ...position };
}

/** Returns stops that are densest at CENTER, as a city's are. */
function generateStops(stopCount, seed) {
  let state = seed;
  const getRandom = () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
  const getOffset = () => (getRandom() - getRandom()) * 0.15;
  return Array.from({ length: stopCount }, (_, index) =>
    createStop(`stop ${index}`, { lat: CENTER.lat + getOffset(), lng: CENTER.lng + getOffset() }),
  );
}

function createGroups(layers) {
  return groupMapItems(layers).map((group) => ({
    ...group,
    clusterIndex: createClusterIndex(group),
  }));
}

function listMarkers(groups, { zoom, center = CENTER, selectedItem }) {
  const viewport = getViewport({ center, zoom }, LARGE_PHONE_SIZE);
  return placeMarkers(groups, { viewport, selectedItem, getCaption: ({ name }) => name.en });
}

const describeMarkers = (markers) => markers.map(({ item, variant }) => `${item.kind} ${variant}`);

test('5,365 stops give at most 150 markers at any zoom', () => {
  const stops = generateStops(5_365, 20_270_501);
  const groups = createGroups({ stops });

  const markerCounts = [];
  for (let zoom = MIN_ZOOM; zoom <= MAX_ZOOM; zoom += 0.5) {
    for (const center of stops.slice(0, 10)) {
      markerCounts.push(listMarkers(groups, { zoom, center }).length);
    }
  }

  expect(Math.min(...markerCounts)).toBeGreaterThan(0);
  expect(Math.max(...markerCounts)).toBeLessThanOrEqual(150);
});

test('stops at one position give at most 150 markers at the closest zoom', () => {
  const stops = Array.from({ length: 500 }, (_, index) => createStop(`stop ${index}`, CENTER));

  const markers = listMarkers(createGroups({ stops }), { zoom: MAX_ZOOM });

  expect(markers.length).toBeLessThanOrEqual(150);
});

test.each([
  [10, ['poi pin']],
  [12, ['poi pin', 'bus_stop miniPin']],
  [14, ['poi pin', 'bus_stop pin']],
])('at zoom %d, a point of interest and a bus stop give %j', (zoom, expected) => {
  const stop = createStop('stop', { ...CENTER, lat: CENTER.lat + 0.02 });

  const markers = listMarkers(createGroups({ pois: [pois.ticket], stops: [stop] }), { zoom });

  expect(describeMarkers(markers)).toEqual(expected);
});

test.each([
  [10, ['poi pin', 'bike miniPin']],
  [14, ['poi pin', 'bike miniPin']],
  [15, ['poi pin', 'bike pin']],
])('at zoom %d, a point of interest and a bike station 200 m away give %j', (zoom, expected) => {
  const station = { ...mobilityStations.bike, ...CENTER, lng: CENTER.lng + 0.0022 };
  const groups = createGroups({ pois: [pois.ticket], mobilityStations: [station] });

  expect(describeMarkers(listMarkers(groups, { zoom }))).toEqual(expected);
});

test('items of different kinds at one position all get a marker', () => {
  const groups = createGroups({
    stops: [{ ...createStop('station', CENTER), modes: ['train'] }],
    mobilityStations: Object.values(mobilityStations).map((station) => ({ ...station, ...CENTER })),
  });

  const markers = listMarkers(groups, { zoom: 14 });

  expect(describeMarkers(markers)).toEqual(['station pin', 'car miniPin', 'bike miniPin']);
});

test('the selected item keeps a captioned pin inside a cluster', () => {
  const stops = generateStops(100, 1);
  const selectedItem = convertStopToPlace(stops[50]);

  const markers = listMarkers(createGroups({ stops }), { zoom: MIN_ZOOM, selectedItem });

  expect(markers[0]).toMatchObject({ variant: 'pin', caption: 'stop 50', isSelected: true });
});
