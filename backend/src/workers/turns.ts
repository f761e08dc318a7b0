import pLimit, { type LimitFunction } from 'p-limit';

const small = pLimit(2);
const large = pLimit(1);
const huge = pLimit(1);

export const MOST_IN_FLIGHT = small.concurrency + large.concurrency + huge.concurrency;

/** Work queues only behind work of its own size: a usual roster, a large one, or a backfill of many months. */
function laneFor(rows: number): LimitFunction {
  if (rows <= 2_000) return small;
  return rows <= 30_000 ? large : huge;
}

const agencyQueues = new Map<string, { enter: LimitFunction; length: number }>();

/**
 * Runs heavy work on about `rows` rows when its turn comes. The lanes bound the memory in use. An agency has
 * one piece of work in them at a time, so agencies take turns however much one of them asks for.
 * Never call it inside a write or another turn: the work ahead may be waiting for either.
 */
export async function inTurn<Result>(
  agencyId: string,
  rows: number,
  work: () => Promise<Result>,
): Promise<Result> {
  const queue = agencyQueues.get(agencyId) ?? { enter: pLimit(1), length: 0 };
  agencyQueues.set(agencyId, queue);
  queue.length++;
  try {
    return await queue.enter(() => laneFor(rows)(work));
  } finally {
    if (--queue.length === 0) agencyQueues.delete(agencyId);
  }
}
