import type { Endpoint, ReplyOf } from '@agency/core/contract/endpoint';
import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import type { Failure } from '@/services/failure';
import type { AnyInput, Input } from '@/services/http';
import { invalidate, selectCached } from '@/store/cached';
import { useAppSelector } from '@/store/hooks';
import { failureOf } from '@/store/mutations';
import type { Query } from '@/store/queries';
import { fitting } from '@/store/reply-storage';
import { viewerOf } from '@/store/session';

export interface Reading<Data> {
  /** The last reply, also while offline or reading again. */
  data: Data | undefined;
  error: Failure | undefined;
  /** There is nothing to show yet. */
  loading: boolean;
  fetching: boolean;
  refetch: () => void;
}

/** A query's hooks, for the viewer on screen. */
export function useRead<E extends Endpoint>(
  { contract, endpoint, tag }: Query<E>,
  input?: Input<E>,
  { skip = false }: { skip?: boolean } = {},
): Reading<ReplyOf<E>> {
  'use no memo'; // React Compiler cannot follow hooks that come with an argument.
  const focused = useIsFocused();
  const call = { ...(input as AnyInput), ...useAppSelector(viewerOf) };
  // A covered screen keeps its data but asks for nothing, and catches up when it shows again.
  endpoint.useQuerySubscription(call, { skip: skip || !focused });
  const { currentData, error, isFetching } = endpoint.useQueryState(call, { skip });
  return useMemo(() => {
    const data = fitting(contract, currentData);
    return {
      data,
      error: error && failureOf(error),
      loading: !skip && data === undefined && error === undefined,
      fetching: isFetching,
      refetch: () => void invalidate(tag),
    };
  }, [contract, currentData, error, isFetching, skip, tag]);
}

/** What the cache holds, without asking the server. */
export function useCached<E extends Endpoint>(query: Query<E>, input?: Input<E>): ReplyOf<E> | undefined {
  return useAppSelector((state) => selectCached(state, query, input));
}
