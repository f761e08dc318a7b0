import type { Endpoint } from '@agency/core/contract/endpoint';
import { TOPICS, type Topic } from '@agency/core/live/api';
import {
  createApi,
  type BaseQueryFn,
  type CombinedState,
  type EndpointDefinitions,
  type TagDescription,
} from '@reduxjs/toolkit/query/react';
import type { AxiosResponse } from 'axios';
import { REHYDRATE } from 'redux-persist';
import type { Failure } from '@/services/failure';
import type { AnyInput, Envelope } from '@/services/http';
import { exchange, type SessionStore } from './exchange';
import type { Viewer } from './session';

/** The argument of every endpoint: a call's input, and who makes it. */
export type Call = AnyInput & Viewer & Pick<Envelope, 'idempotencyKey' | 'etag'>;

/** The tags are the topics that the server announces. Besides, every read provides `call`, with its name as id. */
export type TagType = Topic | 'call';
export type Tag = TagDescription<TagType>;

export type ServerState = CombinedState<EndpointDefinitions, TagType, 'server'>;
export type Entries = ServerState['queries'];
export type Entry = NonNullable<Entries[string]>;
export type AxiosQuery = BaseQueryFn<Call & { contract: Endpoint }, AxiosResponse, Failure>;

export const REPLIES_KEY = 'replies';

const baseQuery: AxiosQuery = async ({ contract, params, query, body, files, ...envelope }, store) => {
  const outcome = await exchange(store as SessionStore, contract, { params, query, body, files }, envelope);
  return outcome.ok ? { data: outcome.data } : { error: outcome.error };
};

/** Each viewer has entries of their own. An empty query, an absent one and its order make no difference. */
export function keyOf(name: string, { membershipId, viewAs, params, query }: Call): string {
  const parts = Object.entries({ ...params, ...query }).filter(([, value]) => value !== undefined);
  return JSON.stringify([membershipId, viewAs, name, parts.sort()]);
}

export function callOf(entry: Entry): Call {
  return entry.originalArgs as Call;
}

/** Features add their endpoints with `injectQuery` and `injectMutation`. */
export const serverApi = createApi({
  reducerPath: 'server',
  baseQuery,
  tagTypes: [...TOPICS, 'call'] as const,
  serializeQueryArgs: ({ endpointName, queryArgs }) => keyOf(endpointName, queryArgs as Call),
  // By default one slow upload would hold back every invalidation.
  invalidationBehavior: 'immediately',
  keepUnusedDataFor: Infinity,
  // Some figures move with the clock alone, so a screen that opens on a reply this many seconds old asks again.
  refetchOnMountOrArgChange: 300,
  extractRehydrationInfo: ({ type, key, payload }) =>
    type === REHYDRATE && key === REPLIES_KEY ? (payload as ServerState | undefined) : undefined,
  endpoints: () => ({}),
});
