import { setImmediate } from 'node:timers/promises';

const BATCH_SIZE = 500;

/** Splits `items` into batches, and lets the event loop serve requests after each one. */
export async function* iterateBatches<Item>(items: Iterable<Item>): AsyncGenerator<Item[]> {
  let batch: Item[] = [];
  for (const item of items) {
    if (batch.push(item) < BATCH_SIZE) continue;
    yield batch;
    batch = [];
    await setImmediate();
  }
  if (batch.length > 0) yield batch;
}
