import type { ImportDraft } from '@agency/core/imports/draft';
import { LRUCache } from 'lru-cache';
import type { Scope } from '../access/scope';
import { MINUTE_MS } from '../clock';

/** Over all agencies. A creator takes up to ten kilobytes. */
const KEPT_CREATORS = 10_000;

/** Most previews are applied at once and as they are, so what they worked out is kept for a while. */
const kept = new LRUCache<string, ImportDraft>({
  maxSize: KEPT_CREATORS,
  sizeCalculation: (draft) => draft.size + 1,
  ttl: 5 * MINUTE_MS,
  ttlAutopurge: true,
});

/** A draft holds for one state of the roster. */
function keyOf({ agency }: Scope, id: string, number: number): string {
  return [id, number, agency.rosterVersion].join();
}

export function keepDraft(scope: Scope, id: string, number: number, draft: ImportDraft): void {
  kept.set(keyOf(scope, id, number), draft);
}

/** Applying changes a draft, so it is handed out once. */
export function takeDraft(scope: Scope, id: string, number: number): ImportDraft | undefined {
  const key = keyOf(scope, id, number);
  const draft = kept.get(key);
  kept.delete(key);
  return draft;
}
