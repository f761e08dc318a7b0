import type { Input, Reply } from '@/services/api';
import { queryNamed, type ReadName } from '@/store/cache';
import { useRead, type Reading } from './use-read';

export type Query<Data> = Reading<Data>;

export function useCall<Name extends ReadName>(
  name: Name,
  input?: Input<Name>,
  options: { skip?: boolean; every?: number } = {},
): Query<Reply<Name>> {
  return useRead(queryNamed(name), input, options);
}
