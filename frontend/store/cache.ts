import { api, type Api } from '@agency/core/api';
import type { ReplyOf } from '@agency/core/contract/endpoint';
import { TOPICS } from '@agency/core/live/api';
import type { Input } from '@/services/http';
import { serverApi } from './api';
import * as cached from './cached';
import { injectQuery, type Query } from './queries';

export type ReadName = { [Name in keyof Api]: Api[Name]['method'] extends 'GET' ? Name : never }[keyof Api];

export function queryNamed<Name extends ReadName>(name: Name): Query<Api[Name]> {
  const endpoint = (serverApi.endpoints as Record<string, Query<Api[Name]>['endpoint']>)[name];
  if (endpoint) return { contract: api[name], tag: { type: 'call', id: name }, endpoint };
  return injectQuery(api, name, { providesTags: [...TOPICS] });
}

export function readCached<Name extends ReadName>(
  name: Name,
  input?: Input<Api[Name]>,
): ReplyOf<Api[Name]> | undefined {
  return cached.readCached(queryNamed(name), input);
}

export function putCached<Name extends ReadName>(
  name: Name,
  input: Input<Api[Name]> | undefined,
  data: ReplyOf<Api[Name]>,
): void {
  cached.putCached(queryNamed(name), input, data);
}

export function prefetch<Name extends ReadName>(
  name: Name,
  input?: Input<Api[Name]>,
): Promise<ReplyOf<Api[Name]> | undefined> {
  return cached.readAgain(queryNamed(name), input);
}

export function refetchCalls(...names: ReadName[]): Promise<void> {
  return names.length === 0
    ? cached.invalidate('call')
    : cached.invalidate(...names.map((name) => queryNamed(name).tag));
}
