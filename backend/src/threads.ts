import { createRequire } from 'node:module';
import { extname } from 'node:path';
import { fileURLToPath } from 'node:url';
import { Worker, type WorkerOptions } from 'node:worker_threads';

const EXTENSION = extname(fileURLToPath(import.meta.url));
const FROM_SOURCE = EXTENSION === '.ts';

/** A thread does not inherit the loader that runs the server from source. */
export const WORKER_EXEC_ARGV = FROM_SOURCE
  ? ['--require', createRequire(import.meta.url).resolve('tsx/cjs')]
  : [];

/** The path of `<name>.worker`, the neighbour of the module at `moduleUrl`, in the source or in the bundle. */
export function workerFile(name: string, moduleUrl: string): string {
  return fileURLToPath(new URL(`./${name}.worker${EXTENSION}`, moduleUrl));
}

/** A thread of its own, for work that does not belong in the pool. */
export function startWorker(name: string, moduleUrl: string, options: WorkerOptions = {}): Worker {
  const file = workerFile(name, moduleUrl);
  const script = FROM_SOURCE ? `require(${JSON.stringify(file)})` : file;
  return new Worker(script, { ...options, eval: FROM_SOURCE, execArgv: WORKER_EXEC_ARGV });
}
