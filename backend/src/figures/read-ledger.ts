import type { Month } from '@agency/core/calendar';
import type { Reading } from '@agency/core/readings';
import { visibleCreators } from '../access/creators';
import type { Scope } from '../access/scope';
import { inBatches } from '../db/batches';
import { decodeReadings } from './readings-codec';

/** A creator's readings for a month; empty where there are none. */
export type ReadingsLookup = (creatorId: string, month: Month) => Reading[];

export function creatorMonth(creatorId: string, month: Month): string {
  return `${month} ${creatorId}`;
}

/** Creators outside the scope come back as having no readings. */
export async function loadReadings(
  scope: Scope,
  creatorIds: readonly string[],
  months: readonly Month[],
): Promise<ReadingsLookup> {
  const found = new Map<string, Reading[]>();
  await inBatches(months.length > 0 ? creatorIds : [], async (batch) => {
    const rows = await visibleCreators(scope)
      .innerJoin('figures', 'figures.creatorId', 'creators.id')
      .select(['creatorId', 'month', 'readings'])
      // Named on the large table, or PostgreSQL scans all of it for each batch.
      .where('figures.creatorId', 'in', batch)
      .where('month', 'in', months)
      .execute();
    for (const row of rows) found.set(creatorMonth(row.creatorId, row.month), decodeReadings(row.readings));
  });
  return (creatorId, month) => found.get(creatorMonth(creatorId, month)) ?? [];
}
