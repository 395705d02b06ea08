/** Returns what kind of thing a map item is, such as "Bus stop" or "Waterfall". */
export function describeMapItem({ kind, poiCategory }, { t }) {
  return t(kind === 'poi' ? `poiCategories.${poiCategory}` : `map.kinds.${kind}`);
}
