import type { Kysely } from 'kysely';
import type { Pool } from 'pg';
import type { Tables } from './tables/all';

/** A transaction. `creators` is left out on purpose: access/creators.ts is the only way to it. */
export type Db = Kysely<Omit<Tables, 'creators'>>;

export type Reader = Pick<Db, 'selectFrom'>;

export type DatabaseKind = 'sqlite' | 'postgres';

export interface Connections {
  kind: DatabaseKind;
  /** Sees committed data. Inside a transaction use that transaction instead, or it may wait forever. */
  reader: Reader;
  /** Agencies take turns, so name the one that the work is for. */
  transact<T>(work: (db: Db) => Promise<T>, agencyId?: string): Promise<T>;
  /**
   * Changes whenever the data may have been restored from a backup. Counters then repeat their old values, so
   * whatever names a version to a client must hold this too.
   */
  generation(): Promise<string>;
  /** For migrations and operator commands. */
  admin: Kysely<unknown>;
  /** SQLite's file, unless it is in memory. */
  file?: string;
  /** PostgreSQL's connections, for the Socket.IO adapter. */
  pool?: Pool;
  close(): Promise<void>;
}

export interface Database extends Connections {
  /** Whether the disk can take a write. */
  hasRoom(): Promise<boolean>;
}
