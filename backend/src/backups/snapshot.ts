import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createReadStream } from 'node:fs';
import { createRequire } from 'node:module';
import { pipeline } from 'node:stream/promises';
import { Worker } from 'node:worker_threads';
import Sqlite from 'better-sqlite3';

/** Copies a database that is in use, as it stood at one moment. */
export async function snapshot(file: string, copy: string): Promise<void> {
  const source = new Sqlite(file, { readonly: true, fileMustExist: true });
  try {
    // An open read transaction pins the moment; otherwise every write would start the copy again.
    source.exec('begin; select count(*) from sqlite_master');
    await source.backup(copy);
  } finally {
    source.close();
  }
}

const INTEGRITY_CHECK = `
  const { parentPort, workerData } = require('node:worker_threads');
  const database = require(workerData.driver)(workerData.file);
  const verdict = database.pragma('integrity_check', { simple: true });
  database.close();
  parentPort.postMessage(verdict);`;

/** The check reads the whole file in one blocking call, so it runs on a thread of its own. */
export async function checkIntegrity(file: string): Promise<void> {
  const driver = createRequire(import.meta.url).resolve('better-sqlite3');
  const thread = new Worker(INTEGRITY_CHECK, { eval: true, execArgv: [], workerData: { driver, file } });
  const [verdict] = await once(thread, 'message');
  if (verdict !== 'ok') throw new Error(`The database copy failed its integrity check: ${verdict}`);
}

export async function checksumOf(file: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(file), hash);
  return hash.digest('hex');
}
