import { LIMITS, MEGABYTE } from '@agency/core/contract/limits';
import type { FastifyError } from 'fastify';
import type { Logger } from 'pino';
import { ZodError } from 'zod';
import { isDiskFull } from '../db/disk-full';
import { Refusal } from '../refusal';

const DATABASE_LOST =
  /^(SQLITE_(BUSY|CANTOPEN|IOERR)\w*|ECONN\w+|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN|EPIPE|ETIMEDOUT|08\w{3}|57P0\d|53300)$/;
/** node-postgres gives these faults no code. */
const CONNECTION_LOST =
  /^(Connection terminated|timeout exceeded when trying to connect|Client .* not queryable)/;

/** Nor does the multipart reader, when a form has no boundary or is cut short. */
const BROKEN_FORM = /^Multipart: |unexpected end of multipart data$/i;

function tooLarge(what: string, bytes: number): Refusal {
  const megabytes = bytes / MEGABYTE;
  return new Refusal('too_large', `${what} can be at most ${megabytes} MB`, { megabytes });
}

export function wrongBodyType(): Refusal {
  return new Refusal('invalid_request', 'Send a body as application/json, and a file as multipart/form-data');
}

function badInput({ issues }: ZodError): Refusal {
  const problems = issues
    .slice(0, 5)
    .map((issue) => ({ field: issue.path.join('.'), problem: issue.message }));
  const lines = problems.map(({ field, problem }) => (field ? `${field}: ${problem}` : problem));
  return new Refusal('invalid_request', lines.join('; '), { problems });
}

/** What the caller is told about anything thrown. Faults are logged; their text is never sent. */
export function refusalFor(error: unknown, log: Pick<Logger, 'error'>): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof ZodError) return badInput(error);
  const { code = '', statusCode = 500, message = '' } = error as Partial<FastifyError>;
  if (code === 'FST_ERR_CTP_BODY_TOO_LARGE') return tooLarge('A request', LIMITS.jsonBytes);
  if (statusCode === 413) return tooLarge('An upload', LIMITS.uploadBytes);
  if (statusCode === 415) return wrongBodyType();
  if ((statusCode >= 400 && statusCode < 500) || BROKEN_FORM.test(message))
    return new Refusal('invalid_request', message);

  log.error({ err: error }, message);
  if (isDiskFull(error)) return new Refusal('storage_full', "The server's disk is full. Nothing was saved");
  if (DATABASE_LOST.test(code) || CONNECTION_LOST.test(message)) {
    return new Refusal('database_unavailable', 'The server cannot reach its database. Try again shortly');
  }
  return new Refusal('server_error', 'The server failed. Try again');
}
