import { setImmediate } from 'node:timers/promises';
import { splitIntoBatches } from '../../common/collections.js';

const BATCH_SIZE = 1000;

/**
 * A long list on its way from a thread. The main thread would clone a list of objects in one step,
 * which delays every request. `itemType` is never set: it only carries the type.
 */
export type JsonBatches<Item> = { texts: string[]; itemType?: Item };

export function stringifyBatches<Item>(items: Item[]): JsonBatches<Item> {
  return { texts: splitIntoBatches(items, BATCH_SIZE).map(batch => JSON.stringify(batch)) };
}

/** Yields to the event loop between batches. */
export async function parseBatches<Item>({ texts }: JsonBatches<Item>): Promise<Item[]> {
  const items: Item[] = [];
  for (const text of texts) {
    items.push(...(JSON.parse(text) as Item[]));
    await setImmediate();
  }
  return items;
}
