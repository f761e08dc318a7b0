import type { Membership, User } from '@agency/core/accounts/api';
import { useAppSelector } from '@/store/hooks';
import type { ViewedAgent } from '@/store/session';

interface SessionView {
  token: string | null;
  user: User | null;
  memberships: Membership[];
  membership: Membership | null;
  viewAs: ViewedAgent | null;
}

export function useSession(): SessionView {
  const { token, account, membershipId, viewAs } = useAppSelector((state) => state.session);
  const memberships = account?.memberships ?? [];
  return {
    token,
    user: account?.user ?? null,
    memberships,
    membership: memberships.find(({ id }) => id === membershipId) ?? null,
    viewAs,
  };
}

export function useOnline(): boolean {
  return useAppSelector((state) => state.session.online);
}
