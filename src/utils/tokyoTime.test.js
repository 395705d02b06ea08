import {
  addCalendarDays,
  countDaysBetween,
  formatClockTime,
  formatTime,
  getTokyoDate,
  getTokyoInstant,
  getTokyoTimeOfDay,
  getWeekday,
} from './tokyoTime';

test('the date changes at midnight in Japan', () => {
  expect(getTokyoDate('2027-04-30T14:59:59.999Z')).toBe('2027-04-30');
  expect(getTokyoDate('2027-04-30T15:00:00Z')).toBe('2027-05-01');
});

test("a Japan time in Los Angeles's daylight-saving gap is read correctly", () => {
  expect(getTokyoTimeOfDay('2027-03-13T17:30:00Z')).toBe('02:30');
});

test("a Japan time in Los Angeles's daylight-saving gap converts to its instant", () => {
  expect(getTokyoInstant('2027-03-14', '02:30')).toBe(Date.parse('2027-03-13T17:30:00Z'));
});

test('24:00 is the start of the next day', () => {
  expect(getTokyoInstant('2027-05-01', '24:00')).toBe(getTokyoInstant('2027-05-02'));
});

test.each([
  ['2027-03-13', '2027-03-15'],
  ['2027-11-06', '2027-11-08'],
  ['2028-02-28', '2028-03-01'],
])('%s and %s are two days apart', (startDate, endDate) => {
  expect(addCalendarDays(startDate, 2)).toBe(endDate);
  expect(countDaysBetween(startDate, endDate)).toBe(2);
});

test('1 May 2027 is a Saturday', () => {
  expect(getWeekday('2027-05-01')).toBe(6);
});

test('a timetable time has no leading zero', () => {
  expect(formatTime('2027-05-01T09:05:00+09:00')).toBe('9:05');
});

test("the server's nanosecond timestamps are accepted", () => {
  expect(formatClockTime('2027-05-01T00:41:27.123456789Z')).toBe('09:41:27');
});
