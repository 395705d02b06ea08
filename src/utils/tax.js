const TAX_RATE_PERCENT = 10;

/** Returns the consumption tax that `totalJpy` includes, rounded down as on the invoice. */
export function getIncludedTaxJpy(totalJpy) {
  return Math.floor((totalJpy * TAX_RATE_PERCENT) / (100 + TAX_RATE_PERCENT));
}
