import { isDeepStrictEqual } from 'node:util';
import { addMonths, monthOf, monthsFrom, type Month } from '@agency/core/calendar/dates';
import { TARGET_MEASURES, type TargetMeasure } from '@agency/core/targets/measures';
import { automaticTarget, type Opening } from '@agency/core/targets/opening';
import { isJoiner, type TargetRule } from '@agency/core/targets/rules';
import type { TargetRow } from '@agency/core/targets/table';
import { requireCreators, visibleCreators } from '../access/creators';
import type { WriteScope } from '../access/scope';
import { tierFloorsOf } from '../agencies/agencies';
import { dayInZone } from '../clock';
import { inBatches } from '../db/batches';
import type { TargetState } from '../db/tables/targets';
import { openingOf, subjectsOf } from './baselines';
import { storeTargetSettings, targetSettingsOf, type StoredSettings } from './settings';
import { changeTargets, mixed, NOTHING_SET, putTargets, storedTargets, type Change } from './store';

const AUTOMATIC_CAUSES = ['carry_over', 'standing_rule'] as const;

function automaticChanges(measure: TargetMeasure, row: TargetRow, opening: Opening): Change[] {
  const target = automaticTarget(measure, row, opening);
  if (!target) return [];
  const byRule = restsOnFinalFigures(row) ? 'rule' : 'provisional';
  return [
    { creatorId: row.id, measure, ...target, state: target.cause === 'carry_over' ? 'carried' : byRule },
  ];
}

function restsOnFinalFigures({ lastResult, estimated }: TargetRow): boolean {
  return lastResult !== null && !estimated;
}

/** Gives a month that has just begun its targets, by the standing rule or by carry-over. */
export async function startTargets(scope: WriteScope, month: Month): Promise<void> {
  const settings = await targetSettingsOf(scope);
  if (!isDeepStrictEqual(settings.openingRule, settings.standingRule)) {
    await storeTargetSettings(scope, { ...settings, openingRule: settings.standingRule });
  }
  const opening = openingOf(scope, month, settings.standingRule);
  const stored = await storedTargets(scope, month);
  const changes = (await subjectsOf(scope, month)).flatMap((row) =>
    TARGET_MEASURES.flatMap((measure) =>
      stored.get(row.id)?.[`${measure}State`] === 'unset' ? automaticChanges(measure, row, opening) : [],
    ),
  );
  await changeTargets(scope, month, stored, changes);
}

/** Carries targets from an earlier month into this one, for creators who were passed over when it began. */
export async function carryLate(
  scope: WriteScope,
  creatorIds: readonly string[],
  from = addMonths(scope.month, -1),
): Promise<void> {
  if (!scope.agency.carryTargets) return;
  const { openingRule } = await targetSettingsOf(scope);
  const active = (await requireCreators(scope, creatorIds)).filter(({ status }) => status === 'active');
  const earlier = await storedTargets(scope, from, creatorIds);
  const stored = await storedTargets(scope, scope.month, creatorIds);
  const changes = active.flatMap(({ id }) =>
    TARGET_MEASURES.flatMap((measure): Change[] => {
      const value = earlier.get(id)?.[measure];
      const isOpen = !openingRule[measure] && stored.get(id)?.[`${measure}State`] === 'unset';
      return value && isOpen
        ? [{ creatorId: id, measure, value, state: 'carried', cause: 'carry_over' }]
        : [];
    }),
  );
  await changeTargets(scope, scope.month, stored, changes);
}

/** The rule that owes this creator a target in the course of the month, if one does. */
function ruleDue(
  measure: TargetMeasure,
  state: TargetState,
  row: TargetRow,
  { standingRule, openingRule }: StoredSettings,
  month: Month,
): TargetRule | undefined {
  const [standing, opening] = [standingRule[measure], openingRule[measure]];
  const thisMonths = opening && { ...opening, joiners: standing?.joiners ?? opening.joiners };
  if (state === 'provisional') return restsOnFinalFigures(row) ? thisMonths : undefined;
  if (state !== 'unset' || !standing) return undefined;
  return thisMonths ?? (standing.joiners && isJoiner(row, month) ? standing : undefined);
}

/** What targets were before final figures had them worked out again, for when those figures are taken back. */
async function provisionalAgain(scope: WriteScope, unsettled: readonly Change[]): Promise<Change[]> {
  const batches = await inBatches([...new Set(unsettled.map(({ creatorId }) => creatorId))], (ids) =>
    scope.db
      .selectFrom('targetChanges')
      .select(['creatorId', 'measure', 'was'])
      .where('creatorId', 'in', ids)
      .where((row) => row.and({ month: scope.month, cause: 'standing_rule', wasState: 'provisional' }))
      .orderBy('id')
      .execute(),
  );
  const before = new Map(batches.flat().map((row) => [row.creatorId + row.measure, { value: row.was }]));
  return unsettled.map((change) => ({ ...change, ...before.get(change.creatorId + change.measure) }));
}

/**
 * Keeps the standing rule's targets in step with the figures: joiners get theirs, and those that nobody has
 * edited are worked out once more when last month becomes final.
 */
export async function followFigures(scope: WriteScope): Promise<void> {
  const { month } = scope;
  const settings = await targetSettingsOf(scope);
  const measures = TARGET_MEASURES.filter(
    (each) => settings.standingRule[each] ?? settings.openingRule[each],
  );
  if (measures.length === 0) return;
  const context = { month, tierFloors: tierFloorsOf(scope), carries: false };
  const stored = await storedTargets(scope, month);
  const changes: Change[] = [];
  const unsettled: Change[] = [];
  for (const row of await subjectsOf(scope, month)) {
    const now = stored.get(row.id) ?? NOTHING_SET;
    for (const measure of measures) {
      const state = now[`${measure}State`];
      const rule = ruleDue(measure, state, row, settings, month);
      if (rule)
        changes.push(...automaticChanges(measure, row, { ...context, standingRule: { [measure]: rule } }));
      else if (state === 'rule' && !restsOnFinalFigures(row)) {
        unsettled.push({
          creatorId: row.id,
          measure,
          value: now[measure],
          state: 'provisional',
          cause: 'standing_rule',
        });
      }
    }
  }
  await changeTargets(scope, month, stored, [...changes, ...(await provisionalAgain(scope, unsettled))]);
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
    await carryLate(scope, creatorIds, from);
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
