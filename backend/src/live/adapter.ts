import { createAdapter } from '@socket.io/postgres-adapter';
import pg from 'pg';
import type { Logger } from 'pino';

interface SharedAdapter {
  adapter: ReturnType<typeof createAdapter>;
  close(): Promise<void>;
}

/**
 * Carries events between instances by LISTEN and NOTIFY. The adapter never gives back a listening connection
 * that dropped, or one that was still opening at shutdown, so that connection is kept out of the pool.
 * What was sent while it was down is lost, which `onReconnect` has to make up for.
 */
export function postgresAdapter(pool: pg.Pool, log: Logger, onReconnect: () => unknown): SharedAdapter {
  const errorHandler = ({ message }: Error): void =>
    log.warn({ cause: message }, 'The sockets could not reach the other instances');
  let listening: pg.Client | undefined;
  let closed = false;

  async function connect(): Promise<pg.Client & { release(): void }> {
    // A rejection would make the adapter try again for ever.
    if (closed) return new Promise(() => undefined);
    const client = new pg.Client(pool.options).on('error', errorHandler);
    await client.connect();
    if (listening) onReconnect();
    listening = client;
    if (closed) await client.end();
    return Object.assign(client, { release: () => undefined });
  }

  const connections = { query: pool.query.bind(pool), connect } as pg.Pool;
  return {
    adapter: createAdapter(connections, { errorHandler }),
    async close() {
      closed = true;
      await listening?.end();
    },
  };
}
