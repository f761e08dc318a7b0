import { onTestFinished } from 'vitest';
import { startTestServer } from './server';

/** A test server that closes when the running test ends. */
export async function freshServer(options?: Parameters<typeof startTestServer>[0]) {
  const server = await startTestServer(options);
  onTestFinished(() => server.close());
  return server;
}
