import type { RosterReply } from './api';

/** A held roster with a newer reply applied. Creators who have not changed stay the same objects. */
export function caughtUp(held: RosterReply, reply: RosterReply): RosterReply {
  if (!reply.partial) return reply;
  if (reply.version === held.version) return held;
  const byId = new Map([...held.creators, ...reply.creators].map((creator) => [creator.id, creator]));
  return { ...reply, partial: false, creators: [...byId.values()] };
}
