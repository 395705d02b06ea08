import { groupInvoicesByMonth } from './invoiceMonths';

function createInvoice(issuedAt, itemKind, amountJpy) {
  return { issuedAt, lines: [{ itemKind, amountJpy }] };
}

test("a sale at 2027-04-30T15:30Z is in May's invoices", () => {
  const [month] = groupInvoicesByMonth([createInvoice('2027-04-30T15:30:00Z', 'pass', 3700)]);

  expect(month.firstDate).toBe('2027-05-01');
});

test('the newest month comes first', () => {
  const months = groupInvoicesByMonth([
    createInvoice('2026-12-20T00:00:00Z', 'pass', 3700),
    createInvoice('2027-01-02T00:00:00Z', 'pass', 3700),
  ]);

  expect(months.map(({ firstDate }) => firstDate)).toEqual(['2027-01-01', '2026-12-01']);
});

test("a month's totals are net of refunds", () => {
  const [month] = groupInvoicesByMonth([
    createInvoice('2027-05-01T00:00:00Z', 'pass', 8600),
    createInvoice('2027-05-02T00:00:00Z', 'ticket', 2400),
    createInvoice('2027-05-03T00:00:00Z', 'pass', -4300),
  ]);

  expect(month).toMatchObject({ totalJpy: 6700, passesJpy: 4300, ticketsJpy: 2400 });
});
