import { setImmediate } from 'node:timers/promises';

/** Small enough for SQLite's parameter limit at any of our row widths, and for a short turn of the loop. */
export const BATCH_SIZE = 250;

/** Successive slices, never an empty one. */
export function slicesOf<T>(iterable: Iterable<T>, size = BATCH_SIZE): T[][] {
  const items = [...iterable];
  const length = Math.ceil(items.length / size);
  return Array.from({ length }, (_, index) => items.slice(index * size, (index + 1) * size));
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

/** `items.map(compute)`, letting other requests in as it goes. */
export async function mapInBatches<T, R>(items: readonly T[], compute: (item: T) => R): Promise<R[]> {
  return (await inBatches(items, async (batch) => batch.map(compute))).flat();
}
