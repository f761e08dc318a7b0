import { isDeepStrictEqual } from 'node:util';
import { addMonths, monthOf, monthsFrom, type Month } from '@agency/core/calendar/dates';
import { TARGET_MEASURES, withinMonth, type TargetMeasure } from '@agency/core/targets/measures';
import { standingTarget } from '@agency/core/targets/opening';
import { isJoiner, type RuleContext, type TargetRule } from '@agency/core/targets/rules';
import type { TargetRow } from '@agency/core/targets/table';
import { visibleCreators } from '../access/creators';
import type { WriteScope } from '../access/scope';
import { tierFloorsOf } from '../agencies/agencies';
import { dayInZone } from '../clock';
import { inBatches, mapInBatches } from '../db/batches';
import type { StoredTargets, TargetState } from '../db/tables/targets';
import { subjectsOf } from './baselines';
import { storeTargetSettings, targetSettingsOf, type StoredSettings } from './settings';
import { changeTargets, mixed, NOTHING_SET, putTargets, storedTargets, type Change } from './store';

const AUTOMATIC_CAUSES = ['carry_over', 'standing_rule'] as const;

function restsOnFinalFigures({ lastResult, estimated }: TargetRow): boolean {
  return lastResult !== null && !estimated;
}

function ruleChanges(
  rule: TargetRule,
  measure: TargetMeasure,
  row: TargetRow,
  context: RuleContext,
): Change[] {
  const value = standingTarget(rule, measure, row, context);
  const state = restsOnFinalFigures(row) ? 'rule' : 'provisional';
  return value === undefined ? [] : [{ creatorId: row.id, measure, value, state, cause: 'standing_rule' }];
}

/** Carries targets into a month for its active creators, or for those of them who were passed over when it began. */
export async function carryTargets(
  scope: WriteScope,
  month: Month,
  onlyIds?: readonly string[],
  from = addMonths(month, -1),
): Promise<void> {
  if (!scope.agency.carryTargets) return;
  const rules = (await targetSettingsOf(scope)).openingRules[month];
  const measures = TARGET_MEASURES.filter((measure) => !rules?.[measure]);
  const only = onlyIds && new Set(onlyIds);
  const active = await visibleCreators(scope).select('id').where('status', '=', 'active').execute();
  const earlier = await storedTargets(scope, from, onlyIds);
  const stored = await storedTargets(scope, month, onlyIds);
  const changes = active
    .filter(({ id }) => only?.has(id) ?? true)
    .flatMap(({ id }) =>
      measures.flatMap((measure): Change[] => {
        const last = stored.get(id)?.[`${measure}State`] === 'unset' && earlier.get(id)?.[measure];
        const value = last && withinMonth(measure, last, month);
        return value ? [{ creatorId: id, measure, value, state: 'carried', cause: 'carry_over' }] : [];
      }),
    );
  await changeTargets(scope, month, stored, changes);
}

/** Gives a month that has just begun its targets, by the standing rule or by carry-over. */
export async function startTargets(scope: WriteScope, month: Month): Promise<void> {
  const settings = await targetSettingsOf(scope);
  const { standingRule, openingRules } = settings;
  if (!isDeepStrictEqual(openingRules[month] ?? {}, standingRule)) {
    await storeTargetSettings(scope, {
      ...settings,
      openingRules: { ...openingRules, [month]: standingRule },
    });
  }
  await carryTargets(scope, month);
  if (Object.keys(standingRule).length === 0) return;

  const context = { month, tierFloors: tierFloorsOf(scope) };
  const stored = await storedTargets(scope, month);
  const changes = await mapInBatches(await subjectsOf(scope, month), (row) =>
    TARGET_MEASURES.flatMap((measure) => {
      const rule = stored.get(row.id)?.[`${measure}State`] === 'unset' && standingRule[measure];
      return rule ? ruleChanges(rule, measure, row, context) : [];
    }),
  );
  await changeTargets(scope, month, stored, changes.flat());
}

/** The rule that owes this creator a target in the course of the month, if one does. */
function ruleDue(
  measure: TargetMeasure,
  state: TargetState,
  row: TargetRow,
  { standingRule, openingRules }: StoredSettings,
  month: Month,
): TargetRule | undefined {
  const [standing, opening] = [standingRule[measure], openingRules[month]?.[measure]];
  const thisMonths = opening && { ...opening, joiners: standing?.joiners ?? opening.joiners };
  if (state === 'provisional') return restsOnFinalFigures(row) ? thisMonths : undefined;
  if (state !== 'unset' || !standing) return undefined;
  return thisMonths ?? (standing.joiners && isJoiner(row, month) ? standing : undefined);
}

