import { accessSync, constants, mkdirSync } from 'node:fs';
import path from 'node:path';
import type { Logger } from 'pino';
import type { Clock } from '../clock';
import { SetupError, type Config } from '../config';
import type { Database } from './database';
import { migrate } from './migrate';
import { openPostgres } from './postgres';
import { openSqlite } from './sqlite';

export function sqliteFile(config: Config): string {
  return path.join(config.dataDir, 'agency.sqlite');
}

export function ensureWritable(folder: string, setting: string): void {
  try {
    mkdirSync(folder, { recursive: true, mode: 0o700 });
    accessSync(folder, constants.W_OK);
  } catch (cause) {
    throw new SetupError(`${setting} (${folder}) is not a folder that this user can write to`, { cause });
  }
}

interface OpenOptions {
  clock: Clock;
  log: Logger;
  inMemory?: boolean;
}

/** Connects and brings the schema up to date. */
export async function openDatabase(config: Config, { log, inMemory }: OpenOptions): Promise<Database> {
  ensureWritable(config.dataDir, 'DATA_DIR');
  const database = config.databaseUrl
    ? openPostgres(config.databaseUrl, log)
    : openSqlite(inMemory ? ':memory:' : sqliteFile(config));
  try {
    await migrate(database, async () => undefined);
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}
