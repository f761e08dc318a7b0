import type { Month } from '@agency/core/calendar/dates';
import type { TargetSettings } from '@agency/core/targets/api';
import { DEFAULT_LEVELS, type Level } from '@agency/core/targets/levels';
import type { RuleSet } from '@agency/core/targets/rules';
import type { Scope, WriteScope } from '../access/scope';

export interface StoredSettings extends TargetSettings {
  /** The standing rule as it was when each month began. A later change to it is for the months to come. */
  openingRules: Record<Month, RuleSet>;
}

export async function targetSettingsOf({ db, agency }: Scope): Promise<StoredSettings> {
  const row = await db
    .selectFrom('targetSettings')
    .selectAll()
    .where('agencyId', '=', agency.id)
    .executeTakeFirst();
  if (!row) return { levels: DEFAULT_LEVELS, standingRule: {}, openingRules: {} };
  return {
    levels: JSON.parse(row.levels) as Level[],
    standingRule: JSON.parse(row.standingRule) as RuleSet,
    openingRules: JSON.parse(row.openingRules) as StoredSettings['openingRules'],
  };
}

export async function storeTargetSettings(
  { db, agency }: WriteScope,
  settings: StoredSettings,
): Promise<void> {
  const columns = {
    levels: JSON.stringify(settings.levels),
    standingRule: JSON.stringify(settings.standingRule),
    openingRules: JSON.stringify(settings.openingRules),
  };
  await db
    .insertInto('targetSettings')
    .values({ agencyId: agency.id, ...columns })
    .onConflict((conflict) => conflict.column('agencyId').doUpdateSet(columns))
    .execute();
}
