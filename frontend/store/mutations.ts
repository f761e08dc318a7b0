import type { Endpoint, ReplyOf } from '@agency/core/contract/endpoint';
import type { SerializedError } from '@reduxjs/toolkit';
import type {
  ApiEndpointMutation,
  EndpointDefinitions,
  MutationDefinition,
  TypedUseMutation,
} from '@reduxjs/toolkit/query/react';
import type { AxiosResponse } from 'axios';
import type { Failure, Outcome } from '@/services/failure';
import type { AnyInput, Input } from '@/services/http';
import { saveFile } from '@/services/save-file';
import { store } from '.';
import { serverApi, type AxiosQuery, type Call, type Tag, type TagType } from './api';
import type { Patch } from './cached';
import { AGENCY_TAG } from './queries';
import { viewerOf } from './session';
import { unsavedBegan, unsavedEnded } from './unsaved';

interface MutationOptions<E extends Endpoint> {
  /** What the write changes. The server tells every device but this one. */
  invalidatesTags?: Tag[] | ((input: Input<E>) => Tag[]);
  /** Shows the change before the server answers, with `patchCached`. A failure undoes it. */
  optimistic?: (input: Input<E>) => Patch | Patch[];
  /** Puts the reply into the cache, which spares a read. */
  onReply?: (reply: ReplyOf<E>, input: Input<E>) => unknown;
  /** False for a POST that stores nothing of the user's, such as a preview or a sign-in. */
  saves?: boolean;
}

type Definition<E extends Endpoint> = MutationDefinition<Call, AxiosQuery, TagType, ReplyOf<E>, 'server'>;

export interface Mutation<E extends Endpoint> {
  contract: E;
  endpoint: ApiEndpointMutation<Definition<E>, EndpointDefinitions> & {
    useMutation: TypedUseMutation<ReplyOf<E>, Call, AxiosQuery>;
  };
}

type Result<Data> =
  { data: Data; error?: undefined } | { data?: undefined; error: Failure | SerializedError };

async function saveDownload({ headers, data }: AxiosResponse): Promise<{ data: null } | { error: Failure }> {
  const name = /filename="?([^";]+)/.exec(String(headers['content-disposition']))?.[1] ?? 'download';
  try {
    await saveFile(name, String(headers['content-type']).replace(/;.*/, ''), data);
    return { data: null };
  } catch {
    return { error: { code: 'not_saved', status: 0, details: {} } };
  }
}

/** The cache's functions act for the viewer on screen, who may have changed since the call was made. */
function isOnScreen({ membershipId, viewAs }: Call): boolean {
  const viewer = viewerOf(store.getState());
  return viewer.membershipId === membershipId && viewer.viewAs === viewAs;
}

/** Adds a write of the contract to the API. It also takes a GET that is not to be cached, such as a download. */
export function injectMutation<Calls extends Record<Name, Endpoint>, Name extends string & keyof Calls>(
  calls: Calls,
  name: Name,
  options: MutationOptions<Calls[Name]> = {},
): Mutation<Calls[Name]> {
  type E = Calls[Name];
  const contract = calls[name];
  const writes = contract.method !== 'GET';
  const {
    invalidatesTags = [],
    optimistic,
    onReply,
    saves = writes && !contract.upload && !contract.slow,
  } = options;
  const inputOf = (call: AnyInput): Input<E> => call as Input<E>;
  const endpointName = writes ? name : `${name}Once`;

  const { endpoints } = serverApi.injectEndpoints({
    overrideExisting: true,
    endpoints: (build) => ({
      [endpointName]: build.mutation<unknown, Call>({
        async queryFn(call, { dispatch }, _extra, send) {
          const patches = optimistic && isOnScreen(call) ? [optimistic(inputOf(call))].flat() : [];
          if (saves) dispatch(unsavedBegan('writes'));
          const { data: response, error } = await send({ ...call, contract });
          if (saves) dispatch(unsavedEnded('writes'));
          if (error) {
            patches.reverse().forEach(({ undo }) => undo());
            return { error };
          }
          if (contract.reply === 'file') return saveDownload(response);
          if (isOnScreen(call)) onReply?.(response.data, inputOf(call));
          return { data: response.data };
        },
        invalidatesTags(_reply, error, call) {
          const tags = Array.isArray(invalidatesTags) ? invalidatesTags : invalidatesTags(inputOf(call));
          if (!error) return tags;
          if (['plan_required', 'agency_locked'].includes(error.code)) return [AGENCY_TAG];
          // A conflict or a missing record shows that the screen is out of date.
          return [404, 409].includes(error.status) ? tags : [];
        },
      }),
    }),
  });
  return { contract, endpoint: endpoints[endpointName] as unknown as Mutation<E>['endpoint'] };
}

/** RTK Query gives an error of its own when it aborts a call, which it does when the session ends. */
export function failureOf(error: Failure | SerializedError): Failure {
  if ('details' in error) return error;
  return { code: error.name === 'AbortError' ? 'unauthorized' : 'server_error', status: 0, details: {} };
}

export function outcomeOf<Data>(result: Result<Data>): Outcome<Data> {
  return result.error ? { ok: false, error: failureOf(result.error) } : { ok: true, data: result.data };
}

/** Runs a mutation outside React. With a `membershipId`, it acts through that one whatever the app is showing. */
export async function write<E extends Endpoint>(
  { endpoint }: Mutation<E>,
  input?: Input<E>,
  { membershipId, idempotencyKey }: { membershipId?: string; idempotencyKey?: string } = {},
): Promise<Outcome<ReplyOf<E>>> {
  const viewer = membershipId ? { membershipId, viewAs: undefined } : viewerOf(store.getState());
  const call: Call = { ...(input as AnyInput), ...viewer, idempotencyKey };
  return outcomeOf(await store.dispatch(endpoint.initiate(call, { track: false })));
}
