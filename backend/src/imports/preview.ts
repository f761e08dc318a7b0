import { setImmediate } from 'node:timers/promises';
import { utcDay } from '@agency/core/calendar/dates';
import type { ImportPreview } from '@agency/core/imports/api';
import { fieldsNotFound } from '@agency/core/imports/columns';
import type { MonthDraft } from '@agency/core/imports/draft';
import { creatorNews, diamondChange, monthNews, type MonthNews } from '@agency/core/imports/preview';
import type { SourceFigures } from '@agency/core/imports/source-figures';
import { stepsOf } from '@agency/core/imports/steps';
import { ownCreators } from '../access/creators';
import { wholeAgency, type Scope } from '../access/scope';
import { mapInBatches } from '../db/batches';
import type { ReadExport, ReadPeriod } from '../exports/read-files';
import { portalDayEnd } from '../figures/day-end';
import { requireNoBlindLowering } from './apply-import';
import { addToDraft, openDraft, orRefuse } from './compute';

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

/** What the files would change, as things stand now. For a deputy it counts and names only their own creators. */
export async function previewOf(
  scope: Scope,
  files: readonly ReadExport[],
  id: string,
): Promise<ImportPreview> {
  const agency = wholeAgency(scope);
  const isShown = await shownTo(scope);
  const draft = await openDraft(agency, { id, number: null });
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
  for (const step of stepsOf(periods)) await sumUp(await addToDraft(agency, draft, await parsed(step)));
  await sumUp(draft.release());
  orRefuse(() => draft.requireRoom());
  requireNoBlindLowering(scope, draft);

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
