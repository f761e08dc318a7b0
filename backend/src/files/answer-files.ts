import { parentPort } from 'node:worker_threads';
import { FileRefusal, type FileProblem } from '@agency/core/text/table';

export type Answer<Output> = { output: Output } | { problem: FileProblem };

/** The thread's side of `fileWorker`. Any error but a refusal ends the thread and reaches the caller. */
export function answerFiles<Input, Output>(read: (input: Input) => Promise<Output>): void {
  const answer = (message: Answer<Output>): void => parentPort?.postMessage(message);
  parentPort?.on('message', async (input: Input) => {
    try {
      answer({ output: await read(input) });
    } catch (error) {
      if (!(error instanceof FileRefusal)) throw error;
      answer({ problem: error.problem });
    }
  });
}
