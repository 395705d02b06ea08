/** Joins the parts that are present with a middle dot: `伊豆急下田 · Station`. */
export function joinParts(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the parts that are present into one label for a screen reader. */
export function joinLabelParts(...parts) {
  return parts.filter(Boolean).join(', ');
}
