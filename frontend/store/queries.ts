import type { Endpoint, ReplyOf } from '@agency/core/contract/endpoint';
import {
  copyWithStructuralSharing,
  type ApiEndpointQuery,
  type BaseQueryApi,
  type EndpointDefinitions,
  type QueryDefinition,
  type TypedUseQueryState,
  type TypedUseQuerySubscription,
} from '@reduxjs/toolkit/query/react';
import type { Failure, Outcome } from '@/services/failure';
import type { AnyInput, Input } from '@/services/http';
import { socketOpened } from '@/services/socket';
import { serverApi, type AxiosQuery, type Call, type ServerState, type Tag, type TagType } from './api';
import { repliesDropped } from './replies';
import { etags, fitting, storedFirst } from './reply-storage';

/** Makes any call of the contract as the viewer of the read at hand. */
type Ask = <Other extends Endpoint>(contract: Other, input: Input<Other>) => Promise<Outcome<ReplyOf<Other>>>;

interface QueryOptions<E extends Endpoint> {
  /** The topics whose change makes the reply out of date. */
  providesTags: Tag[] | ((input: Input<E>) => Tag[]);
  /** Brings a held reply up to date in a cheaper way than reading it whole. Null has it read whole after all. */
  catchUp?: (held: ReplyOf<E>, input: Input<E>, ask: Ask) => Promise<Outcome<ReplyOf<E>> | null>;
  /** Whether this reply gets room on the device before others. */
  storedFirst?: (input: Input<E>) => boolean;
}

type Definition<E extends Endpoint> = QueryDefinition<Call, AxiosQuery, TagType, ReplyOf<E>, 'server'>;

export interface Query<E extends Endpoint> {
  contract: E;
  /** Invalidates this endpoint's replies alone. */
  tag: Tag;
  endpoint: ApiEndpointQuery<Definition<E>, EndpointDefinitions> & {
    useQueryState: TypedUseQueryState<ReplyOf<E>, Call, AxiosQuery>;
    useQuerySubscription: TypedUseQuerySubscription<ReplyOf<E>, Call, AxiosQuery>;
  };
}

type Send = (call: Parameters<AxiosQuery>[0]) => ReturnType<AxiosQuery>;

const RETRY_MS = 20_000;

export const AGENCY_TAG: Tag = { type: 'call', id: 'getAgency' };

const retries = new Map<string, ReturnType<typeof setTimeout>>();

/** Nothing polls, so a reply that the server failed to renew would otherwise stay out of date. */
function retryLater({ endpoint, dispatch }: BaseQueryApi): void {
  const retry = (): unknown => dispatch(serverApi.util.invalidateTags([{ type: 'call', id: endpoint }]));
  clearTimeout(retries.get(endpoint));
  retries.set(endpoint, setTimeout(retry, RETRY_MS));
}

async function renewed<E extends Endpoint>(
  held: ReplyOf<E> | undefined,
  call: Call & { contract: E },
  { catchUp }: QueryOptions<E>,
  send: Send,
): Promise<Outcome<ReplyOf<E>>> {
  const { membershipId, viewAs } = call;
  const ask: Ask = async (contract, input) => {
    const { data, error } = await send({ ...(input as AnyInput), membershipId, viewAs, contract });
    return error ? { ok: false, error } : { ok: true, data: data.data };
  };
  const caughtUp = held ? await catchUp?.(held, call as AnyInput as Input<E>, ask) : null;
  if (caughtUp) return caughtUp;

  const { data: response, error } = await send({ ...call, etag: held ? etags.get(held) : undefined });
  if (error) return { ok: false, error };
  if (held && response.status === 304) return { ok: true, data: held };
  const etag: string | undefined = response.headers.etag;
  // Unchanged parts keep their identity, so nothing redraws. A roster is too long for that, and has its ETag.
  const data = etag ? response.data : copyWithStructuralSharing(held, response.data);
  etags.set(data, etag);
  return { ok: true, data };
}

async function read<E extends Endpoint>(
  call: Call & { contract: E },
  options: QueryOptions<E>,
  store: BaseQueryApi,
  send: Send,
): Promise<{ data: ReplyOf<E> } | { error: Failure }> {
  const key = store.queryCacheKey ?? '';
  const cached = (): unknown => (store.getState() as { server: ServerState }).server.queries[key]?.data;
  await socketOpened();
  const before = cached();
  const outcome = await renewed(fitting(call.contract, before), call, options, send);
  if (!outcome.ok) {
    const { error } = outcome;
    if ([403, 404].includes(error.status)) store.dispatch(repliesDropped([key]));
    // The gate leads to the Plan screen once it learns of the lock.
    if (error.code === 'agency_locked') store.dispatch(serverApi.util.invalidateTags([AGENCY_TAG]));
    if (['server_error', 'database_unavailable'].includes(error.code)) retryLater(store);
    return { error };
  }
  // What was put into the cache meanwhile, such as a live message, may be newer than this reply.
  if (![before, undefined].includes(cached())) return read(call, options, store, send);
  // Immer leaves a frozen reply alone. It would otherwise walk every row of a roster.
  Object.freeze(outcome.data);
  return { data: outcome.data };
}

/** Adds a GET of the contract to the API, as a query that is cached for each viewer and kept on the device. */
export function injectQuery<Calls extends Record<Name, Endpoint>, Name extends string & keyof Calls>(
  calls: Calls,
  name: Name,
  options: QueryOptions<Calls[Name]>,
): Query<Calls[Name]> {
  type E = Calls[Name];
  const contract = calls[name];
  const tag: Tag = { type: 'call', id: name };
  const { providesTags } = options;
  const inputOf = (call: AnyInput): Input<E> => call as Input<E>;
  storedFirst.set(name, (call) => options.storedFirst?.(inputOf(call)) ?? false);

  const { endpoints } = serverApi.injectEndpoints({
    // Fast Refresh runs a module again.
    overrideExisting: true,
    endpoints: (build) => ({
      [name]: build.query<unknown, Call>({
        queryFn: (call, store, _extra, send) => read({ ...call, contract }, options, store, send),
        providesTags: (_reply, _error, call) => [
          tag,
          ...(Array.isArray(providesTags) ? providesTags : providesTags(inputOf(call))),
        ],
        structuralSharing: false,
      }),
    }),
  });
  return { contract, tag, endpoint: endpoints[name] as unknown as Query<E>['endpoint'] };
}
