import { pino, stdSerializers, type DestinationStream, type Logger } from 'pino';
import { systemClock, type Clock } from './clock';
import type { Config } from './config';
import type { Database } from './db/database';
import { openDatabase } from './db/open';
import { mailFor, type SendMail } from './mail';
import { secretsFrom, storedSecret, type Secrets } from './secrets';

/** What one running instance shares between its routes, sockets and jobs. */
export interface Services {
  config: Config;
  database: Database;
  clock: Clock;
  secrets: Secrets;
  sendMail: SendMail;
  log: Logger;
  /** Where people open the app, with no trailing slash. Known for certain once the server listens. */
  publicUrl: string;
  /** Where browsers and programs reach this server. In development the app has another port. */
  serverUrl: string;
  /** Aborts when the server is stopping, so that outside calls end early. */
  stopping: AbortSignal;
  /** Work that outlives its request. A failure is logged, and shutdown waits for it. */
  background(work: Promise<unknown>): void;
  /** Resolves once no background work is left. */
  settled(): Promise<void>;
}

export interface ServiceOptions {
  clock?: Clock;
  /** SQLite in memory instead of in the data folder. */
  inMemory?: boolean;
  logTo?: DestinationStream;
  stopping?: AbortSignal;
}

/** A database error's other fields can quote the row that failed. */
function loggableError(error: Error): object {
  const { message, code, stack } = stdSerializers.err(error) ?? {};
  return { message, code, stack };
}

export async function openServices(config: Config, options: ServiceOptions = {}): Promise<Services> {
  const clock = options.clock ?? systemClock;
  const log = pino({ level: config.logLevel, serializers: { err: loggableError } }, options.logTo);
  const database = await openDatabase(config, { clock, log, inMemory: options.inMemory });
  const running = new Set<Promise<unknown>>();
  const publicUrl = config.publicUrl ?? `http://localhost:${config.port}`;
  return {
    config,
    database,
    clock,
    secrets: await secretsFrom(config.secret ?? (await storedSecret(database))),
    sendMail: mailFor(config),
    log,
    publicUrl,
    serverUrl: publicUrl,
    stopping: options.stopping ?? new AbortController().signal,
    background(work) {
      const tracked = work
        .catch((error: unknown) => log.error({ err: error }, 'Background work failed'))
        .finally(() => running.delete(tracked));
      running.add(tracked);
    },
    async settled() {
      while (running.size > 0) await Promise.all(running);
    },
  };
}
