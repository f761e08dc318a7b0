import pLimit, { type LimitFunction } from 'p-limit';

/** Runs `work` in its lane's turn. A lane is usually an agency's id. */
export type FairQueue = <T>(lane: string, work: () => Promise<T>) => Promise<T>;

/**
 * Runs at most `atOnce` pieces of work at a time, and one per lane. Only a lane's first piece stands in the
 * common line, so however much one lane has waiting, another waits for one piece of it at most.
 */
export function fairQueue(atOnce: number): FairQueue {
  const commonLine = pLimit(atOnce);
  const lanes = new Map<string, { line: LimitFunction; waiting: number }>();
  return async (name, work) => {
    const lane = lanes.get(name) ?? { line: pLimit(1), waiting: 0 };
    lanes.set(name, lane);
    lane.waiting++;
    try {
      return await lane.line(() => commonLine(work));
    } finally {
      if (--lane.waiting === 0) lanes.delete(name);
    }
  };
}
