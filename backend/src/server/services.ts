import { EventEmitter } from 'node:events';
import { pino, stdSerializers, type DestinationStream } from 'pino';
import type { Services } from '../access/services';
import { backUp } from '../backups/backup';
import { systemClock, type Clock } from '../clock';
import type { Config } from '../config/config';
import { openDatabase } from '../db/open';
import { mailFor } from '../mail';
import { secretsFrom, storedSecret } from '../secrets';
import { turnMonths } from './month-end';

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
  const database = await openDatabase(config, {
    log,
    inMemory: options.inMemory,
    beforeMigrating: (file) => backUp(file, config.backupDir, clock()),
  });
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
    commits: new EventEmitter(),
    turnMonths,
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
