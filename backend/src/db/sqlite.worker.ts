import { workerData, type MessagePort } from 'node:worker_threads';
import type { QueryResult } from 'kysely';
import { connect, type Connection, type Opening, type Statement } from './sqlite-statements';

export interface Setup {
  opening: Opening;
  port: MessagePort;
  /** Counts the answers, so that the other thread can wait for the next. */
  answers: Int32Array;
}

/** An error would lose its code on the way between threads. */
export type Answer = QueryResult<unknown> | { message: string; code: string | undefined };

const { opening, port, answers } = workerData as Setup;
let connection: Connection | undefined;

function answer(statement: Statement): Answer {
  try {
    connection ??= connect(opening);
    return connection.run(statement);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    return { message, code };
  }
}

port.on('message', (statement: Statement) => {
  port.postMessage(answer(statement));
  Atomics.add(answers, 0, 1);
  Atomics.notify(answers, 0);
});
port.on('close', () => connection?.close());
