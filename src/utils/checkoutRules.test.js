import {
  createCheckoutSchema,
  findOverlappingPass,
  getDefaultStartDate,
  getLateStartAdvice,
} from './checkoutRules';
import { createPassOffer, createTicketOffer } from './offer';
import { products } from '../../dev/fakeBackend/catalogue';
import { pois } from '../../dev/fakeBackend/pois';

const passOffer = createPassOffer(products.eastBus);
const ticketOffer = createTicketOffer(pois.ticket);
const parseTokyoTime = (localTime) => Date.parse(`${localTime}+09:00`);

test.each([
  [{ quantity: 5, startDate: '2027-05-31' }, []],
  [{ quantity: 0 }, ['quantity']],
  [{ quantity: 6 }, ['quantity']],
  [{ quantity: 1.5 }, ['quantity']],
  [{ startDate: '2027-04-30' }, ['startDate']],
  [{ startDate: '2027-06-01' }, ['startDate']],
])('on 1 May, the invalid fields of %j are %j', (values, expected) => {
  const schema = createCheckoutSchema(passOffer, () => parseTokyoTime('2027-05-01T09:00'));

  const { error } = schema.safeParse({ startDate: '2027-05-01', quantity: 1, ...values });

  expect(error?.issues.map(({ path }) => path[0]) ?? []).toEqual(expected);
});

test('the schema refuses a date on which the venue is closed', () => {
  const schema = createCheckoutSchema(ticketOffer, () => parseTokyoTime('2027-05-01T09:00'));

  const { error } = schema.safeParse({ startDate: '2027-05-04', quantity: 1 });

  expect(error.issues).toMatchObject([{ message: 'errors.venue_closed' }]);
});

test.each([
  ['2027-05-03T16:29', '2027-05-03'],
  ['2027-05-03T16:30', '2027-05-05'],
  ['2027-05-04T09:00', '2027-05-05'],
])('at %s, a venue that closes at 16:30 and on Tuesdays defaults to %s', (localTime, expected) => {
  expect(getDefaultStartDate(ticketOffer, parseTokyoTime(localTime))).toBe(expected);
});

test.each([
  ['pass', '15:59', null],
  ['pass', '16:00', { suggestedDate: '2027-05-04' }],
  ['ticket', '15:29', null],
  ['ticket', '15:30', { suggestedDate: '2027-05-05', closingTime: '16:30' }],
  ['ticket', '23:30', { suggestedDate: '2027-05-05', closingTime: '16:30' }],
])('a %s for today, at %s, gets the advice %j', (kind, timeOfDay, expected) => {
  const offer = kind === 'pass' ? passOffer : ticketOffer;

  const actual = getLateStartAdvice(offer, '2027-05-03', parseTokyoTime(`2027-05-03T${timeOfDay}`));

  expect(actual).toEqual(expected);
});

test.each([
  ['2027-05-08', {}, false],
  ['2027-05-09', {}, true],
  ['2027-05-11', {}, true],
  ['2027-05-12', {}, false],
  ['2027-05-10', { modes: ['train'] }, false],
  ['2027-05-10', { status: 'refunded' }, false],
])('a bus pass from %s overlaps one for 10–11 May with %j: %s', (startDate, fields, expected) => {
  const dates = { firstDate: '2027-05-10', lastDate: '2027-05-11' };
  const heldPass = { kind: 'pass', status: 'upcoming', modes: ['bus'], ...dates, ...fields };

  expect(findOverlappingPass([heldPass], passOffer, startDate) === heldPass).toBe(expected);
});
