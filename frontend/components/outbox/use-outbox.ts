import { newUuid } from '@/services/uuid';
import { store } from '@/store';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { outboxActions, type Queued, type Writing } from '@/store/outbox';
import { serverTime } from '@/store/session';
import { useSession } from '@/hooks/use-session';

interface Outbox {
  /** The signed-in user's entries, oldest first, in all their agencies. */
  entries: Queued[];
  /** Those for one thread or creator of the agency on screen. */
  entriesFor<Kind extends Queued['kind']>(kind: Kind, threadId: string): Extract<Queued, { kind: Kind }>[];
  queue(writing: Writing): void;
}

export function useOutbox(): Outbox {
  const dispatch = useAppDispatch();
  const { user, membership, memberships, viewAs } = useSession();
  const entries = useAppSelector((state) => state.outbox)
    .filter(({ userId }) => userId === user?.id && !viewAs)
    // Nothing will ever send these, so they must not look pending.
    .map((entry) =>
      memberships.some(({ id }) => id === entry.membershipId)
        ? entry
        : { ...entry, refusal: 'no_membership' },
    );
  return {
    entries,
    entriesFor: (kind, threadId) =>
      entries.filter(
        (entry): entry is Extract<Queued, { kind: typeof kind }> =>
          entry.kind === kind && entry.threadId === threadId && entry.membershipId === membership?.id,
      ),
    queue(writing) {
      if (!user || !membership) return;
      const author = { userId: user.id, membershipId: membership.id };
      dispatch(
        outboxActions.queued({
          ...writing,
          ...author,
          clientId: newUuid(),
          queuedAt: serverTime(store.getState()),
          refusal: null,
        }),
      );
    },
  };
}
