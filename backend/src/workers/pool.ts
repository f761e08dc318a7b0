import { Piscina } from 'piscina';
import { refuse } from '../refusal';
import { WORKER_EXEC_ARGV, workerFile } from '../threads';
import type { Answer } from './answering';
import { MOST_IN_FLIGHT } from './turns';

const WORKER_HEAP_MB = 384;

const pool = new Piscina({
  minThreads: 0,
  maxThreads: MOST_IN_FLIGHT,
  idleTimeout: 60_000,
  resourceLimits: { maxOldGenerationSizeMb: WORKER_HEAP_MB },
  execArgv: WORKER_EXEC_ARGV,
});

/**
 * A function that runs `<name>.worker`, the neighbour of the module at `moduleUrl`, on another thread.
 * Call it inside `inTurn`, which keeps a thread free for it.
 */
export function workerTask<Input, Output>(
  name: string,
  moduleUrl: string,
): (input: Input, signal?: AbortSignal) => Promise<Output> {
  const filename = workerFile(name, moduleUrl);
  return async (input, signal) => {
    const answer: Answer<Output> = await pool.run(input, { filename, signal });
    if ('output' in answer) return answer.output;
    return refuse(answer.problem.code, answer.problem.message, answer.problem.details);
  };
}
