import type { Membership, User } from '@agency/core/accounts/api';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '@/store/hooks';
import type { ViewedAgent } from '@/store/session';

interface SessionView {
  token: string | null;
  user: User | null;
  memberships: Membership[];
  membership: Membership | null;
  viewAs: ViewedAgent | null;
}

const NO_MEMBERSHIPS: Membership[] = [];

export function useSession(): SessionView {
  return useAppSelector(({ session: { token, account, membershipId, viewAs } }) => {
    const memberships = account?.memberships ?? NO_MEMBERSHIPS;
    const membership = memberships.find(({ id }) => id === membershipId) ?? null;
    return { token, user: account?.user ?? null, memberships, membership, viewAs };
  }, shallowEqual);
}

export function useOnline(): boolean {
  return useAppSelector((state) => state.session.online);
}
