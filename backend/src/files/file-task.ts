import { refuse } from '../refusal';
import { workerTask } from '../workers/pool';

const LONGEST_READ_MS = 120_000;

/** A `workerTask` that reads a user's file, and refuses one that exhausts the thread. */
export function fileTask<Input, Output>(name: string, moduleUrl: string): (input: Input) => Promise<Output> {
  const read = workerTask<Input, Output>(name, moduleUrl);
  return async (input) => {
    const signal = AbortSignal.timeout(LONGEST_READ_MS);
    try {
      return await read(input, signal);
    } catch (error) {
      if (!signal.aborted && (error as NodeJS.ErrnoException).code !== 'ERR_WORKER_OUT_OF_MEMORY')
        throw error;
      const message = 'The file takes too much time or memory to read. Save its table as "CSV UTF-8".';
      return refuse('too_large', message, { what: 'effort' });
    }
  };
}
