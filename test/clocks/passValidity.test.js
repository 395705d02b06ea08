import { screen } from '@testing-library/react-native';

import { DAY_MS } from '../../src/utils/tokyoTime';
import { renderApp, restartApp, setAirplaneMode, setAppState } from '../renderApp';
import { createHolderFixture, renderTicketDisplay } from '../ticketActions';
import { advanceTime } from '../userActions';

const setPhoneClock = (timestamp) => jest.setSystemTime(Date.parse(timestamp));

test.each([
  ['2027-03-13', '14 Mar, 23:59:59'],
  ['2027-11-06', '7 Nov, 23:59:59'],
])('a pass from %s, across a US clock change, ends on %s', async (startDate, expected) => {
  setPhoneClock(`${startDate}T12:00:00+09:00`);

  await renderTicketDisplay({ startDate });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('the band shows 02:30 in Japan although that time does not exist in Los Angeles', async () => {
  setPhoneClock('2027-03-13T17:30:00Z');

  await renderTicketDisplay();

  expect(screen.getByText('3/14')).toBeOnTheScreen();
  expect(screen.getByText('02:30:00')).toBeOnTheScreen();
});

test("the band shows the server's date when the phone's clock is three days ahead", async () => {
  const fixture = await createHolderFixture();
  jest.setSystemTime(Date.now() + 3 * DAY_MS);
  fixture.backend.clockOffsetMs = -3 * DAY_MS;

  await renderApp(fixture, { url: fixture.itemUrl });

  expect(screen.getByText('有効 Active')).toBeOnTheScreen();
  expect(screen.getByText('5/1')).toBeOnTheScreen();
});

test("an expired pass stays expired when the phone's clock goes back a day", async () => {
  setPhoneClock('2027-05-03T09:00:00+09:00');
  const fixture = await renderTicketDisplay({ startDate: '2027-05-01' });
  await setAirplaneMode(fixture, true);

  setPhoneClock('2027-05-02T09:00:00+09:00');
  await restartApp(fixture, { url: fixture.itemUrl });

  expect(screen.getByText('期限切れ Expired')).toBeOnTheScreen();
});

test("after a night asleep and offline, today's pass is active and the band reads 08:00", async () => {
  setPhoneClock('2027-05-01T22:00:00+09:00');
  const fixture = await renderTicketDisplay({ startDate: '2027-05-02' });
  await setAirplaneMode(fixture, true);
  await setAppState('background');

  setPhoneClock('2027-05-02T08:00:00+09:00');
  await setAppState('active');

  expect(screen.getByText('有効 Active')).toBeOnTheScreen();
  expect(screen.getByText('08:00:00')).toBeOnTheScreen();
});

test.each([
  ['2027-05-02', '利用開始前 Not valid yet', '有効 Active'],
  ['2027-04-30', '有効 Active', '期限切れ Expired'],
])('at midnight an open pass from %s turns from %s to %s', async (startDate, before, after) => {
  setPhoneClock('2027-05-01T23:59:58+09:00');
  await renderTicketDisplay({ startDate });
  expect(screen.getByText(before)).toBeOnTheScreen();

  await advanceTime(1_500);

  expect(screen.getByText(after)).toBeOnTheScreen();
});
