import { setImmediate } from 'node:timers/promises';

/** Small enough for SQLite's parameter limit at any of our row widths, and for a short turn of the loop. */
const BATCH_SIZE = 250;

/** Runs `work` on successive slices, never an empty one, and lets other requests in between them. */
export async function inBatches<T, R>(
  items: readonly T[],
  work: (batch: T[]) => Promise<R>,
  size = BATCH_SIZE,
): Promise<R[]> {
  const results: R[] = [];
  for (let start = 0; start < items.length; start += size) {
    if (start > 0) await setImmediate();
    results.push(await work(items.slice(start, start + size)));
  }
  return results;
}
