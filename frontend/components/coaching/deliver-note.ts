import { write } from '@/store/endpoints';
import type { Queued } from '@/store/outbox';
import { createNote } from './endpoints';

/** Resolves to null once the server has stored the note, or else to a refusal code or `offline`. */
export async function deliverNote(entry: Extract<Queued, { kind: 'note' }>): Promise<string | null> {
  const { note, threadId: creatorId, clientId, membershipId } = entry;
  const outcome = await write(createNote, { body: { ...note, creatorId, clientId } }, { membershipId });
  return outcome.ok ? null : outcome.error.code;
}
