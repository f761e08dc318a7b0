import type { Scope, WriteScope } from '../access/scope';

export async function isSetupFinished({ db, agency }: Scope): Promise<boolean> {
  const row = await db
    .selectFrom('finishedSetups')
    .selectAll()
    .where('agencyId', '=', agency.id)
    .executeTakeFirst();
  return row !== undefined;
}

export async function finishSetup({ db, agency }: WriteScope): Promise<void> {
  await db
    .insertInto('finishedSetups')
    .values({ agencyId: agency.id })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
