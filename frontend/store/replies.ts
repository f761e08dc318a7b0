import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { AnyInput, ReadName } from '@/services/http';
import { accountStored, signedIn, signedOut, viewedAs, type Session } from './session';

/** One read, as one viewer. */
export interface Read {
  key: string;
  /** The membership, a viewed agent, or `''` for someone with no membership. */
  viewer: string;
  name: ReadName;
  input: AnyInput;
}

export interface StoredReply extends Omit<Read, 'input'> {
  data: unknown;
  etag?: string;
}

/** Oldest first. */
export interface Replies {
  byKey: Record<string, StoredReply>;
}

const MOST_REPLIES = 2_000;
const VIEWED = 'viewing:';

export const replyStored = createAction<StoredReply>('replies/stored');
export const repliesEvicted = createAction<string[]>('replies/evicted');

export function viewerOf({ membershipId, viewAs }: Session): string {
  return viewAs ? `${VIEWED}${viewAs.id}` : (membershipId ?? '');
}

export function isOwnReply({ viewer }: StoredReply): boolean {
  return viewer !== '' && !viewer.startsWith(VIEWED);
}

export function readOf(viewer: string, name: ReadName, input: AnyInput = {}): Read {
  const parts = Object.entries({ ...input.params, ...input.query })
    .filter(([, value]) => value !== undefined)
    .sort();
  return { key: JSON.stringify([viewer, name, parts]), viewer, name, input };
}

function keeping(state: Replies, keep: (reply: StoredReply, index: number) => boolean): Replies {
  const all = Object.values(state.byKey);
  const kept = all.filter(keep);
  return kept.length === all.length
    ? state
    : { byKey: Object.fromEntries(kept.map((reply) => [reply.key, reply])) };
}

/** Written without Immer, which would walk and freeze every row of a roster. */
export function repliesReducer(state: Replies = { byKey: {} }, action: UnknownAction): Replies {
  if (replyStored.match(action)) {
    const { key } = action.payload;
    const excess = Object.keys(state.byKey).length - MOST_REPLIES;
    const others = keeping(
      state,
      (reply, index) => reply.key !== key && (index > excess || reply.name === 'getAgency'),
    );
    return { byKey: { ...others.byKey, [key]: action.payload } };
  }
  if (repliesEvicted.match(action)) {
    const evicted = new Set(action.payload);
    return keeping(state, ({ key }) => !evicted.has(key));
  }
  if (signedIn.match(action) || signedOut.match(action)) return keeping(state, () => false);
  if (viewedAs.match(action)) return keeping(state, ({ viewer }) => !viewer.startsWith(VIEWED));
  if (accountStored.match(action)) {
    const { memberships } = action.payload.account;
    return keeping(state, (reply) => !isOwnReply(reply) || memberships.some(({ id }) => id === reply.viewer));
  }
  return state;
}
