const numberFormat = new Intl.NumberFormat('en-US');

/** Formats integer yen as `¥3,700`, or `−¥3,700` for a refund, in both languages. */
export function formatYen(amountJpy) {
  return `${amountJpy < 0 ? '−' : ''}¥${numberFormat.format(Math.abs(amountJpy))}`;
}
