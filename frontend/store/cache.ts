import type { AnyInput, Input, ReadName, Reply } from '@/services/http';
import { store } from '.';
import { fetchReply, reads } from './reads';
import { readOf, replyStored, viewerOf, type Read } from './replies';

function presentRead(name: ReadName, input: unknown): Read {
  return readOf(viewerOf(store.getState().session), name, input as AnyInput | undefined);
}

export function readCached<Name extends ReadName>(name: Name, input?: Input<Name>): Reply<Name> | undefined {
  return store.getState().replies.byKey[presentRead(name, input).key]?.data as Reply<Name> | undefined;
}

export function putCached<Name extends ReadName>(
  name: Name,
  input: Input<Name> | undefined,
  data: Reply<Name>,
): void {
  const { key, viewer } = presentRead(name, input);
  store.dispatch(replyStored({ key, viewer, name, data }));
}

/** Reads into the cache, and gives what the cache then holds. */
export async function prefetch<Name extends ReadName>(
  name: Name,
  input?: Input<Name>,
): Promise<Reply<Name> | undefined> {
  await fetchReply(store, presentRead(name, input));
  return readCached(name, input);
}

/** Resolves once what is on screen has been read again. */
export async function refetchCalls(...names: ReadName[]): Promise<void> {
  store.dispatch(
    reads.util.invalidateTags(names.length === 0 ? ['call'] : names.map((id) => ({ type: 'call', id }))),
  );
  await Promise.all(store.dispatch(reads.util.getRunningQueriesThunk()));
}
