import { getOpeningStatus, isOpenOnDate } from './openingHours';
import { pois } from '../../dev/fakeBackend/pois';

const parseTokyoTime = (dateTime) => Date.parse(`${dateTime}:00+09:00`);

function createSaturdayPoi(...periods) {
  const weeklyHours = periods.map(([opens, closes]) => ({ weekday: 6, opens, closes }));
  return { weeklyHours, closedDates: [] };
}

test.each([
  ['a weekday with hours', pois.ticket, '2027-05-01', true],
  ['a weekday without hours', pois.ticket, '2027-05-04', false],
  ['a closed date', pois.ticket, '2027-05-06', false],
  ['no fixed hours', pois.info, '2027-05-04', true],
  [
    'a closed date without fixed hours',
    { ...pois.info, closedDates: ['2027-05-04'] },
    '2027-05-04',
    false,
  ],
])('isOpenOnDate handles %s', (_description, poi, date, expected) => {
  expect(isOpenOnDate(poi, date)).toBe(expected);
});

test.each([
  ['2027-05-01T09:29', { state: 'opensLater', date: '2027-05-01', opens: '09:30' }],
  ['2027-05-01T09:30', { state: 'open', closes: '16:30' }],
  ['2027-05-01T16:30', { state: 'opensLater', date: '2027-05-02', opens: '09:30' }],
  ['2027-05-03T17:00', { state: 'opensLater', date: '2027-05-05', opens: '09:30' }],
  ['2027-05-06T12:00', { state: 'opensLater', date: '2027-05-07', opens: '09:30' }],
])('the status at %s is %j', (dateTime, expected) => {
  expect(getOpeningStatus(pois.ticket, parseTokyoTime(dateTime))).toEqual(expected);
});

test('a lunch break gives the afternoon opening, whatever the order of the periods', () => {
  const poi = createSaturdayPoi(['18:00', '21:00'], ['13:00', '17:00'], ['09:00', '12:00']);

  expect(getOpeningStatus(poi, parseTokyoTime('2027-05-01T12:30')).opens).toBe('13:00');
});

test('00:00 to 24:00 is open all day', () => {
  const poi = createSaturdayPoi(['00:00', '24:00']);

  expect(getOpeningStatus(poi, parseTokyoTime('2027-05-01T23:59')).state).toBe('openAllDay');
});
