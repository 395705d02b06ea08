import { canCancelBooking, formatPickupWindow, getBookingStatus } from './shuttleBooking';
import { getTokyoInstant } from './tokyoTime';

const confirmedBooking = {
  status: 'confirmed',
  requestedTime: '2027-05-01T11:00:00+09:00',
  pickupWindowStart: '2027-05-01T11:05:00+09:00',
  pickupWindowEnd: '2027-05-01T11:15:00+09:00',
};

test.each([
  ['12:14', 'confirmed'],
  ['12:15', 'completed'],
])('at %s a booking whose window ended at 11:15 is %s', (timeOfDay, expected) => {
  expect(getBookingStatus(confirmedBooking, getTokyoInstant('2027-05-01', timeOfDay))).toBe(
    expected,
  );
});

test('a booking cannot be cancelled after pickup', () => {
  const booking = { ...confirmedBooking, pickedUpAt: '2027-05-01T11:06:00+09:00' };

  expect(canCancelBooking(booking, getTokyoInstant('2027-05-01', '11:07'))).toBe(false);
});

test('a booking without a window shows its requested time', () => {
  expect(formatPickupWindow({ requestedTime: confirmedBooking.requestedTime })).toBe('11:00');
});
