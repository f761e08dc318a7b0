import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { lanAddresses } from '../access/local-guard';
import { attachSockets } from './sockets';
import { SetupError, type Config } from '../config/config';
import { lockDataFolder } from '../db/folder-lock';
import { buildApp } from './app';
import { JOBS } from './jobs';
import { jobRunner, type JobRunner } from '../jobs/runner';
import { openServices, type ServiceOptions } from './services';
import type { Services } from '../access/services';

const SHUTDOWN_GRACE_MS = 15_000;

interface ServerOptions extends Omit<ServiceOptions, 'stopping'> {
  /** The exported web app. Without it only the API is served. */
  webDir?: string;
}

interface Server {
  app: FastifyInstance;
  services: Services;
  /** Not started: call `jobs.start()` to run them on a timer. */
  jobs: JobRunner;
  /** The address to reach this instance at. */
  url: string;
  /** Finishes what is under way, then closes the database. */
  close(): Promise<void>;
}

function listenProblem(error: NodeJS.ErrnoException, { host, port }: Config): Error {
  if (error.code === 'EADDRINUSE') {
    return new SetupError(`Port ${port} is in use. Stop what is using it, or set PORT to another.`);
  }
  if (error.code === 'EACCES')
    return new SetupError(`This user may not listen on port ${port}. Set PORT to another.`);
  if (error.code === 'EADDRNOTAVAIL' || error.syscall === 'getaddrinfo') {
    return new SetupError(`HOST (${host}) is not an address of this machine`);
  }
  return error;
}

async function listen(config: Config, options: ServerOptions): Promise<Server> {
  const stopping = new AbortController();
  const services = await openServices(config, { ...options, stopping: stopping.signal });
  const app = await buildApp(services, options.webDir);
  await attachSockets(app, services);
  const close = async (): Promise<void> => {
    stopping.abort();
    const impatience = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS);
    await app.close();
    clearTimeout(impatience);
    await services.settled();
    await services.database.close();
  };
  try {
    await app.listen({ host: config.host, port: config.port });
  } catch (error) {
    await close();
    throw listenProblem(error as NodeJS.ErrnoException, config);
  }
  const { port } = app.server.address() as AddressInfo;
  const url = `http://${(config.lan && lanAddresses()[0]) || 'localhost'}:${port}`;
  services.publicUrl = config.publicUrl ?? url;
  const appIsElsewhere = config.mode === 'local' && options.webDir === undefined;
  services.serverUrl = appIsElsewhere
    ? `http://${new URL(services.publicUrl).hostname}:${port}`
    : services.publicUrl;
  return { app, services, jobs: jobRunner(services, JOBS), url, close };
}

export async function startServer(config: Config, options: ServerOptions = {}): Promise<Server> {
  // Servers on one SQLite file could not tell each other of messages and changes.
  if (config.databaseUrl) return listen(config, options);
  const unlock = lockDataFolder(config.dataDir);
  try {
    const server = await listen(config, options);
    return { ...server, close: () => server.close().finally(unlock) };
  } catch (error) {
    unlock();
    throw error;
  }
}
