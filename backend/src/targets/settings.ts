import type { TargetSettings } from '@agency/core/targets/api';
import { DEFAULT_LEVELS, type Level } from '@agency/core/targets/levels';
import type { RuleSet } from '@agency/core/targets/rules';
import type { Scope, WriteScope } from '../access/scope';

export interface StoredSettings extends TargetSettings {
  /** The standing rule as it was when this month began. A later change to it is for the months to come. */
  openingRule: RuleSet;
}

export async function targetSettingsOf({ db, agency }: Scope): Promise<StoredSettings> {
  const row = await db
    .selectFrom('targetSettings')
    .selectAll()
    .where('agencyId', '=', agency.id)
    .executeTakeFirst();
  if (!row) return { levels: DEFAULT_LEVELS, standingRule: {}, openingRule: {} };
  return {
    levels: JSON.parse(row.levels) as Level[],
    standingRule: JSON.parse(row.standingRule) as RuleSet,
    openingRule: JSON.parse(row.openingRule) as RuleSet,
  };
}

export async function storeTargetSettings(
  { db, agency }: WriteScope,
  settings: StoredSettings,
): Promise<void> {
  const columns = {
    levels: JSON.stringify(settings.levels),
    standingRule: JSON.stringify(settings.standingRule),
    openingRule: JSON.stringify(settings.openingRule),
  };
  await db
    .insertInto('targetSettings')
    .values({ agencyId: agency.id, ...columns })
    .onConflict((conflict) => conflict.column('agencyId').doUpdateSet(columns))
    .execute();
}
