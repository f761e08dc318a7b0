import { once } from 'node:events';
import { extname } from 'node:path';
import { fileURLToPath } from 'node:url';
import { Worker } from 'node:worker_threads';
import pLimit from 'p-limit';
import { refuse } from '../refusal';
import type { Answer } from './answer-files';
import { tooManyCells } from './table-limits';

const HEAP_MB = 384;
const LONGEST_READ_MS = 60_000;
const IDLE_MS = 60_000;

/** One file at a time in the whole process, which bounds the memory that uploads can take. */
const inTurn = pLimit(1);

/** Run from source, the thread needs tsx of its own: it does not inherit the parent's loader. */
function startThread(script: URL): Worker {
  const options = { execArgv: [], resourceLimits: { maxOldGenerationSizeMb: HEAP_MB } };
  if (extname(script.pathname) !== '.ts') return new Worker(script, options);
  const loader = `const { workerData: script } = require('node:worker_threads');
    const load = require('node:module').createRequire(script);
    load('tsx/cjs');
    load(script);`;
  return new Worker(loader, { ...options, eval: true, workerData: fileURLToPath(script) });
}

/**
 * A function that runs `<name>.worker`, the neighbour of the module at `moduleUrl`, off the main thread.
 * The thread starts on first use and ends when idle.
 */
export function fileWorker<Input, Output>(
  name: string,
  moduleUrl: string,
): (input: Input) => Promise<Output> {
  const script = new URL(`./${name}.worker${extname(new URL(moduleUrl).pathname)}`, moduleUrl);
  let thread: Worker | undefined;
  let idle: NodeJS.Timeout | undefined;
  const stop = (): void => {
    void thread?.terminate();
    thread = undefined;
  };

  const ask = async (input: Input): Promise<Answer<Output>> => {
    clearTimeout(idle);
    thread ??= startThread(script).on('error', stop);
    thread.postMessage(input);
    try {
      const [answer] = await once(thread, 'message', { signal: AbortSignal.timeout(LONGEST_READ_MS) });
      thread.unref();
      idle = setTimeout(stop, IDLE_MS).unref();
      return answer as Answer<Output>;
    } catch (error) {
      stop();
      const { code } = error as NodeJS.ErrnoException;
      if (code === 'ERR_WORKER_OUT_OF_MEMORY' || code === 'ABORT_ERR')
        return { problem: tooManyCells().problem };
      throw error;
    }
  };

  return async (input) => {
    const answer = await inTurn(ask, input);
    if ('output' in answer) return answer.output;
    return refuse(answer.problem.code, answer.problem.message, answer.problem.details);
  };
}
