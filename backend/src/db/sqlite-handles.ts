import { once } from 'node:events';
import { MessageChannel, receiveMessageOnPort } from 'node:worker_threads';
import {
  CompiledQuery,
  Kysely,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type Driver,
  type QueryResult,
} from 'kysely';
import pLimit from 'p-limit';
import { startWorker } from '../threads';
import type { Db } from './database';
import { connect, type Connection, type Opening } from './sqlite-statements';
import type { Answer, Setup } from './sqlite.worker';

/** Most statements take far less. */
const BRIEF_WAIT_MS = 1;

type AnyConnection = Connection<QueryResult<unknown> | Promise<QueryResult<unknown>>>;

/** Makes Kysely run migrations in a transaction, so that a failed one leaves nothing behind. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

function driverFor(open: () => AnyConnection): Driver {
  let opened: AnyConnection;
  const connection: DatabaseConnection = {
    executeQuery: async <Row>({ sql, parameters }: CompiledQuery) =>
      (await opened.run({ sql, parameters })) as QueryResult<Row>,
    async *streamQuery(query) {
      yield await this.executeQuery(query);
    },
  };
  const command = (text: string) => async (): Promise<void> => {
    await connection.executeQuery(CompiledQuery.raw(text));
  };
  const oneUser = pLimit(1);
  let release: () => void;
  return {
    init: async () => void (opened = open()),
    acquireConnection: () =>
      new Promise((grant) => {
        void oneUser(() => {
          grant(connection);
          return new Promise<void>((done) => (release = done));
        });
      }),
    releaseConnection: async () => release(),
    // With the lock taken at the start, an operator's command beside the server waits instead of failing.
    beginTransaction: command('begin immediate'),
    commitTransaction: command('commit'),
    rollbackTransaction: command('rollback'),
    destroy: async () => void (await opened.close()),
  };
}

function handleOn(open: () => AnyConnection): Db {
  return new Kysely({
    dialect: {
      createDriver: () => driverFor(open),
      createAdapter: () => new TransactionalAdapter(),
      createQueryCompiler: () => new SqliteQueryCompiler(),
      createIntrospector: (db) => new SqliteIntrospector(db),
    },
  });
}

/** Each statement holds the event loop while it runs. */
export function handleHere(opening: Opening): Db {
  return handleOn(() => connect(opening));
}

/** Statements run on a thread of their own, so no request waits for a long one, for a lock or for the disk. */
export function handleOnThread(opening: Opening): Db {
  return handleOn(() => {
    const { port1: port, port2: theirs } = new MessageChannel();
    const answers = new Int32Array(new SharedArrayBuffer(Int32Array.BYTES_PER_ELEMENT));
    const workerData: Setup = { opening, port: theirs, answers };
    const thread = startWorker('sqlite', import.meta.url, { workerData, transferList: [theirs] });
    const ended = new Promise((resolve) => thread.once('exit', resolve));
    return {
      async run(statement) {
        const before = Atomics.load(answers, 0);
        port.postMessage(statement);
        // On a busy server, a turn of the event loop for each statement would make a small write take seconds.
        Atomics.wait(answers, 0, before, BRIEF_WAIT_MS);
        const answer: Answer = receiveMessageOnPort(port)?.message ?? (await once(port, 'message'))[0];
        if ('message' in answer) throw Object.assign(new Error(answer.message), { code: answer.code });
        return answer;
      },
      close() {
        port.close();
        return ended;
      },
    };
  });
}
