import { Migrator, type Kysely } from 'kysely';
import { SetupError } from '../config/config';
import type { Connections } from './database';
import { MIGRATIONS } from './migrations';

const LEDGER = 'kysely_migration';

async function appliedMigrations(admin: Kysely<unknown>): Promise<string[]> {
  const tables = await admin.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some((table) => table.name === LEDGER)) return [];
  const rows = await (admin as Kysely<Record<typeof LEDGER, { name: string }>>)
    .selectFrom(LEDGER)
    .select('name')
    .execute();
  return rows.map((row) => row.name);
}

export function migratorFor(database: Connections): Migrator {
  const migrations = Object.fromEntries(
    Object.entries(MIGRATIONS).map(([name, up]) => [
      name,
      { up: (db: Kysely<unknown>) => up(db, database.kind) },
    ]),
  );
  const provider = { getMigrations: async () => migrations };
  return new Migrator({ db: database.admin, provider });
}

/** Applies what is pending, all or nothing. `beforeChange` runs first when there is data at stake. */
export async function migrate(database: Connections, beforeChange: () => Promise<unknown>): Promise<void> {
  const applied = await appliedMigrations(database.admin);
  const unknown = applied.find((name) => !(name in MIGRATIONS));
  if (unknown) {
    throw new SetupError(
      `This database was written by a newer release (it has migration ${unknown}). ` +
        'Install that release, or restore a backup made by this one.',
    );
  }
  if (applied.length === Object.keys(MIGRATIONS).length) return;
  if (applied.length > 0) await beforeChange();
  const { error } = await migratorFor(database).migrateToLatest();
  if (error) throw error;
}
