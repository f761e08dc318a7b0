import { outboxActions, type OutboxStore, type Queued } from '@/store/outbox';

const PREFIX = 'outbox:';

interface Storage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** A damaged row must not keep the others from being sent. */
function entriesIn(row: string | null): Queued[] {
  try {
    const entry = JSON.parse(row ?? '') as Queued;
    return entry.clientId ? [entry] : [];
  } catch {
    return [];
  }
}

/**
 * Restores the outbox and from then on stores every change. Each entry has a key of its own, so that two
 * browser tabs never overwrite each other's and no row nears Android's size limit.
 */
export async function keepOutbox(store: OutboxStore, storage: Storage, onFault: () => void): Promise<void> {
  let kept = new Set<Queued>();
  let seen: Queued[] | undefined;

  function save(): void {
    const entries = store.getState().outbox;
    if (entries === seen) return;
    const ids = new Set(entries.map(({ clientId }) => clientId));
    const changed = entries.filter((entry) => !kept.has(entry));
    const gone = [...kept].filter(({ clientId }) => !ids.has(clientId));
    seen = entries;
    kept = new Set(entries);
    Promise.all([
      ...changed.map((entry) => storage.setItem(PREFIX + entry.clientId, JSON.stringify(entry))),
      ...gone.map(({ clientId }) => storage.removeItem(PREFIX + clientId)),
    ]).catch(onFault);
  }

  try {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
    const rows = keys.length > 0 ? await storage.multiGet(keys) : [];
    store.dispatch(outboxActions.restored(rows.flatMap(([, row]) => entriesIn(row))));
  } catch {
    onFault();
  }
  save();
  store.subscribe(save);
}
