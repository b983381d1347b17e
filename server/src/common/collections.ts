import { setImmediate } from 'node:timers/promises';

const ITEMS_PER_EVENT_LOOP_TURN = 100;

/** Node 20 has no `Map.groupBy`. Groups and their items keep the order of `items`. */
export function groupBy<Item, Key extends string>(
  items: Item[],
  getKey: (item: Item) => Key,
): Map<Key, [Item, ...Item[]]> {
  const groups = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

export function splitIntoBatches<Item>(items: Item[], batchSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / batchSize) }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}

/** Yields to the event loop between batches, so that a long list delays no other request. */
export async function mapInBatches<Item, Result>(
  items: Item[],
  mapItem: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const batch of splitIntoBatches(items, ITEMS_PER_EVENT_LOOP_TURN)) {
    results.push(...batch.map(mapItem));
    await setImmediate();
  }
  return results;
}
