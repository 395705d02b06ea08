import { fireEvent, screen } from '@testing-library/react-native';

import { itineraries } from '../../../dev/fakeBackend/itineraries';
import { openRouteDetail } from '../../../test/planActions';
import { createFixture, renderApp, restartApp, setAirplaneMode } from '../../../test/renderApp';
import { advanceTime, pressButton, pressTab } from '../../../test/userActions';
import { formatTime, MINUTE_MS } from '../../utils/tokyoTime';

const [trainLeg] = itineraries.trainAndBus.legs;
const SAVED_TRIP_ROW = /^Shimoda Aquarium, .*9:57 – 10:57/;

async function saveTrip(trainStatus) {
  const fixture = createFixture();
  fixture.backend.state.legUpdateById[trainLeg.id] = trainStatus;
  await openRouteDetail(fixture);
  await pressButton('Save trip');
  return fixture;
}

function createFixtureWithDelay(realtimeDelaySec) {
  const fixture = createFixture();
  fixture.backend.state.legUpdateById[trainLeg.id] = { realtimeDelaySec };
  return fixture;
}

async function restartOffline(fixture) {
  fixture.backend.isReachable = false;
  await restartApp(fixture);
}

async function setSwitch(name, value) {
  fireEvent(screen.getByRole('switch', { name }), 'valueChange', value);
  await advanceTime();
}

async function enableReminder(name, fixture = createFixture()) {
  await openRouteDetail(fixture);
  await setSwitch(name, true);
  return fixture;
}

function listNotificationTimes({ device }) {
  return device.notifications.scheduled.map(({ fireAtMs }) => formatTime(fireAtMs));
}

describe('a saved trip', () => {
  test('opens offline with its scheduled times', async () => {
    await restartOffline(await saveTrip({ realtimeDelaySec: 180 }));

    await pressButton(SAVED_TRIP_ROW);

    expect(screen.getByRole('heading', { name: '9:57 – 10:57' })).toBeOnTheScreen();
    expect(screen.getByText(/Scheduled, not live/)).toBeOnTheScreen();
  });

  test('shows its delay on Plan', async () => {
    const fixture = await saveTrip();
    fixture.backend.state.legUpdateById[trainLeg.id] = { realtimeDelaySec: 180 };

    await restartApp(fixture);

    expect(screen.getByText('Today · 10:00 – 10:57 · +3 min')).toBeOnTheScreen();
  });

  test('keeps a known cancellation offline', async () => {
    const fixture = await saveTrip({ state: 'cancelled' });
    await advanceTime(30_000);

    await restartOffline(fixture);

    expect(screen.getByText('Today · 9:57 – 10:57 · Cancelled')).toBeOnTheScreen();
  });

  test('leaves Plan once removed', async () => {
    await restartApp(await saveTrip());
    await pressButton(SAVED_TRIP_ROW);

    await pressButton('Remove saved trip');
    await pressButton('Back');

    expect(screen.queryByText('Saved trips')).not.toBeOnTheScreen();
  });

  test('leaves Plan after its date', async () => {
    const fixture = await saveTrip();

    jest.setSystemTime(Date.parse('2027-05-02T00:00:00+09:00'));
    await restartApp(fixture);

    expect(screen.queryByText('Saved trips')).not.toBeOnTheScreen();
  });

  test('is reported missing by an outdated link', async () => {
    await renderApp(createFixture(), { url: 'kinme://trips/removed' });

    expect(screen.getByText('Trip not found')).toBeOnTheScreen();
  });
});

describe('a reminder', () => {
  test.each([
    ['Time to leave', '9:47'],
    ['Last way back', '16:42'],
  ])('for "%s" is scheduled at %s', async (name, expected) => {
    const fixture = await enableReminder(name);

    expect(listNotificationTimes(fixture)).toEqual([expected]);
  });

  test("is scheduled by the phone's clock when that is 5 minutes fast", async () => {
    const fixture = createFixture();
    fixture.backend.clockOffsetMs = -5 * MINUTE_MS;

    await enableReminder('Time to leave', fixture);

    expect(listNotificationTimes(fixture)).toEqual(['9:52']);
  });

  test('opens its trip when tapped', async () => {
    const fixture = await enableReminder('Time to leave');
    const { notifications, openUrl } = fixture.device;

    notifications.emitPress(notifications.scheduled[0]);
    await restartApp(fixture, { url: openUrl.mock.lastCall[0] });

    expect(screen.getByRole('heading', { name: '9:57 – 10:57' })).toBeOnTheScreen();
  });

  test('is removed by its switch', async () => {
    const fixture = await enableReminder('Time to leave');

    await setSwitch('Time to leave', false);

    expect(listNotificationTimes(fixture)).toEqual([]);
  });

  test('is removed with its trip', async () => {
    const fixture = await enableReminder('Time to leave');

    await pressButton('Remove saved trip');

    expect(listNotificationTimes(fixture)).toEqual([]);
  });

  test.each([
    [{ realtimeDelaySec: 180 }, ['9:50']],
    [{ state: 'cancelled' }, []],
  ])('follows the status %o while another tab is open', async (status, expected) => {
    const fixture = await enableReminder('Time to leave');
    await restartApp(fixture);
    await pressTab('Account');

    fixture.backend.state.legUpdateById[trainLeg.id] = status;
    await advanceTime(31_000);

    expect(listNotificationTimes(fixture)).toEqual(expected);
  });

  test('returns to the scheduled time offline', async () => {
    const fixture = await enableReminder('Time to leave', createFixtureWithDelay(600));
    await restartApp(fixture);

    await setAirplaneMode(fixture, true);

    expect(listNotificationTimes(fixture)).toEqual(['9:47']);
  });

  test('fires at once when the end of a delay puts its time in the past', async () => {
    jest.setSystemTime(Date.parse('2027-05-01T09:50:00+09:00'));
    const fixture = await enableReminder('Time to leave', createFixtureWithDelay(600));

    fixture.backend.state.legUpdateById[trainLeg.id] = { realtimeDelaySec: 0 };
    await advanceTime(27_000);
    await advanceTime(3_000);

    expect(listNotificationTimes(fixture)).toEqual(['9:50']);
  });

  test('stays off, and says why, when the permission is denied', async () => {
    const fixture = createFixture();
    fixture.device.notifications.requestPermission.mockResolvedValue(false);

    await enableReminder('Time to leave', fixture);

    expect(listNotificationTimes(fixture)).toEqual([]);
    expect(screen.getByText('Notifications are off for Kinme')).toBeOnTheScreen();
  });

  test('cannot be turned on after its time', async () => {
    jest.setSystemTime(Date.parse('2027-05-01T09:50:00+09:00'));

    await openRouteDetail();

    expect(screen.getByText('Too late for a reminder')).toBeOnTheScreen();
  });

  test('that the phone cannot schedule is reported', async () => {
    const { device } = await openRouteDetail();
    device.notifications.replaceScheduled.mockRejectedValue(new Error('scheduling failed'));

    await setSwitch('Time to leave', true);

    expect(screen.getByText("This phone couldn't schedule your reminders.")).toBeOnTheScreen();
  });
});
