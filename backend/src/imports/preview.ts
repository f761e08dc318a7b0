import { setImmediate } from 'node:timers/promises';
import { addDays, utcDay } from '@agency/core/calendar/dates';
import type { ImportPreview } from '@agency/core/imports/api';
import { fieldsNotFound } from '@agency/core/imports/columns';
import type { ImportDraft, MonthDraft } from '@agency/core/imports/draft';
import { creatorNews, diamondChange, monthNews, type MonthNews } from '@agency/core/imports/preview';
import type { SourceFigures } from '@agency/core/imports/source-figures';
import { stepsOf } from '@agency/core/imports/steps';
import { ownCreators } from '../access/creators';
import { reloaded } from '../access/enter';
import { wholeAgency, type Scope } from '../access/scope';
import { mapInBatches } from '../db/batches';
import type { ReadExport, ReadPeriod } from '../exports/read-files';
import { portalDayEnd } from '../figures/day-end';
import { requireNoBlindLowering } from './apply-import';
import { addToDraft, holdMonths, openDraft, orRefuse } from './compute';
import { nextImportNumber } from './history';
import { keepDraft } from './kept-drafts';

async function parsed(periods: readonly ReadPeriod[]): Promise<SourceFigures[]> {
  const sources: SourceFigures[] = [];
  for (const { json } of periods) {
    await setImmediate();
    sources.push(JSON.parse(json) as SourceFigures);
  }
  return sources;
}

async function shownTo(scope: Scope): Promise<(creatorId: string) => boolean> {
  if (scope.agentId === null) return () => true;
  const own = new Set((await ownCreators(scope).select('id').execute()).map(({ id }) => id));
  return (creatorId) => own.has(creatorId);
}

/** A draft that is ready for a daily file, which ends yesterday. */
async function dailyDraft(
  scope: Scope,
  id: string,
): Promise<{ agency: Scope; number: number; draft: ImportDraft }> {
  const agency = wholeAgency(await reloaded(scope));
  const number = await nextImportNumber(agency);
  const draft = await openDraft(agency, { id, number });
  const yesterday = addDays(utcDay(scope.now.getTime()), -1);
  await holdMonths(agency, draft, [{ from: yesterday, through: yesterday }]);
  return { agency, number, draft };
}

/**
 * What the files would change, as things stand now. For a deputy it counts and names only their own creators.
 * What is stored is loaded while another thread is still reading them.
 */
export async function previewOf(
  scope: Scope,
  reading: Promise<readonly ReadExport[]>,
  id: string,
): Promise<ImportPreview> {
  const [files, { agency, number, draft }] = await Promise.all([reading, dailyDraft(scope, id)]);
  const isShown = await shownTo(scope);
  const months: MonthNews[] = [];
  const sumUp = async (released: MonthDraft[]): Promise<void> => {
    for (const held of released) {
      const ids = [...new Set([...held.stored.keys(), ...held.added.keys()])].filter(isShown);
      months.push(
        monthNews(held.month, await mapInBatches(ids, (creatorId) => diamondChange(held, creatorId))),
      );
    }
  };
  const periods = files.flatMap((file) => file.periods);
  const steps = stepsOf(periods);
  for (const step of steps) await sumUp(await addToDraft(agency, draft, await parsed(step)));
  await sumUp(draft.changedMonths());
  orRefuse(() => draft.requireRoom());
  requireNoBlindLowering(scope, draft);
  if (steps.length === 1) keepDraft(agency, id, number, draft);

  const { through } = draft.period;
  const isFinished = periods.some((period) => period.through === through && utcDay(period.takenAt) > through);
  return {
    id,
    ...draft.period,
    files: files.map(({ name, layout, periods: own }) => ({
      name,
      from: own.map(({ from }) => from).sort()[0] ?? '',
      through:
        own
          .map((period) => period.through)
          .sort()
          .at(-1) ?? '',
      rows: own.reduce((sum, { rows }) => sum + rows, 0),
      layout,
      columnsNotFound: fieldsNotFound(layout.fields),
      older: draft.outdated.has(name),
    })),
    ...creatorNews(draft, months, isShown),
    dayEndsAt: isFinished ? null : portalDayEnd(scope.now, scope.agency.timeZone),
  };
}
