import type { EventEmitter } from 'node:events';
import type { Logger } from 'pino';
import type { Clock } from '../clock';
import type { Config } from '../config/config';
import type { Database } from '../db/database';
import type { SendMail } from '../mail';
import type { Secrets } from '../secrets';
import type { Changes, Writing } from './scope';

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
  /** Carries each committed write's changes to the socket server, when one is running. */
  commits: EventEmitter<{ changes: [Changes] }>;
  turnMonths: Writing['turnMonths'];
}
