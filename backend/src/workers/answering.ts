import { FileRefusal, type FileProblem } from '@agency/core/text/table';

export type Answer<Output> = { output: Output } | { problem: FileProblem };

/** Wraps the default export of a `.worker` file. A thrown refusal would lose its code between threads. */
export function answering<Input, Output>(
  work: (input: Input) => Output | Promise<Output>,
): (input: Input) => Promise<Answer<Output>> {
  return async (input) => {
    try {
      return { output: await work(input) };
    } catch (error) {
      if (!(error instanceof FileRefusal)) throw error;
      return { problem: error.problem };
    }
  };
}
