import pLimit, { type LimitFunction } from 'p-limit';

/** Runs `work` in its lane's turn. A lane is usually an agency's id. */
export type FairQueue = <T>(lane: string, work: () => Promise<T>) => Promise<T>;

/**
 * Runs at most `atOnce` pieces of work at a time. Only the first `perLane` of a lane stand in the common line,
 * so however much one lane has waiting, another waits for no more than those.
 */
export function fairQueue(atOnce: number, perLane = 1): FairQueue {
  const commonLine = pLimit(atOnce);
  const lanes = new Map<string, { line: LimitFunction; waiting: number }>();
  return async (name, work) => {
    const lane = lanes.get(name) ?? { line: pLimit(perLane), waiting: 0 };
    lanes.set(name, lane);
    lane.waiting++;
    try {
      return await lane.line(() => commonLine(work));
    } finally {
      if (--lane.waiting === 0) lanes.delete(name);
    }
  };
}
