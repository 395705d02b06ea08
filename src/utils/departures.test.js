import { getDepartureDate, getDepartureStatus, listUpcomingDepartures } from './departures';

const createTimestamp = (time) => `2027-05-01T${time}+09:00`;
const NOW_MS = Date.parse(createTimestamp('09:41:20'));

function createDeparture(scheduled, realtime) {
  return { scheduled: createTimestamp(scheduled), realtime: realtime && createTimestamp(realtime) };
}

test.each([
  ['10:00:00', undefined, { state: 'scheduled' }],
  ['09:45:00', undefined, { state: 'scheduled' }],
  ['10:00:00', '10:00:59', { state: 'onTime' }],
  ['10:00:00', '09:59:30', { state: 'onTime' }],
  ['09:45:00', '09:45:00', { state: 'imminent', remainingMin: 4 }],
  ['10:00:00', '10:01:00', { state: 'delayed', differenceMin: 1 }],
  ['10:00:00', '09:58:30', { state: 'early', differenceMin: 2 }],
])('scheduled %s with live time %s is %j', (scheduled, realtime, expected) => {
  expect(getDepartureStatus(createDeparture(scheduled, realtime), NOW_MS)).toEqual(expected);
});

test('a departure is listed until its minute ends', () => {
  const departures = [createDeparture('09:40:59'), createDeparture('09:41:00')];

  expect(listUpcomingDepartures(departures, NOW_MS, { isLive: true })).toEqual([departures[1]]);
});

test('a late departure is listed after its scheduled time', () => {
  const departures = [createDeparture('09:38:00', '09:46:00')];

  expect(listUpcomingDepartures(departures, NOW_MS, { isLive: true })).toEqual(departures);
});

test('a list that is not live has scheduled times in scheduled order', () => {
  const departures = [createDeparture('09:55:00'), createDeparture('09:50:00', '09:58:00')];

  const actual = listUpcomingDepartures(departures, NOW_MS, { isLive: false });

  expect(actual).toEqual([createDeparture('09:50:00'), createDeparture('09:55:00')]);
});

test('a list that is not live keeps a known cancellation', () => {
  const departures = [{ ...createDeparture('10:00:00'), cancelled: true }];

  expect(listUpcomingDepartures(departures, NOW_MS, { isLive: false })).toEqual(departures);
});

test("a delay past midnight moves a departure to Japan's next date", () => {
  const departure = { scheduled: '2027-05-01T14:58:00Z', realtime: '2027-05-01T15:03:00Z' };

  expect(getDepartureDate(departure)).toBe('2027-05-02');
});
