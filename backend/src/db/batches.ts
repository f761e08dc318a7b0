import { setImmediate } from 'node:timers/promises';

/** Small enough for SQLite's parameter limit at any of our row widths, and for a short turn of the loop. */
export const BATCH_SIZE = 250;

/** Successive slices, never an empty one. */
export function* slicesOf<T>(items: Iterable<T>, size = BATCH_SIZE): Generator<T[]> {
  let slice: T[] = [];
  for (const item of items) {
    if (slice.push(item) < size) continue;
    yield slice;
    slice = [];
  }
  if (slice.length > 0) yield slice;
}

/** Runs `work` on successive slices, and lets other requests in between them. */
export async function inBatches<T, R>(
  items: readonly T[],
  work: (batch: T[]) => Promise<R>,
  size = BATCH_SIZE,
): Promise<R[]> {
  const results: R[] = [];
  for (const batch of slicesOf(items, size)) {
    if (results.length > 0) await setImmediate();
    results.push(await work(batch));
  }
  return results;
}