/** What targets were before final figures had them worked out again, for when those figures are taken back. */
async function provisionalAgain(
  scope: WriteScope,
  creatorIds: readonly string[],
  stored: ReadonlyMap<string, StoredTargets>,
): Promise<Change[]> {
  const settled = (id: string): TargetMeasure[] =>
    TARGET_MEASURES.filter((measure) => stored.get(id)?.[`${measure}State`] === 'rule');
  const ids = creatorIds.filter((id) => settled(id).length > 0);
  const reworked = await inBatches(ids, (batch) =>
    scope.db
      .selectFrom('targetChanges')
      .select(['creatorId', 'measure', 'was'])
      .where('creatorId', 'in', batch)
      .where((row) => row.and({ month: scope.month, cause: 'standing_rule', wasState: 'provisional' }))
      .orderBy('id')
      .execute(),
  );
  const before = new Map(reworked.flat().map((change) => [change.creatorId + change.measure, change]));
  return ids.flatMap((creatorId) =>
    settled(creatorId).map((measure): Change => {
      const { was = stored.get(creatorId)?.[measure] ?? null } = before.get(creatorId + measure) ?? {};
      return { creatorId, measure, value: was, state: 'provisional', cause: 'standing_rule' };
    }),
  );
}

/**
 * Keeps the standing rule's targets in step with the figures: joiners get theirs, and those that nobody has
 * edited are worked out once more when last month becomes final.
 */
export async function followFigures(scope: WriteScope): Promise<void> {
  const { month } = scope;
  const settings = await targetSettingsOf(scope);
  if (Object.keys({ ...settings.standingRule, ...settings.openingRules[month] }).length === 0) return;
  const context = { month, tierFloors: tierFloorsOf(scope) };
  const stored = await storedTargets(scope, month);
  const rows = await subjectsOf(scope, month);
  const due = await mapInBatches(rows, (row) =>
    TARGET_MEASURES.flatMap((measure) => {
      const rule = ruleDue(
        measure,
        (stored.get(row.id) ?? NOTHING_SET)[`${measure}State`],
        row,
        settings,
        month,
      );
      return rule ? ruleChanges(rule, measure, row, context) : [];
    }),
  );
  const unsettled = rows.flatMap((row) => (restsOnFinalFigures(row) ? [] : row.id));
  await changeTargets(scope, month, stored, [
    ...due.flat(),
    ...(await provisionalAgain(scope, unsettled, stored)),
  ]);
}

/** Drops the carried and rule-made targets of a month, with their history. What a person set stays. */
export async function dropAutomaticTargets(
  scope: WriteScope,
  month: Month,
  onlyOf?: ReadonlySet<string>,
): Promise<void> {
  const rows = [...(await storedTargets(scope, month))].flatMap(([creatorId, now]) => {
    if (now === NOTHING_SET || onlyOf?.has(creatorId) === false) return [];
    return [{ creatorId, ...mixed((measure) => (now[`${measure}State`] === 'set' ? now : NOTHING_SET)) }];
  });
  await putTargets(scope, month, rows);
  await inBatches(rows, (batch) =>
    scope.db
      .deleteFrom('targetChanges')
      .where(
        'creatorId',
        'in',
        batch.map(({ creatorId }) => creatorId),
      )
      .where('month', '=', month)
      .where('cause', 'in', AUTOMATIC_CAUSES)
      .execute(),
  );
}

/**
 * For the creators whose status an undone import had changed. Those it made leavers get the carry-over that
 * they missed since, and those it brought back lose the targets that this gave them.
 */
export async function retargetAfterUndo(
  scope: WriteScope,
  creatorIds: readonly string[],
  appliedAt: string,
): Promise<void> {
  const applied = monthOf(dayInZone(new Date(appliedAt), scope.agency.timeZone));
  for (const from of monthsFrom(applied, addMonths(scope.month, -1)).reverse()) {
    await carryTargets(scope, scope.month, creatorIds, from);
  }
  const given = await inBatches(creatorIds, (ids) =>
    scope.db
      .selectFrom('targetChanges')
      .select('creatorId')
      .where(
        'creatorId',
        'in',
        visibleCreators(scope).select('id').where('id', 'in', ids).where('status', '=', 'left'),
      )
      .where((row) => row.and({ month: scope.month, wasState: 'unset' }))
      .where('cause', 'in', AUTOMATIC_CAUSES)
      .where('at', '>=', appliedAt)
      .execute(),
  );
  const leavers = new Set(given.flat().map(({ creatorId }) => creatorId));
  if (leavers.size > 0) await dropAutomaticTargets(scope, scope.month, leavers);
}
