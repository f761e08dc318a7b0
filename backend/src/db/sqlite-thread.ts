import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';

const RUN_PRAGMA = `
  const { parentPort, workerData } = require('node:worker_threads');
  const database = require(workerData.driver)(workerData.file, { fileMustExist: true });
  const answer = database.pragma(workerData.pragma, { simple: true });
  database.close();
  parentPort.postMessage(answer);`;

/** Runs a long, blocking pragma on a thread and connection of its own, and returns its first value. */
export async function pragmaOnThread(file: string, pragma: string): Promise<unknown> {
  const driver = createRequire(import.meta.url).resolve('better-sqlite3');
  const thread = new Worker(RUN_PRAGMA, { eval: true, execArgv: [], workerData: { driver, file, pragma } });
  const [answer] = await once(thread, 'message');
  return answer;
}
