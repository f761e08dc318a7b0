import { randomBytes } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import type { Kysely } from 'kysely';
import { fairQueue } from '../fair-queue';
import type { Connections } from './database';
import { handleHere, handleOnThread } from './sqlite-handles';

export const LOCK_WAIT = 'busy_timeout = 20000';

const WRITER_PRAGMAS = [
  LOCK_WAIT,
  'journal_mode = WAL',
  'journal_size_limit = 64000000',
  // What was acknowledged survives a power cut too.
  'synchronous = FULL',
  'foreign_keys = ON',
  // What is deleted is overwritten.
  'secure_delete = ON',
  // Room for a large import's changed pages, and for the undo logs of its statements, which otherwise go to disk.
  'cache_size = -48000',
  'temp_store = MEMORY',
];

export function openSqlite(file: string): Connections {
  const inMemory = file === ':memory:';
  const writer = (inMemory ? handleHere : handleOnThread)({ file, pragmas: WRITER_PRAGMAS });
  // A second connection keeps reads going while a long write holds the first.
  const reader = inMemory ? writer : handleHere({ file, pragmas: ['query_only = ON'] });
  const inTurn = fairQueue(1);
  const generation = randomBytes(8).toString('hex');
  return {
    kind: 'sqlite',
    file: inMemory ? undefined : file,
    reader,
    transact: (work, agencyId = '') =>
      inTurn(agencyId, async () => {
        await setImmediate();
        return writer.transaction().execute(work);
      }),
    generation: async () => generation,
    admin: writer as Kysely<unknown>,
    async close() {
      if (reader !== writer) await reader.destroy();
      await writer.destroy();
    },
  };
}
