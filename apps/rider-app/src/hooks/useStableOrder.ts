import { useState } from 'react';

import { useAppStore } from '../runtime/runtime.hooks';

/**
 * While a screen reader is on, keeps `items` in the order in which they first appeared, so that a
 * refresh does not move a row from under the rider's finger.
 */
export function useStableOrder<Item>(items: readonly Item[], getKey: (item: Item) => string) {
  const isScreenReaderOn = useAppStore('device', (device) => device.isScreenReaderOn);
  const [previousKeys, setPreviousKeys] = useState<string[]>([]);

  const itemsByKey = new Map(items.map((item) => [getKey(item), item]));
  const retainedKeys = isScreenReaderOn ? previousKeys.filter((key) => itemsByKey.has(key)) : [];
  const keys = [...new Set([...retainedKeys, ...itemsByKey.keys()])];
  if (keys.join('\n') !== previousKeys.join('\n')) setPreviousKeys(keys);
  return keys.flatMap((key): Item[] => {
    const item = itemsByKey.get(key);
    return item === undefined ? [] : [item];
  });
}
