import { hash } from 'node:crypto';
import { MEGABYTE } from '@agency/core/contract/limits';
import type { FastifyRequest } from 'fastify';
import { refuse } from '../refusal';

const LONGEST_FILE_NAME = 200;
const MOST_MEGABYTES = 50;

export interface Upload {
  name: string;
  bytes: Buffer;
}

/** React Native percent-encodes a file's name, which would hide the time in it. */
function decoded(name: string): string {
  try {
    return decodeURIComponent(name);
  } catch {
    return name;
  }
}

/** The request's files: at least one, at most `most`. */
export async function uploadedFiles(request: FastifyRequest, most: number): Promise<[Upload, ...Upload[]]> {
  const files: Upload[] = [];
  let total = 0;
  for await (const part of request.isMultipart() ? request.files() : []) {
    if (files.length === most) {
      refuse('too_large', `Send at most ${most} files at once`, { what: 'files', limit: most });
    }
    const bytes = await part.toBuffer();
    total += bytes.length;
    if (total > MOST_MEGABYTES * MEGABYTE) {
      refuse('too_large', `Files sent together can be at most ${MOST_MEGABYTES} MB`, {
        megabytes: MOST_MEGABYTES,
      });
    }
    const name = decoded(part.filename ?? '').replace(/\p{Cc}/gu, '');
    files.push({ name: name.slice(-LONGEST_FILE_NAME), bytes });
  }
  // An Idempotency-Key covers the body, so other files under the same key are another request.
  request.body = files.map(({ name, bytes }) => [name, hash('sha256', bytes)]);
  const [first, ...rest] = files;
  return first ? [first, ...rest] : refuse('invalid_request', 'Send the file as the multipart field "file"');
}
