import { selectAlerts } from './alertSelection';
import { alerts } from '../../dev/fakeBackend/alerts';

const ALL_ALERTS = Object.values(alerts);

function createPeriod(start, end) {
  return { start: `2027-${start}:00+09:00`, end: `2027-${end}:00+09:00` };
}

test('without a period, only the named feed alerts are selected', () => {
  expect(selectAlerts(ALL_ALERTS, [alerts.feed.id, 'unknown'])).toEqual([alerts.feed]);
});

test('identical texts are selected once', () => {
  const copy = { ...alerts.feed, id: 'copy' };

  expect(selectAlerts([alerts.feed, copy], [alerts.feed.id, copy.id])).toEqual([alerts.feed]);
});

test.each([
  ['05-14T09:00', '05-14T23:59', 0],
  ['05-14T23:00', '05-15T00:00', 1],
  ['05-15T12:00', '05-15T12:00', 1],
  ['05-14T09:00', '05-17T09:00', 1],
  ['05-16T00:00', '05-16T09:00', 0],
])('the period from %s to %s selects %d notices of 15 May', (start, end, expectedCount) => {
  expect(selectAlerts(ALL_ALERTS, [], createPeriod(start, end))).toHaveLength(expectedCount);
});

test.each([
  ['no periods', []],
  ['no end', [{ start: '2027-04-01T00:00:00+09:00' }]],
  ['no start', [{ end: '2027-06-01T00:00:00+09:00' }]],
])('a notice with %s is unbounded', (_description, activePeriods) => {
  const notices = [{ ...alerts.operator, activePeriods }];

  expect(selectAlerts(notices, [], createPeriod('05-01T09:00', '05-01T10:00'))).toEqual(notices);
});
