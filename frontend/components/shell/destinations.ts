import type { IconName } from '@/components/ui';
import { useAgency } from '@/hooks/use-agency';
import { useUnreadTotal } from '@/components/chat/use-unread-total';

export interface Destination {
  name: 'today' | 'creators' | 'chat' | 'pipeline' | 'team' | 'bonus';
  icon: IconName;
  activeIcon: IconName;
  badge?: number;
}

export function useDestinations(): Destination[] {
  const { isOwner } = useAgency();
  const unread = useUnreadTotal();
  return [
    { name: 'today', icon: 'sunny-outline', activeIcon: 'sunny' },
    { name: 'creators', icon: 'diamond-outline', activeIcon: 'diamond' },
    { name: 'chat', icon: 'chatbubbles-outline', activeIcon: 'chatbubbles', badge: unread },
    { name: 'pipeline', icon: 'funnel-outline', activeIcon: 'funnel' },
    isOwner
      ? { name: 'team', icon: 'people-outline', activeIcon: 'people' }
      : { name: 'bonus', icon: 'trophy-outline', activeIcon: 'trophy' },
  ];
}
