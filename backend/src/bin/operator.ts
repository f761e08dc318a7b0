import { existsSync } from 'node:fs';
import { email as emailAddress } from '@agency/core/accounts/api';
import { writeAgency } from '../access/enter';
import { findUser } from '../auth/accounts';
import { issueLink } from '../auth/links';
import { backUp } from '../backups/backup';
import { restore } from '../backups/restore';
import { grantPlan } from '../billing/subscriptions';
import { systemClock } from '../clock';
import { ensureWritable, loadConfig, SetupError, type Config } from '../config/config';
import { lockDataFolder } from '../db/folder-lock';
import { moveToPostgres } from '../db/move-to-postgres';
import { sqliteFile } from '../db/open';
import { rebuildStandings } from '../figures/standings';
import { openServices } from '../server/services';
import type { Services } from '../access/services';

function sqliteConfig(): Config {
  const config = loadConfig(process.env);
  if (config.databaseUrl)
    throw new SetupError('DATABASE_URL is set. Use pg_dump and pg_restore for PostgreSQL.');
  return config;
}

/** A mistyped DATA_DIR must not quietly become a new, empty installation. */
function existing(config: Config): Config {
  if (config.databaseUrl || existsSync(sqliteFile(config))) return config;
  throw new SetupError(`There is no database in ${config.dataDir}. Set DATA_DIR as the server has it.`);
}

async function using<T>(config: Config, work: (services: Services) => Promise<T>): Promise<T> {
  const services = await openServices(existing(config));
  try {
    return await work(services);
  } finally {
    await services.settled();
    await services.database.close();
  }
}

export async function backUpNow(): Promise<string> {
  const config = existing(sqliteConfig());
  return backUp(sqliteFile(config), config.backupDir, systemClock());
}

export async function restoreBackup(backup: string): Promise<string> {
  const config = sqliteConfig();
  ensureWritable(config.dataDir, 'DATA_DIR');
  await restore(backup, sqliteFile(config));
  return `Restored into ${config.dataDir}`;
}

export function rebuildAllStandings(): Promise<string> {
  return using(loadConfig(process.env), async (services) => {
    const agencies = await services.database.reader.selectFrom('agencies').select('id').execute();
    for (const { id } of agencies) await writeAgency(services, id, rebuildStandings);
    return `Standings rebuilt. Agencies: ${agencies.length}`;
  });
}

export function grantPlanTo(whom: string, plan: { seats: number; months: number }): Promise<string> {
  return using(loadConfig(process.env), async (services) => {
    const matches = await services.database.reader
      .selectFrom('agencies')
      .innerJoin('users', 'users.id', 'agencies.ownerId')
      .select(['agencies.id', 'agencies.name'])
      .where((row) =>
        row.or([row('agencies.id', '=', whom), row('users.email', '=', whom.trim().toLowerCase())]),
      )
      .execute();
    const [agency] = matches;
    if (!agency) throw new SetupError(`No agency has the id or the owner ${whom}.`);
    if (matches.length > 1) {
      const choices = matches.map(({ id, name }) => `  ${id}  ${JSON.stringify(name)}`);
      throw new SetupError(`${whom} owns several agencies. Name one by its id:\n${choices.join('\n')}`);
    }
    const until = await writeAgency(services, agency.id, (scope) => grantPlan(scope, plan));
    return `${JSON.stringify(agency.name)} has a plan until ${until}. Seats: ${plan.seats}`;
  });
}

export function signInLink(typed: string): Promise<string> {
  const email = emailAddress.safeParse(typed).data;
  if (!email) throw new SetupError(`${typed} is not an e-mail address.`);
  return using(loadConfig(process.env), async (services) =>
    issueLink(
      services,
      'magic',
      (await findUser(services.database.reader, email)) ?? { email, locale: 'en' },
    ),
  );
}

export function moveInstallation(): Promise<string> {
  const config = loadConfig(process.env);
  if (!config.databaseUrl)
    throw new SetupError('Set DATABASE_URL to the empty PostgreSQL database to move to.');
  const source = existing({ ...config, databaseUrl: undefined });
  const unlock = lockDataFolder(source.dataDir);
  return using(source, (from) =>
    using(config, async (to) => {
      const rows = await moveToPostgres(from.database, to.database);
      return `Copied ${rows} rows. Start the server with this DATABASE_URL; the SQLite file is unchanged.`;
    }),
  ).finally(unlock);
}
