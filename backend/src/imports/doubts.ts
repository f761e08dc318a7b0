import type { OpenQuestion } from '@agency/core/imports/api';
import type { Doubt, DoubtfulRow, StoredDoubt } from '@agency/core/imports/doubts';
import { personOf } from '@agency/core/imports/preview';
import { FACTS, type CreatorFacts } from '@agency/core/imports/register';
import { visibleCreators } from '../access/creators';
import type { Scope, WriteScope } from '../access/scope';
import { inBatches } from '../db/batches';

export interface OpenDoubt extends Doubt {
  importId: string;
  creator: CreatorFacts;
  rows: (DoubtfulRow & { holder: CreatorFacts })[];
}

/** `null` stands for an answer, which closes a stored doubt. Otherwise a stored one stays as it is. */
export async function keepDoubts(
  { db, agency }: WriteScope,
  importId: string,
  doubts: ReadonlyMap<string, Doubt | null>,
): Promise<void> {
  const rows = [...doubts].map(([creatorId, doubt]) => {
    return { agencyId: agency.id, creatorId, importId, doubt: doubt && JSON.stringify(doubt) };
  });
  await inBatches(rows, (batch) =>
    db
      .insertInto('doubts')
      .values(batch)
      .onConflict((conflict) =>
        conflict.column('creatorId').doUpdateSet({ doubt: null }).where('excluded.doubt', 'is', null),
      )
      .execute(),
  );
}

export async function restateDoubt(
  { db }: WriteScope,
  creatorId: string,
  doubt: Doubt | null,
): Promise<void> {
  const stored = doubt && JSON.stringify(doubt);
  await db.updateTable('doubts').set({ doubt: stored }).where('creatorId', '=', creatorId).execute();
}

/** Nothing is in doubt about creators whom figures list again. */
export async function dropDoubts({ db, agency }: WriteScope, creatorIds: readonly string[]): Promise<void> {
  const held = await db.selectFrom('doubts').select('creatorId').where('agencyId', '=', agency.id).execute();
  const listed = new Set(creatorIds);
  await inBatches(
    held.map(({ creatorId }) => creatorId).filter((id) => listed.has(id)),
    (batch) => db.deleteFrom('doubts').where('creatorId', 'in', batch).execute(),
  );
}

export async function dropDoubtsOfImport({ db, agency }: WriteScope, importId: string): Promise<void> {
  await db
    .deleteFrom('doubts')
    .where((row) => row.and({ agencyId: agency.id, importId }))
    .execute();
}

export async function storedDoubts({ db, agency }: Scope): Promise<StoredDoubt[]> {
  const rows = await db
    .selectFrom('doubts')
    .select(['creatorId', 'importId', 'doubt'])
    .where('agencyId', '=', agency.id)
    .where('doubt', 'is not', null)
    .execute();
  return rows.map((row) => ({ ...row, doubt: JSON.parse(row.doubt ?? '') as Doubt }));
}

/** Without the rows whose record has since been merged or deleted, or has been given an ID. */
export async function openDoubts(scope: Scope): Promise<OpenDoubt[]> {
  const stored = await storedDoubts(scope);
  const ids = stored.flatMap(({ creatorId, doubt }) => [creatorId, ...doubt.rows.map((row) => row.holderId)]);
  const found = await inBatches([...new Set(ids)], (batch) =>
    visibleCreators(scope)
      .select(['id', ...FACTS])
      .where('id', 'in', batch)
      .execute(),
  );
  const creators = new Map(found.flat().map((creator) => [creator.id, creator]));
  return stored.flatMap(({ creatorId, importId, doubt }) => {
    const creator = creators.get(creatorId);
    const rows = doubt.rows.flatMap((row) => {
      const holder = creators.get(row.holderId);
      return holder?.portalCreatorId === null ? { ...row, holder } : [];
    });
    return creator && rows.length > 0 ? { ...doubt, importId, creator, rows } : [];
  });
}

/** The most diamonds come first. */
export async function openQuestions(scope: Scope): Promise<OpenQuestion[]> {
  const questions = (await openDoubts(scope)).map(({ creator, diamonds, rows }) => ({
    creator: personOf(creator),
    diamonds,
    rows: rows.map(({ key, row, holder, diamonds, liveMinutes }) => {
      return { key, row, handle: holder.handle, diamonds, liveMinutes };
    }),
  }));
  return questions.sort((one, other) => (other.diamonds ?? 0) - (one.diamonds ?? 0));
}
