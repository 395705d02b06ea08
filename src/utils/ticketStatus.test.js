import { getTicketStatus } from './ticketStatus';

test.each([
  ['valid', '2027-04-20T12:00:00.000+09:00', 'valid'],
  ['valid', '2027-05-01T23:59:59.500+09:00', 'valid'],
  ['valid', '2027-05-02T00:00:00.000+09:00', 'expired'],
  ['used', '2027-05-02T00:00:00.000+09:00', 'used'],
  ['refunded', '2027-05-01T12:00:00.000+09:00', 'refunded'],
])('a %s ticket for 1 May is, at %s, %s', (status, timestamp, expected) => {
  expect(getTicketStatus({ status, visitDate: '2027-05-01' }, Date.parse(timestamp))).toBe(
    expected,
  );
});
