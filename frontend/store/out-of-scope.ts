import type { Reply } from '@/services/http';
import type { Replies, StoredReply } from './replies';

const UUID = /[0-9a-f]{8}-[0-9a-f-]{27}/g;

/** These two replies list all that a member may see. A creator's thread has the creator's id. */
function idsListedBy({ name, data }: StoredReply): string[] {
  if (name === 'listCreators') return (data as Reply<'listCreators'>).creators.map(({ id }) => id);
  if (name === 'listThreads') return (data as Reply<'listThreads'>).threads.map(({ id }) => id);
  return [];
}

/** When a creator or thread drops out of its list, the viewer's other replies that mention it must go too. */
export function keysOutOfScope({ byKey }: Replies, fresh: StoredReply): string[] {
  const before = byKey[fresh.key];
  const lost = new Set(before ? idsListedBy(before) : []);
  for (const id of idsListedBy(fresh)) lost.delete(id);
  if (lost.size === 0) return [];

  const others = Object.values(byKey).filter(
    ({ viewer, key }) => viewer === fresh.viewer && key !== fresh.key,
  );
  return others
    .filter((reply) =>
      JSON.stringify(reply)
        .match(UUID)
        ?.some((id) => lost.has(id)),
    )
    .map(({ key }) => key);
}
