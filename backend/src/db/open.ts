import path from 'node:path';
import type { Logger } from 'pino';
import { ensureWritable, SetupError, type Config } from '../config/config';
import type { Database } from './database';
import { migrate } from './migrate';
import { openPostgres } from './postgres';
import { watchingRoom } from './room';
import { openSqlite } from './sqlite';
import { wipeEarlierDeletions } from './sqlite-erasing';

export function sqliteFile(config: Config): string {
  return path.join(config.dataDir, 'agency.sqlite');
}

interface OpenOptions {
  log: Logger;
  inMemory?: boolean;
  /** Runs on a SQLite file that holds data and is about to change format. */
  beforeMigrating(file: string): Promise<unknown>;
}

/** Connects and brings the schema up to date. */
export async function openDatabase(
  config: Config,
  { log, inMemory, beforeMigrating }: OpenOptions,
): Promise<Database> {
  ensureWritable(config.dataDir, 'DATA_DIR');
  if (!config.databaseUrl) ensureWritable(config.backupDir, 'BACKUP_DIR');
  const database = config.databaseUrl
    ? openPostgres(config.databaseUrl, log)
    : openSqlite(inMemory ? ':memory:' : sqliteFile(config));
  try {
    await migrate(database, async () => database.file && beforeMigrating(database.file));
    if (database.file) await wipeEarlierDeletions(database);
  } catch (error) {
    await database.close();
    if (error instanceof SetupError) throw error;
    const { message, code } = error as NodeJS.ErrnoException;
    throw new SetupError(`The database could not be opened: ${message || code}`, { cause: error });
  }
  return watchingRoom(database);
}
