import { outboxActions, type OutboxStore, type Queued } from '@/store/outbox';

/** Resolves to null once the server has stored the entry, or else to a refusal code or `offline`. */
export type Deliver = (entry: Queued) => Promise<string | null>;

interface Sender {
  /** Ends the wait before the next try, as when the connection is back. */
  hurry(): void;
  stop(): void;
}

/** These say nothing against the entry, so it keeps its place. After a 401 it waits for its author. */
const PASSING = ['offline', 'unauthorized', 'too_many_attempts', 'database_unavailable', 'storage_full'];
/** An entry that keeps failing the server is set aside, or it would hold up all the others. */
const MOST_SERVER_ERRORS = 5;
const FIRST_WAIT_MS = 500;
const LONGEST_WAIT_MS = 15_000;

/** Sends one membership's pending entries, one at a time so that they arrive in order. */
export function startSender(
  store: OutboxStore,
  membershipId: string,
  deliver: Deliver,
  onRefused?: () => void,
): Sender {
  let stopped = false;
  let sending = false;
  let waiting: ReturnType<typeof setTimeout> | undefined;
  let failures: string[] = [];

  async function sendNext(): Promise<void> {
    if (stopped || sending || waiting) return;
    const entry = store.getState().outbox.find((each) => each.membershipId === membershipId && !each.refusal);
    if (!entry) return;
    sending = true;
    const refusal = await deliver(entry);
    sending = false;
    if (refusal !== null) failures.push(refusal);
    const serverErrors = failures.filter((code) => code === 'server_error').length;
    if (refusal === 'server_error' ? serverErrors < MOST_SERVER_ERRORS : PASSING.includes(refusal ?? '')) {
      if (!stopped)
        waiting = setTimeout(hurry, Math.min(FIRST_WAIT_MS * 2 ** (failures.length - 1), LONGEST_WAIT_MS));
      return;
    }
    failures = [];
    const { clientId } = entry;
    if (refusal !== null) onRefused?.();
    store.dispatch(
      refusal === null ? outboxActions.removed(clientId) : outboxActions.marked({ clientId, refusal }),
    );
  }

  function hurry(): void {
    clearTimeout(waiting);
    waiting = undefined;
    void sendNext();
  }

  const unsubscribe = store.subscribe(() => void sendNext());
  hurry();
  return {
    hurry,
    stop() {
      stopped = true;
      clearTimeout(waiting);
      unsubscribe();
    },
  };
}
