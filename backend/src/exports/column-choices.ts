import type { HeaderChoices, Layout } from '@agency/core/imports/columns';
import { wordKey, type ExportField } from '@agency/core/imports/vocabulary';
import type { Scope, WriteScope } from '../access/scope';

export async function loadColumnChoices({ db, agency }: Scope): Promise<HeaderChoices> {
  const rows = await db.selectFrom('columnChoices').selectAll().where('agencyId', '=', agency.id).execute();
  return new Map(rows.map(({ header, field }) => [wordKey(header), field]));
}

/** Choices are kept by header, so they hold when columns are later moved or switched off. */
export async function saveColumnChoices(
  { db, agency }: WriteScope,
  { headers, fields }: Pick<Layout, 'headers' | 'fields'>,
): Promise<void> {
  const choices = new Map<string, ExportField | null>();
  for (const [column, header] of headers.map(wordKey).entries()) {
    if (header !== '' && !choices.has(header)) choices.set(header, fields[column] ?? null);
  }
  await db
    .insertInto('columnChoices')
    .values([...choices].map(([header, field]) => ({ agencyId: agency.id, header, field })))
    .onConflict((conflict) =>
      conflict.columns(['agencyId', 'header']).doUpdateSet((row) => ({ field: row.ref('excluded.field') })),
    )
    .execute();
}
