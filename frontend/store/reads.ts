import { copyWithStructuralSharing, createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import { exchange, type SessionStore } from '@/services/exchange';
import type { Failure } from '@/services/failure';
import { keysOutOfScope } from './out-of-scope';
import { repliesEvicted, replyStored, viewerOf, type Read, type Replies } from './replies';
import type { Session } from './session';

interface ReadingStore extends SessionStore {
  getState(): { session: Session; replies: Replies };
}

/** Reads from the server into `replies`. */
export async function fetchReply(store: ReadingStore, { input, ...read }: Read): Promise<Failure | null> {
  const { session, replies } = store.getState();
  if (viewerOf(session) !== read.viewer) return null;
  const before = replies.byKey[read.key];
  const outcome = await exchange(store, read.name, input, { etag: before?.etag });
  const now = store.getState();
  if (now.session.token !== session.token || viewerOf(now.session) !== read.viewer) return null;
  if (!outcome.ok) {
    if ([403, 404].includes(outcome.error.status)) store.dispatch(repliesEvicted([read.key]));
    // The gate leads to the Plan screen once it learns of the lock.
    if (outcome.error.code === 'agency_locked')
      store.dispatch(reads.util.invalidateTags([{ type: 'call', id: 'getAgency' }]));
    return outcome.error;
  }
  const { status, data, headers } = outcome.data;
  const etag: string | undefined = headers.etag;
  const held = now.replies.byKey[read.key];
  // What came meanwhile, such as a live message, may be newer than this reply.
  if (held !== before) return fetchReply(store, { input, ...read });
  // Unchanged parts keep their identity, so nothing redraws. A roster has its ETag for that.
  const fresh = status === 304 ? before?.data : etag ? data : copyWithStructuralSharing(held?.data, data);
  if (fresh === held?.data) return null;
  const reply = { ...read, data: fresh, etag: etag ?? before?.etag };
  const outOfScope = keysOutOfScope(now.replies, reply);
  store.dispatch(replyStored(reply));
  if (outOfScope.length > 0) {
    store.dispatch(repliesEvicted(outOfScope));
    store.dispatch(reads.util.invalidateTags(['call']));
  }
  return null;
}

/** RTK Query decides when to read: it shares, polls and invalidates. What was read outlives it, in `replies`. */
export const reads = createApi({
  reducerPath: 'reads',
  baseQuery: fakeBaseQuery<Failure>(),
  tagTypes: ['call'],
  endpoints: (build) => ({
    read: build.query<null, Read>({
      serializeQueryArgs: ({ queryArgs }) => queryArgs.key,
      providesTags: (_data, _error, { name }) => [{ type: 'call', id: name }],
      async queryFn(read, store) {
        const error = await fetchReply(store as ReadingStore, read);
        return error ? { error } : { data: null };
      },
    }),
  }),
});
