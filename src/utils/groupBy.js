/**
 * Groups items by key, in order of first appearance.
 *
 * @template Item, Key
 * @param {Item[]} items
 * @param {(item: Item) => Key} getKey
 * @returns {{ key: Key, items: Item[] }[]}
 */
export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) groups.set(key, { key, items: [] });
    groups.get(key).items.push(item);
  }
  return [...groups.values()];
}
