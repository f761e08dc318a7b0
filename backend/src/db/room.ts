import { randomBytes } from 'node:crypto';
import { statfs } from 'node:fs/promises';
import { MEGABYTE } from '@agency/core/contract/limits';
import type { Connections, Database } from './database';
import { isDiskFull } from './disk-full';

const LEAST_ROOM_BYTES = MEGABYTE / 4;
const TRIAL_KEY = 'trialWrite';

async function tryWriting({ transact }: Connections): Promise<void> {
  const row = { key: TRIAL_KEY, value: randomBytes(LEAST_ROOM_BYTES / 2).toString('hex') };
  await transact((db) =>
    db
      .insertInto('installation')
      .values(row)
      .onConflict((conflict) => conflict.column('key').doUpdateSet(row))
      .execute(),
  );
  await transact((db) => db.deleteFrom('installation').where('key', '=', TRIAL_KEY).execute());
}

async function freeBytes(file: string): Promise<number> {
  const { bavail, bsize } = await statfs(file);
  return bavail * bsize;
}

/** A quota, or PostgreSQL's disk, shows only when a write fails. Room is then back once a trial write works. */
export function watchingRoom(connections: Connections): Database {
  let ranOut = false;
  const noticing = (error: unknown): never => {
    ranOut ||= isDiskFull(error);
    throw error;
  };
  return {
    ...connections,
    transact: (work, agencyId) => connections.transact(work, agencyId).catch(noticing),
    async hasRoom() {
      if (connections.file && (await freeBytes(connections.file)) < LEAST_ROOM_BYTES) return false;
      ranOut &&= await tryWriting(connections).then(() => false, isDiskFull);
      return !ranOut;
    },
  };
}
