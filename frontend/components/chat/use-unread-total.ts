import { useOptionalAgency } from '@/hooks/use-agency';
import { useCall } from '@/hooks/use-call';

/** Unread messages in all of the member's threads. */
export function useUnreadTotal(): number {
  const state = useOptionalAgency()?.agency.subscriptionState;
  const { data } = useCall('listThreads', undefined, { skip: !state || state === 'locked' });
  return data?.threads.reduce((total, { unread }) => total + unread, 0) ?? 0;
}
