import type { Month } from '@agency/core/calendar/dates';
import type { Reading, ReadingsByCreator } from '@agency/core/figures/readings';
import { runningTotals } from '@agency/core/figures/running-totals';
import { visibleCreators } from '../access/creators';
import type { Scope } from '../access/scope';
import { inBatches, mapInBatches } from '../db/batches';
import { areFew, monthlyRows, withMonth } from './monthly-rows';
import { decodeReadings } from './readings-codec';

/** A creator's readings for a month; empty where there are none. */
export type ReadingsLookup = (creatorId: string, month: Month) => Reading[];

async function rowsOfMonth(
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

async function decodedMonth(
  scope: Scope,
  creatorIds: readonly string[],
  month: Month,
  decode: (stored: string) => Reading[],
): Promise<ReadingsByCreator> {
  const wanted = new Set(creatorIds);
  const rows = (await rowsOfMonth(scope, creatorIds, month)).flatMap(({ creatorId, readings }) =>
    readings !== null && wanted.has(creatorId) ? { creatorId, readings } : [],
  );
  return new Map(await mapInBatches(rows, (row) => [row.creatorId, decode(row.readings)] as const));
}

/** Readings in their stored form, for changing them. */
export function loadStoredMonth(
  scope: Scope,
  creatorIds: readonly string[],
  month: Month,
): Promise<ReadingsByCreator> {
  return decodedMonth(scope, creatorIds, month, decodeReadings);
}

/** Readings as running totals. Creators outside the scope come back as having none. */
export function loadMonth(
  scope: Scope,
  creatorIds: readonly string[],
  month: Month,
): Promise<ReadingsByCreator> {
  return decodedMonth(scope, creatorIds, month, (stored) => runningTotals(decodeReadings(stored), month));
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
