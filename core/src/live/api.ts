import { z } from 'zod';
import { id } from '../contract/fields';

export const SOCKET_PATH = '/api/socket';

/** The `auth` of a socket's handshake. A user with one membership need not name it. */
export const socketCredentials = z.object({ token: z.string().optional(), membershipId: id.optional() });

/** A write that names the caller's socket in this header sends that socket no `data:changed`. */
export const SOCKET_HEADER = 'x-socket-id';

/** What `data:changed` can name. */
export const TOPICS = [
  /** Details, settings, subscription, seats and the portal's status. */
  'agency',
  /** Creators, figures, targets and assignments, and so everything that is worked out from them. */
  'roster',
  /** Goals, levels and the standing rule. */
  'targets',
  /** Members, cover, matches with the portal and scheduled moves. */
  'team',
  'bonus',
  'activity',
  'imports',
  'today',
  'notes',
  'threads',
  'recruits',
] as const;
export type Topic = (typeof TOPICS)[number];

/** Neither event carries a record: the app reads again through the API, which applies the caller's scope. */
export interface PushEvents {
  /** The member has gained or lost creators, their membership or this session. */
  'scope:changed': () => void;
  'data:changed': (change: { topics: Topic[] }) => void;
}
