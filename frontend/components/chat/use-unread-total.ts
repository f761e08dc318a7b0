import { useOptionalAgency } from '@/hooks/use-agency';
import { useRead } from '@/hooks/use-read';
import { listThreads } from './endpoints';

/** Unread messages in all of the member's threads. */
export function useUnreadTotal(): number {
  const state = useOptionalAgency()?.agency.subscriptionState;
  const { data } = useRead(listThreads, undefined, { skip: !state || state === 'locked' });
  return data?.threads.reduce((total, { unread }) => total + unread, 0) ?? 0;
}
