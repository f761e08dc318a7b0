import { migrate } from '../../src/db/migrate';
import { openPostgres } from '../../src/db/postgres';
import { createDatabase, startCluster } from './postgres';

/** With TEST_DATABASE=postgres, every test server gets a copy of one migrated database to itself, on a throw-away cluster. */
export default async function setup() {
  if (process.env.TEST_DATABASE !== 'postgres' || process.env.TEST_CLUSTER_URL) return undefined;
  const cluster = await startCluster();
  const url = await createDatabase(cluster.url);
  const template = openPostgres(url, console);
  await migrate(template, async () => {});
  await template.close();
  process.env.TEST_CLUSTER_URL = cluster.url;
  process.env.TEST_TEMPLATE = new URL(url).pathname.slice(1);
  return () => cluster.remove();
}
