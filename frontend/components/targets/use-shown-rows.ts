import type { Period } from '@agency/core/pace-display';
import { filterRoster } from '@agency/core/roster-filter';
import { sortRoster } from '@agency/core/roster-sort';
import type { PlanRow } from '@agency/core/target-plan';
import { useMemo, useState } from 'react';
import type { RosterQuery } from '@/hooks/use-roster-query';

interface ShownRows {
  shown: PlanRow[];
  /** Those that the filter matches now. */
  matching: PlanRow[];
  /** Keeps rows in place until the filter or sort changes, so that an edited row does not jump away. */
  hold: () => void;
  release: () => void;
}

export function useShownRows(rows: PlanRow[], { filter, sort }: RosterQuery, period: Period): ShownRows {
  const [held, setHeld] = useState<{ asked: string; ids: string[] }>();
  const asked = JSON.stringify([filter, sort, rows.length]);
  if (held && held.asked !== asked) setHeld(undefined);

  const { key, descending } = sort;
  const sorted = useMemo(() => sortRoster(rows, { key, descending }), [rows, key, descending]);
  const rowOf = useMemo(() => new Map(rows.map((row) => [row.id, row])), [rows]);
  const matching = filterRoster(sorted, filter, period).flatMap(({ id }) => rowOf.get(id) ?? []);
  return {
    matching,
    shown: held ? held.ids.flatMap((id) => rowOf.get(id) ?? []) : matching,
    hold: () => setHeld(held ?? { asked, ids: matching.map(({ id }) => id) }),
    release: () => setHeld(undefined),
  };
}
