import { createInitialSchedule, createShuttleFormSchema, listBookableDates } from './shuttleForm';
import { getTokyoInstant } from './tokyoTime';
import { shuttleService } from '../../dev/fakeBackend/shuttles';

const { hours } = shuttleService;
const nowMs = getTokyoInstant('2027-05-01', '11:00');
const validValues = {
  pickup: { lat: 34.679, lng: 138.944 },
  dropoff: { lat: 34.665, lng: 138.946 },
  passengers: 2,
  schedule: { isNow: true },
};

function findFirstMessage(overrides) {
  const result = createShuttleFormSchema(shuttleService, nowMs).safeParse({
    ...validValues,
    ...overrides,
  });
  return result.error?.issues[0].message;
}

test.each([
  [{}, undefined],
  [{ pickup: null }, 'shuttle.pickupRequired'],
  [{ pickup: { lat: 35.1, lng: 139.07 } }, 'errors.pickup_outside_zone'],
  [{ dropoff: { lat: 35.1, lng: 139.07 } }, 'errors.dropoff_outside_zone'],
  [{ dropoff: validValues.pickup }, 'shuttle.samePlace'],
])('the places %j give the message %s', (overrides, expected) => {
  expect(findFirstMessage(overrides)).toBe(expected);
});

test.each([
  ['2027-05-01', '10:59', 'shuttle.timeInPast'],
  ['2027-05-01', '17:10', undefined],
  ['2027-05-01', '17:11', 'errors.outside_service_hours'],
  ['2027-05-08', '11:00', undefined],
  ['2027-05-08', '11:01', 'shuttle.timeTooFarAhead'],
])('a pickup on %s at %s gives the message %s', (date, timeOfDay, expected) => {
  expect(findFirstMessage({ schedule: { isNow: false, date, timeOfDay } })).toBe(expected);
});

test.each([
  ['08:00', { isNow: false, date: '2027-05-01', timeOfDay: '10:00' }],
  ['11:05', { isNow: true, date: '2027-05-01', timeOfDay: '11:30' }],
  ['18:00', { isNow: false, date: '2027-05-02', timeOfDay: '10:00' }],
])('a form opened at %s starts with %j', (timeOfDay, expected) => {
  expect(createInitialSchedule(hours, getTokyoInstant('2027-05-01', timeOfDay))).toEqual(expected);
});

test('today is not offered after the service has ended', () => {
  expect(listBookableDates(hours, getTokyoInstant('2027-05-01', '18:00'))[0]).toBe('2027-05-02');
});
