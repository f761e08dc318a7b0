import pLimit, { type LimitFunction } from 'p-limit';
import { fairQueue } from '../fair-queue';

const small = pLimit(2);
const large = pLimit(1);
const huge = pLimit(1);
const oneForEachAgency = fairQueue(Infinity);

export const MOST_IN_FLIGHT = small.concurrency + large.concurrency + huge.concurrency;

/** Work waits only behind work of its own size: a usual roster, a large one, or a backfill of many months. */
function queueFor(rows: number): LimitFunction {
  if (rows <= 2_000) return small;
  return rows <= 30_000 ? large : huge;
}

/**
 * Runs heavy work on about `rows` rows when its turn comes. The three queues bound the memory in use. An
 * agency has one piece of work in them at a time, so agencies take turns however much one of them asks for.
 * Never call it inside a write or another turn: the work ahead may be waiting for either.
 */
export function inTurn<Result>(agencyId: string, rows: number, work: () => Promise<Result>): Promise<Result> {
  return oneForEachAgency(agencyId, () => queueFor(rows)(work));
}
