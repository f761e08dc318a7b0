import { parentPort, workerData } from 'node:worker_threads';
import type { QueryResult } from 'kysely';
import { connect, type Connection, type Opening, type Statement } from './sqlite-statements';

/** An error would lose its code on the way between threads. */
export type Answer = QueryResult<unknown> | { message: string; code: string | undefined };

let connection: Connection | undefined;

function answer(statement: Statement): Answer {
  try {
    connection ??= connect(workerData as Opening);
    return connection.run(statement);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    return { message, code };
  }
}

parentPort?.on('message', (order: Statement | 'close') => {
  if (order !== 'close') return parentPort?.postMessage(answer(order));
  connection?.close();
  parentPort?.close();
});
