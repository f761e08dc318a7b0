import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { writeAgency } from '../../src/access/enter';
import { loadConfig } from '../../src/config/config';
import { startServer } from '../../src/server/start';
import { clientFor } from './client';
import { borrowDatabase } from './spare-databases';

/** Day 10 of a 30-day month, as in the pace example. */
const DEFAULT_NOW = '2027-04-10T12:00:00Z';

/** Stands still until it is moved. */
export function testClock(start: string = DEFAULT_NOW) {
  let now = new Date(start).getTime();
  return Object.assign(() => new Date(now), {
    set: (instant: string | Date) => void (now = new Date(instant).getTime()),
    advance: ({ days = 0, hours = 0, minutes = 0 }) =>
      void (now += ((days * 24 + hours) * 60 + minutes) * 60_000),
  });
}

interface Options {
  now?: string;
  clock?: ReturnType<typeof testClock>;
  /** Settings, as environment variables. */
  env?: Record<string, string>;
  webDir?: string;
  /** SQLite in a file instead of in memory: needed to restart, to add an instance, or to read during a write. */
  onDisk?: boolean;
  logTo?: { write(line: string): void };
}

/** The real server on a loopback port, with real migrations and a clock that the test moves. */
export async function startTestServer(options: Options = {}) {
  const { clock = testClock(options.now), webDir, onDisk = false, logTo } = options;
  const ownFolder = options.env?.DATA_DIR ? undefined : mkdtempSync(path.join(tmpdir(), 'agency-test-'));
  const onCluster = options.env?.DATABASE_URL === undefined && process.env.TEST_CLUSTER_URL;
  let database = onCluster ? await borrowDatabase() : undefined;
  const env = {
    PORT: '0',
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
    DATA_DIR: ownFolder,
    ...(database && { DATABASE_URL: database.url }),
    ...options.env,
  };
  const boot = () => startServer(loadConfig(env), { clock, webDir, logTo, inMemory: !onDisk });
  let running = await boot();
  env.PORT = new URL(running.url).port;

  const server = {
    url: running.url,
    clock,
    env,
    get services() {
      return running.services;
    },
    /** A signed-out caller. */
    anonymous: clientFor({ url: running.url }),
    /** Runs every job that is due by the clock, and waits for background work. */
    async runJobs() {
      await running.jobs.runDue();
      await running.services.settled();
    },
    /** A whole-agency transaction, for seeding. */
    write: <T>(agencyId: string, work: Parameters<typeof writeAgency<T>>[2]) =>
      writeAgency(running.services, agencyId, work),
    /** The texts of the e-mails to an address, oldest first. */
    async mailTo(email: string) {
      await running.services.settled();
      const folder = path.join(env.DATA_DIR, 'mail');
      const letters = readdirSync(folder)
        .sort()
        .map((name) => readFileSync(path.join(folder, name), 'utf8'));
      return letters.filter((letter) => letter.startsWith(`To: ${email}\n`));
    },
    /** Stops serving and keeps the data, until `resume` serves it on the same port. */
    async stop() {
      await running.close();
      running = undefined;
    },
    async resume() {
      running = await boot();
    },
    /** Another instance on the same data. Close it first. */
    addInstance: () => startTestServer({ ...options, clock, env: { ...env, PORT: '0' } }),
    async close() {
      await running?.close();
      await database?.giveBack();
      database = undefined;
      if (ownFolder) rmSync(ownFolder, { recursive: true, force: true });
    },
  };
  return server;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
