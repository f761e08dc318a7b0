import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { sql, type RawBuilder } from 'kysely';
import { handleOnThread } from '../db/sqlite-handles';

async function runOn<Row>(file: string, statement: RawBuilder<Row>): Promise<Row[]> {
  const db = handleOnThread({ file, pragmas: [] });
  try {
    return (await statement.execute(db)).rows;
  } finally {
    await db.destroy();
  }
}

/** Copies a database that is in use, as it stood at one moment. Only rows are copied, never free space. */
export async function snapshot(file: string, copy: string): Promise<void> {
  await runOn(file, sql`vacuum into ${copy}`);
}

export async function checkIntegrity(file: string): Promise<void> {
  const [first] = await runOn(file, sql<{ integrity_check: string }>`pragma integrity_check`);
  const verdict = first?.integrity_check;
  if (verdict !== 'ok') throw new Error(`The database copy failed its integrity check: ${verdict}`);
}

export async function checksumOf(file: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(file), hash);
  return hash.digest('hex');
}
