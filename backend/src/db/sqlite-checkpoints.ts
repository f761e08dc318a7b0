import type Sqlite from 'better-sqlite3';
import { pragmaOnThread } from './sqlite-thread';

const LOOK_EVERY_MS = 2_000;
/** SQLite's own default. */
const PAGES_WORTH_COPYING = 1_000;
/** Writes that never pause keep the log from starting over. At this length a commit copies the rest itself. */
const MOST_PAGES = 25_000;

/**
 * Keeps copying the log into the database file from another thread. Left to itself, SQLite does so inside a
 * commit, while the event loop stands still. Returns the function that stops it.
 */
export function startCheckpoints(connection: Sqlite.Database): () => Promise<void> {
  connection.pragma(`wal_autocheckpoint = ${MOST_PAGES}`);
  const copyIfDue = async (): Promise<void> => {
    if (connection.inTransaction) return;
    const [pages] = connection.pragma('wal_checkpoint(NOOP)') as [{ log: number; checkpointed: number }];
    if (pages.log < PAGES_WORTH_COPYING || pages.checkpointed === pages.log) return;
    await pragmaOnThread(connection.name, 'wal_checkpoint(PASSIVE)');
  };
  let copying = Promise.resolve();
  const timer = setInterval(() => {
    // A failure leaves the log whole, and the next write reports the cause.
    copying = copying.then(copyIfDue).catch(() => undefined);
  }, LOOK_EVERY_MS).unref();
  return () => {
    clearInterval(timer);
    return copying;
  };
}
