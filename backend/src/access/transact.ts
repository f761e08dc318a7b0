import { after, HOUR_MS } from '../clock';
import type { Changes, Writing } from './scope';
import type { Services } from './services';

/** Name the agency whose work this is, so that it waits its own turn and holds up no other's. */
export async function transact<T>(
  services: Services,
  work: (writing: Writing) => Promise<T>,
  agencyId?: string,
): Promise<T> {
  const effects: (() => unknown)[] = [];
  const changes: Changes = { data: [], scopes: new Set() };
  const result = await services.database.transact(
    (db) =>
      work({
        db,
        now: services.clock(),
        changes,
        afterCommit: (effect) => void effects.push(effect),
        turnMonths: services.turnMonths,
      }),
    agencyId,
  );
  if (changes.data.length > 0 || changes.scopes.size > 0) services.commits.emit('changes', changes);
  for (const effect of effects) services.background(Promise.resolve().then(effect));
  return result;
}

export interface RequestKey {
  key: string;
  userId: string | null;
  agencyId: string | null;
}

/**
 * Does `work` once per key. A repeat gets the first result, which must therefore survive JSON. The key is
 * stored by the same transaction as the work, so neither can exist without the other.
 */
export async function once<T>(
  services: Services,
  { db, now }: Writing,
  request: RequestKey | null,
  work: () => Promise<T>,
): Promise<T> {
  if (!request) return work();
  const claimed = await db
    .insertInto('requestKeys')
    .values({ ...request, expiresAt: after(now, HOUR_MS).toISOString() })
    .onConflict((conflict) => conflict.doNothing())
    .returning('key')
    .executeTakeFirst();
  if (!claimed) {
    const first = db.selectFrom('requestKeys').select('result').where('key', '=', request.key);
    const { result } = await first.executeTakeFirstOrThrow();
    return (JSON.parse(await services.secrets.unseal(result ?? '')) as { value: T }).value;
  }
  const value = await work();
  const result = await services.secrets.seal(JSON.stringify({ value }));
  await db.updateTable('requestKeys').set({ result }).where('key', '=', request.key).execute();
  return value;
}
