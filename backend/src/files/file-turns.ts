import { MEGABYTE } from '@agency/core/contract/limits';
import { refuse } from '../refusal';
import { inTurn } from '../workers/turns';
import { likelyRows } from './file-size';

const MOST_WAITING_MEGABYTES = 100;
const waitingBytes = new Map<string, number>();

/** Runs `work` on files in the agency's turn. They wait for it in memory, so an agency's share is bounded. */
export async function inFilesTurn<Result>(
  agencyId: string,
  files: readonly Uint8Array[],
  work: () => Promise<Result>,
): Promise<Result> {
  const bytes = files.reduce((sum, file) => sum + file.length, 0);
  const waiting = (waitingBytes.get(agencyId) ?? 0) + bytes;
  if (waiting > MOST_WAITING_MEGABYTES * MEGABYTE) {
    refuse(
      'too_many_attempts',
      `An agency can have ${MOST_WAITING_MEGABYTES} MB of files waiting to be read. Try again in a minute`,
      { minutes: 1 },
    );
  }
  waitingBytes.set(agencyId, waiting);
  try {
    return await inTurn(
      agencyId,
      files.reduce((sum, file) => sum + likelyRows(file), 0),
      work,
    );
  } finally {
    const left = (waitingBytes.get(agencyId) ?? 0) - bytes;
    if (left > 0) waitingBytes.set(agencyId, left);
    else waitingBytes.delete(agencyId);
  }
}
