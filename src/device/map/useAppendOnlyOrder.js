import { useState } from 'react';

/**
 * Orders keyed elements so that mounted ones never move and new ones come last.
 *
 * On Android, react-native-maps overwrites the feature at an insertion index instead of shifting
 * it (MapView.safeAddFeature), which leaves that feature on the map for ever. Fabric sorts children
 * by `zIndex`, so no feature may set that prop either.
 */
export function useAppendOnlyOrder(elements) {
  const elementByKey = new Map(elements.map((element) => [element.key, element]));
  const [mountedKeys, setMountedKeys] = useState([]);

  const keptKeys = mountedKeys.filter((key) => elementByKey.has(key));
  const keys = [...new Set([...keptKeys, ...elementByKey.keys()])];
  if (keptKeys.length < mountedKeys.length || keptKeys.length < keys.length) setMountedKeys(keys);

  return keys.map((key) => elementByKey.get(key));
}
