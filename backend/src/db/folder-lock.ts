import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { ensureWritable, SetupError } from '../config/config';

/**
 * Claims an SQLite installation for this process, and returns the function that gives it up. The claim is
 * SQLite's own lock on an empty file, which the system releases when a process ends, however it ends.
 */
export function lockDataFolder(dataDir: string): () => void {
  ensureWritable(dataDir, 'DATA_DIR');
  const lock = new Sqlite(path.join(dataDir, 'server.lock'), { timeout: 0 });
  try {
    // With no journal file, this needs no room on the disk.
    lock.exec('pragma journal_mode = MEMORY; begin exclusive');
  } catch (error) {
    lock.close();
    if (!(error instanceof Sqlite.SqliteError && error.code === 'SQLITE_BUSY')) throw error;
    throw new SetupError(`A server is already running on DATA_DIR (${dataDir}). Stop it first.`);
  }
  return () => lock.close();
}
