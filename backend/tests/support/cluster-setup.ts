import { startCluster } from './postgres';

/** With TEST_DATABASE=postgres, every test server gets a database of its own on one throw-away cluster. */
export default async function setup() {
  if (process.env.TEST_DATABASE !== 'postgres') return undefined;
  const cluster = await startCluster();
  process.env.TEST_CLUSTER_URL = cluster.url;
  return () => cluster.remove();
}
