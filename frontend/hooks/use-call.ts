import { useIsFocused } from '@react-navigation/native';
import type { Failure } from '@/services/failure';
import type { AnyInput, Input, ReadName, Reply } from '@/services/http';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { reads } from '@/store/reads';
import { readOf, viewerOf } from '@/store/replies';

export interface Query<Data> {
  /** The last reply, also while offline or reading again. */
  data: Data | undefined;
  error: Failure | undefined;
  /** There is nothing to show yet. */
  loading: boolean;
  fetching: boolean;
  refetch: () => void;
}

interface Options {
  skip?: boolean;
  every?: number;
}

const FRESH_SECONDS = 2;
const { useQuery } = reads.endpoints.read;

export function useCall<Name extends ReadName>(
  name: Name,
  input?: Input<Name>,
  { skip = false, every = 60_000 }: Options = {},
): Query<Reply<Name>> {
  const dispatch = useAppDispatch();
  const focused = useIsFocused();
  const viewer = useAppSelector((state) => viewerOf(state.session));
  const read = readOf(viewer, name, input as AnyInput | undefined);
  const data = useAppSelector((state) => (skip ? undefined : state.replies.byKey[read.key]?.data));
  // A covered screen asks for nothing, and catches up when it shows again.
  const { error, isFetching } = useQuery(read, {
    skip: skip || !focused,
    pollingInterval: every,
    skipPollingIfUnfocused: true,
    refetchOnMountOrArgChange: FRESH_SECONDS,
  });
  return {
    data: data as Reply<Name> | undefined,
    error: error as Failure | undefined,
    loading: !skip && data === undefined && error === undefined,
    fetching: isFetching,
    refetch: () => void dispatch(reads.util.invalidateTags([{ type: 'call', id: name }])),
  };
}
