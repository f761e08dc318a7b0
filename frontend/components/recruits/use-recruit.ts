import type { Recruit } from '@agency/core/recruits/api';
import { useRead, type Reading } from '@/hooks/use-read';
import type { Failure } from '@/services/failure';
import { listRecruits } from './endpoints';

const NOT_FOUND: Failure = { code: 'not_found', status: 404, details: {} };

/** Read from the pipeline's own reply, so that every recruit opens at once, and offline. */
export function useRecruit(id: string): Reading<Recruit> {
  const list = useRead(listRecruits);
  const data = list.data?.recruits.find((recruit) => recruit.id === id);
  const isGone = list.data !== undefined && !data && !list.fetching;
  return { ...list, data, error: list.error ?? (isGone ? NOT_FOUND : undefined) };
}
