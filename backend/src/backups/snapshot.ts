import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import Sqlite from 'better-sqlite3';
import { pragmaOnThread } from '../db/sqlite-thread';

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

export async function checkIntegrity(file: string): Promise<void> {
  const verdict = await pragmaOnThread(file, 'integrity_check');
  if (verdict !== 'ok') throw new Error(`The database copy failed its integrity check: ${verdict}`);
}

export async function checksumOf(file: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(file), hash);
  return hash.digest('hex');
}
