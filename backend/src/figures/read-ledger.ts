import type { Month } from '@agency/core/calendar/dates';
import type { Reading } from '@agency/core/figures/readings';
import { visibleCreators } from '../access/creators';
import type { Scope } from '../access/scope';
import { inBatches } from '../db/batches';
import { areFew, monthlyRows, withMonth } from './monthly-rows';
import { decodeReadings } from './readings-codec';

/** A creator's readings for a month; empty where there are none. */
export type ReadingsLookup = (creatorId: string, month: Month) => Reading[];

/** One month's readings by creator. Those who have none are left out. */
export type ReadingsByCreator = Map<string, Reading[]>;

async function storedMonth(
  scope: Scope,
  creatorIds: readonly string[],
  month: Month,
): Promise<{ creatorId: string; readings: string | null }[]> {
  if (scope.agentId === null && !areFew(creatorIds)) {
    return monthlyRows(scope, 'figures', month, creatorIds).select(['creatorId', 'readings']).execute();
  }
  const batches = await inBatches(creatorIds, (batch) =>
    withMonth(visibleCreators(scope).where('id', 'in', batch), 'figures', month)
      .select(['id as creatorId', 'readings'])
      .execute(),
  );
  return batches.flat();
}

/** Creators outside the scope come back as having no readings. */
export async function loadMonth(
  scope: Scope,
  creatorIds: readonly string[],
  month: Month,
): Promise<ReadingsByCreator> {
  const wanted = new Set(creatorIds);
  const found: ReadingsByCreator = new Map();
  await inBatches(await storedMonth(scope, creatorIds, month), async (batch) => {
    for (const { creatorId, readings } of batch) {
      if (readings !== null && wanted.has(creatorId)) found.set(creatorId, decodeReadings(readings));
    }
  });
  return found;
}

export async function loadReadings(
  scope: Scope,
  creatorIds: readonly string[],
  months: readonly Month[],
): Promise<ReadingsLookup> {
  const found = new Map<Month, ReadingsByCreator>();
  for (const month of months) found.set(month, await loadMonth(scope, creatorIds, month));
  return (creatorId, month) => found.get(month)?.get(creatorId) ?? [];
}
