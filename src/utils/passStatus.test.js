import { getPassStatus } from './passStatus';

const pass = { validFrom: '2027-05-01', validUntil: '2027-05-02T14:59:59Z', status: 'upcoming' };

test.each([
  ['2027-04-30T23:59:59.999+09:00', 'upcoming'],
  ['2027-05-01T00:00:00.000+09:00', 'active'],
  ['2027-05-02T23:59:59.500+09:00', 'active'],
  ['2027-05-03T00:00:00.000+09:00', 'expired'],
])('at %s a pass from 1 May is %s', (timestamp, expected) => {
  expect(getPassStatus(pass, Date.parse(timestamp))).toBe(expected);
});

test.each(['refunded', 'expired'])(
  'no clock revives a pass that the server reported %s',
  (status) => {
    expect(getPassStatus({ ...pass, status }, Date.parse('2027-05-01T12:00:00+09:00'))).toBe(
      status,
    );
  },
);
