import type { Endpoint, ReplyOf } from '@agency/core/contract/endpoint';
import {
  copyWithStructuralSharing,
  type Api,
  type CoreModule,
  type QueryDefinition,
} from '@reduxjs/toolkit/query';
import type { AnyInput, Input } from '@/services/http';
import { store, type RootState } from '.';
import { callOf, keyOf, serverApi, type AxiosQuery, type Call, type Tag, type TagType } from './api';
import type { Query } from './queries';
import { fitting } from './reply-storage';
import { viewerOf } from './session';

/** The API's own type lists no endpoints, as all are injected. A `Query` brings the types of its own. */
type Injected = Record<string, QueryDefinition<Call, AxiosQuery, TagType, object, 'server'>>;
const { util } = serverApi as unknown as Api<AxiosQuery, Injected, 'server', TagType, CoreModule>;

export interface Patch {
  /** Puts back what was there, and has the server asked whether that still holds. */
  undo: () => void;
}

function callIn(state: RootState, input: unknown): Call {
  const { params, query } = (input ?? {}) as AnyInput;
  return { params, query, ...viewerOf(state) };
}

export function selectCached<E extends Endpoint>(
  state: RootState,
  { contract, endpoint }: Query<E>,
  input?: Input<E>,
): ReplyOf<E> | undefined {
  return fitting(contract, state.server.queries[keyOf(endpoint.name, callIn(state, input))]?.data);
}

export function readCached<E extends Endpoint>(query: Query<E>, input?: Input<E>): ReplyOf<E> | undefined {
  return selectCached(store.getState(), query, input);
}

export function putCached<E extends Endpoint>(
  { endpoint }: Query<E>,
  input: Input<E> | undefined,
  reply: ReplyOf<E>,
): void {
  const arg = callIn(store.getState(), input);
  const entry = { endpointName: endpoint.name, arg, value: Object.freeze({ ...(reply as object) }) };
  store.dispatch(util.upsertQueryEntries([entry], { keepRequestState: true }));
}

/** Keeps a reply that no screen asked for. One that opens on it while online still reads its own. */
export function keepForOffline<E extends Endpoint>(
  query: Query<E>,
  input: Input<E>,
  reply: ReplyOf<E>,
): void {
  const { name } = query.endpoint;
  const call = callIn(store.getState(), input);
  const entry = store.getState().server.queries[keyOf(name, call)];
  if (entry?.fulfilledTimeStamp || entry?.status === 'pending') return;
  if (copyWithStructuralSharing(entry?.data, reply) === entry?.data) return;
  putCached(query, input, reply);
  // Our reducer keeps the reply, and marks it as out of date.
  store.dispatch(util.removeQueryData(name, call, { onlyIfUnused: true }));
}

/** Changes a held reply, or with `'all'` each one of the endpoint. `recipe` edits its draft or returns a new reply. */
export function patchCached<E extends Endpoint>(
  query: Query<E>,
  input: Input<E> | undefined | 'all',
  recipe: (reply: ReplyOf<E>, input: Input<E>) => ReplyOf<E> | void,
): Patch {
  const state = store.getState();
  const { name } = query.endpoint;
  const everyInput = (): unknown[] =>
    Object.entries(state.server.queries).flatMap(([key, entry]) =>
      entry?.endpointName === name && key === keyOf(name, callIn(state, callOf(entry)))
        ? [callOf(entry)]
        : [],
    );
  const held = ((input === 'all' ? everyInput() : [input ?? {}]) as Input<E>[]).filter((each) =>
    selectCached(state, query, each),
  );
  const undos = held.map((each) => {
    const call = callIn(state, each);
    const readAt = (): number => store.getState().server.queries[keyOf(name, call)]?.fulfilledTimeStamp ?? 0;
    const patchedAt = readAt();
    const { undo } = store.dispatch(
      util.updateQueryData(name, call, (draft) => recipe(draft as ReplyOf<E>, each) as object | void),
    );
    // A reply that was read or dropped since does not have the patch in it.
    return () => readAt() <= patchedAt && store.getState().server.queries[keyOf(name, call)]?.data && undo();
  });
  return {
    undo() {
      undos.forEach((undo) => undo());
      void invalidate(query.tag);
    },
  };
}

async function load<E extends Endpoint>(
  query: Query<E>,
  input: Input<E> | undefined,
  forceRefetch: boolean,
): Promise<ReplyOf<E> | undefined> {
  const call = callIn(store.getState(), input);
  await store.dispatch(query.endpoint.initiate(call, { subscribe: false, forceRefetch }));
  return readCached(query, input);
}

/** Reads unless the held reply is up to date, and gives what the cache then holds. */
export function prefetch<E extends Endpoint>(
  query: Query<E>,
  input?: Input<E>,
): Promise<ReplyOf<E> | undefined> {
  return load(query, input, false);
}

export function readAgain<E extends Endpoint>(
  query: Query<E>,
  input?: Input<E>,
): Promise<ReplyOf<E> | undefined> {
  return load(query, input, true);
}

export async function readsFinished(): Promise<void> {
  await Promise.all(store.dispatch(util.getRunningQueriesThunk()));
}

/** Resolves once what is on screen with these tags has been read again. The rest is read when next shown. */
export async function invalidate(...tags: Tag[]): Promise<void> {
  store.dispatch(util.invalidateTags(tags));
  await readsFinished();
}
