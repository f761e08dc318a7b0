import { setImmediate } from 'node:timers/promises';
import pLimit, { type LimitFunction } from 'p-limit';
import { visibleCreators } from './creators';
import type { Scope } from './scope';

/** By the number of digits in an agency's count of creators, so that a small agency waits for no large one. */
const lanes: LimitFunction[] = [];
const underWay = new Map<string, Promise<unknown>>();

async function runInLane(scope: Scope, work: () => Promise<unknown>): Promise<unknown> {
  const { creators } = await visibleCreators(scope)
    .select((row) => row.fn.countAll<number>().as('creators'))
    .executeTakeFirstOrThrow();
  const lane = (lanes[String(creators).length] ??= pLimit(1));
  return lane(() => setImmediate().then(work));
}

/**
 * At midnight on the 1st, and after an upgrade, every agency has a write to do before it can be read. They go a
 * few at a time, which leaves the database free for other writes. An agency's requests share one turn.
 */
export function queueUpkeep(scope: Scope, work: () => Promise<unknown>): Promise<unknown> {
  const { id } = scope.agency;
  const turn = underWay.get(id) ?? runInLane(scope, work).finally(() => underWay.delete(id));
  underWay.set(id, turn);
  return turn;
}
