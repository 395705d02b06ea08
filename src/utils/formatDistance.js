/** Formats metres as `280 m`, `1.4 km` or `27 km`, with a no-break space. */
export function formatDistance(distanceMeters) {
  const roundedMeters = Math.max(10, Math.round(distanceMeters / 10) * 10);
  if (roundedMeters < 1_000) return `${roundedMeters}\u00a0m`;
  const decimalCount = roundedMeters < 10_000 ? 1 : 0;
  return `${Number((distanceMeters / 1_000).toFixed(decimalCount))}\u00a0km`;
}
